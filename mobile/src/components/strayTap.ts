import type { GestureResponderEvent } from 'react-native';

import { isSecondTap } from '@/platform/secondTap';

let lastPressed: unknown;

/**
 * The second half of a double tap, on something that came under the finger after the first: the next bill, a
 * confirmation's button, or the tab behind a sheet that has closed.
 */
export function isStrayTap(event?: GestureResponderEvent): boolean {
  if (!event) return false;
  if (isSecondTap(event) && event.currentTarget !== lastPressed) return true;
  lastPressed = event.currentTarget;
  return false;
}
