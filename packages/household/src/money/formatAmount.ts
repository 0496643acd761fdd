import { currencyDecimals } from '../currencies';
import type { Notation } from './notation';

/** For people: "€1,234.50" or "1.234,50 €". */
export const formatAmount = (minor: number, { formatter, decimals }: Notation) =>
  formatter.format(minor / 10 ** decimals);

/** For files: "1234.50" in every locale. */
export function decimalAmount(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  return (minor / 10 ** decimals).toFixed(decimals);
}

/** For a field: "1234.50" or "1234,50", in characters that a number pad can retype. */
export const editableAmount = (minor: number, { currency, decimalMark }: Notation) =>
  decimalAmount(minor, currency).replace('.', decimalMark === ',' ? ',' : '.');
