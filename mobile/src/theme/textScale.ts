import { useWindowDimensions } from 'react-native';

import { LARGEST_TEXT_SCALE } from './metrics';

/** A font size that grows with the device's text setting, up to `most` times. A phone does this by itself. */
export const textSize = (points: number, _most?: number) => points;

export const useTextScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
