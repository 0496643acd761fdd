export { font, useFontsReady } from './fonts';
export { LARGEST_TEXT_SCALE, radius, size, space } from './metrics';
export type { ColorName } from './palettes';
export { textSize, useTextScale } from './textScale';
export { themedStyles, ThemeProvider, useColors, useScheme } from './theming';
