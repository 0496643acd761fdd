import { LARGEST_TEXT_SCALE } from './metrics';

const USUAL_REM = 16;

/** A size in pixels would ignore the browser's text setting. */
export const textSize = (points: number, most = LARGEST_TEXT_SCALE) =>
  `min(${points / USUAL_REM}rem, ${points * most}px)` as unknown as number;

const rem = parseFloat(getComputedStyle(document.documentElement).fontSize);

export const textScale = Math.min(rem / USUAL_REM, LARGEST_TEXT_SCALE);
