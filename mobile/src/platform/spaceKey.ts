/** A phone presses the focused control by itself. */
export const pressOnSpace = (_press: () => void): object => ({});
