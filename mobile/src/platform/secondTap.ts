import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 300;
const WITHIN_POINTS = 24;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether a press closely follows another on the same spot. Call it for every press. */
export function isSecondTap({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): boolean {
  const before = last;
  last = { timestamp, pageX, pageY };
  // A screen reader's press has no place.
  if (!pageY) return false;
  const distance = Math.hypot(pageX - before.pageX, pageY - before.pageY);
  return timestamp - before.timestamp < WITHIN_MS && distance < WITHIN_POINTS;
}
