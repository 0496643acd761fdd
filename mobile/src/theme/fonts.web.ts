import cyrillicExt from '@fontsource-variable/nunito/files/nunito-cyrillic-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/nunito/files/nunito-cyrillic-wght-normal.woff2';
import latinExt from '@fontsource-variable/nunito/files/nunito-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/nunito/files/nunito-vietnamese-wght-normal.woff2';
import unicodeRanges from '@fontsource-variable/nunito/unicode.json';
import type { TextStyle } from 'react-native';

import type { FontWeight } from './fonts';

const FILES = { 'cyrillic-ext': cyrillicExt, cyrillic, vietnamese, 'latin-ext': latinExt, latin };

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
