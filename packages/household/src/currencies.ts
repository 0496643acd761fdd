import { data } from 'currency-codes';

/** Codes in ISO 4217 that no household is paid in: funds, units of account, metals and test codes. */
const NOT_MONEY =
  'BOV CHE CHW CLF COU MXV USN UYI UYW VED XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX';

// Changes to the standard since the package's list of June 2024.
const WITHDRAWN = 'ANG BGN CUC';
const INTRODUCED = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

const KNOWN = [...data.filter(({ code }) => !NOT_MONEY.includes(code)), ...INTRODUCED];

/** ISO 4217's own decimals. `Intl` rounds several currencies (HUF, IDR, COP) to none. */
const DECIMALS = new Map(KNOWN.map(({ code, digits }) => [code, digits]));

/** What a new family is offered. A withdrawn currency stays valid, so a family that has it keeps its amounts. */
export const CURRENCIES = KNOWN.filter(({ code }) => !WITHDRAWN.includes(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .sort((a, b) => (a.code < b.code ? -1 : 1));

export const isCurrency = (code: string) => DECIMALS.has(code);

export const currencyDecimals = (code: string) => DECIMALS.get(code) ?? 2;
