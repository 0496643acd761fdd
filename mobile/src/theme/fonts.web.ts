import unicodeRanges from '@fontsource-variable/nunito/unicode.json';
import type { TextStyle } from 'react-native';

import type { FontWeight } from './fonts';

const FILES: Record<keyof typeof unicodeRanges, string> = {
  'cyrillic-ext': require('@fontsource-variable/nunito/files/nunito-cyrillic-ext-wght-normal.woff2'),
  cyrillic: require('@fontsource-variable/nunito/files/nunito-cyrillic-wght-normal.woff2'),
  vietnamese: require('@fontsource-variable/nunito/files/nunito-vietnamese-wght-normal.woff2'),
  'latin-ext': require('@fontsource-variable/nunito/files/nunito-latin-ext-wght-normal.woff2'),
  latin: require('@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2'),
};

// The browser fetches a file only once a character in its range is on the screen.
for (const [subset, url] of Object.entries(FILES)) {
  const unicodeRange = unicodeRanges[subset as keyof typeof FILES];
  document.fonts.add(
    new FontFace('Nunito', `url("${url}")`, { weight: '200 1000', display: 'swap', unicodeRange }),
  );
}

export const font = (weight: FontWeight): TextStyle => ({
  fontFamily: 'Nunito, system-ui, sans-serif',
  fontWeight: `${weight}`,
});

/** Text shows in the system font until Nunito arrives, so the start never waits. */
export const useFontsReady = (): boolean => true;
