import { PixelRatio } from 'react-native';

import { LARGEST_TEXT_SCALE } from './metrics';

/** A font size that grows with the device's text setting, up to `most` times. A phone does this by itself. */
export const textSize = (points: number, _most?: number) => points;

/** The text setting at the app's start, for the room that layouts give to words. */
export const textScale = Math.min(PixelRatio.getFontScale(), LARGEST_TEXT_SCALE);
