/** ARIA allows no `aria-selected` on a button. */
export const toggleState = (chosen: boolean | undefined): object => ({ 'aria-pressed': chosen });
