import type { GestureResponderEvent } from 'react-native';

/** The browser counts the clicks and taps of a series itself. A press by key comes as a plain DOM event. */
export const isSecondTap = (event: GestureResponderEvent) => (event as unknown as UIEvent).detail > 1;
