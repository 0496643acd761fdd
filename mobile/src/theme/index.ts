export { font, useFontsReady } from './fonts';
export { radius, size, space } from './metrics';
export type { ColorName } from './palettes';
export { themedStyles, ThemeProvider, useColors, useScheme } from './theming';
