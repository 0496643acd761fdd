// Metro ships all that a library's index names. These features, which the app does not use, are replaced by
// nothing in the web build, so importing one gives `undefined` there: take its line out first.
const FEATURES = {
  'zod/v4': [
    'locales/index',
    'core/(compile|serialize|json-schema-generator)',
    'classic/(deserialize|from-json-schema)',
  ],
  'react-native-reanimated/lib/module': [
    'layoutReanimation/(defaultAnimations|defaultTransitions|web/animation)/',
    'screenTransition/',
    'animation/(spring|decay)/',
    'interpolateColor',
    'jestUtils',
    'css/native/',
    'component/(FlatList|PerformanceMonitor)',
    'platform-specific/workletsVersion',
  ],
  'react-native-gesture-handler/lib/module': [
    'web_hammer/',
    'components/(DrawerLayout|Swipeable|Pressable/|touchables/|GestureButtons|GestureComponents|Text)',
  ],
  // Long lists are FlashLists.
  'react-native-web/dist': ['vendor/react-native/Virtualized(Section)?List/index'],
  '@shopify/flash-list/dist': ['benchmark/', 'recyclerview/layout-managers/(Grid|Masonry)'],
  'react-native-svg/lib/module': ['xml'],
  'react-i18next/dist/es': ['Trans', 'IcuTrans'],
  'expo-crypto/build': ['aes/'],
  'axios/lib': ['adapters/fetch'],
};

const PATTERNS = Object.entries(FEATURES).map(
  ([folder, parts]) => new RegExp(`/node_modules/${folder}/(${parts.join('|')})`),
);

exports.isLeftOutOnWeb = (file) => PATTERNS.some((pattern) => pattern.test(file.replaceAll('\\', '/')));
