import { data } from 'currency-codes';

/** ISO 4217's own decimals. `Intl` rounds several currencies (HUF, IDR, COP) to none. */
const DECIMALS = new Map(data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = data.map(({ code, currency }) => ({ code, name: currency }));

export const isCurrency = (code: string) => DECIMALS.has(code);

export const currencyDecimals = (code: string) => DECIMALS.get(code) ?? 2;
