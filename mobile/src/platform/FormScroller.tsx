import { ScrollView } from 'react-native';

/** Android and browsers keep the field that is being typed in above the keyboard by themselves. */
export const FormScroller = ScrollView;
