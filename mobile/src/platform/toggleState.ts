/** Tells a screen reader whether a button is the chosen one. */
export const toggleState = (chosen: boolean | undefined): object => ({ 'aria-selected': chosen });
