import { currencyOfRegion } from '@family-organizer/household';

/** A browser does not tell its currency, so it follows from the region of its language. */
export const deviceCurrency = () =>
  currencyOfRegion(new Intl.Locale(navigator.language).maximize().region ?? '');

export function currencyNamer(language: string) {
  const names = new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' });
  return (code: string) => names.of(code);
}
