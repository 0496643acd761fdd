import { LARGEST_TEXT_SCALE } from './metrics';

const USUAL_REM = 16;

/** A size in pixels would ignore the browser's text setting. */
export const textSize = (points: number, most = LARGEST_TEXT_SCALE) =>
  `min(${points / USUAL_REM}rem, ${points * most}px)` as unknown as number;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export const useTextScale = () => Math.min(scale, LARGEST_TEXT_SCALE);
