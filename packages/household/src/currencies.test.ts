import { expect, it } from 'vitest';

import { CURRENCIES, currencyDecimals, currencyOfRegion, isCurrency } from './currencies';

const offered = CURRENCIES.map(({ code }) => code);

it('offers money that can be spent today, each currency once', () => {
  expect(offered).toEqual(expect.arrayContaining(['EUR', 'USD', 'XAF', 'XCD', 'XCG', 'XOF', 'XPF', 'ZWG']));
  for (const code of ['XAU', 'XXX', 'XTS', 'CLF', 'USN', 'ANG', 'BGN', 'CUC'])
    expect(offered).not.toContain(code);
  expect(new Set(offered).size).toBe(offered.length);
});

it('still knows a withdrawn currency, but not a metal', () => {
  expect(isCurrency('BGN')).toBe(true);
  expect(isCurrency('XAU')).toBe(false);
});

it('follows ISO 4217 in decimals, which are 0, 2 or 3', () => {
  expect(['JPY', 'HUF', 'IDR', 'IQD', 'KWD'].map(currencyDecimals)).toEqual([0, 2, 2, 3, 3]);
  expect(new Set(offered.map(currencyDecimals))).toEqual(new Set([0, 2, 3]));
});

it("guesses a region's currency, and nothing for a region that it does not know", () => {
  const regions = ['US', 'GB', 'BR', 'CH', 'MX', 'PT', 'EC', 'SN', '419', ''];
  const expected = ['USD', 'GBP', 'BRL', 'CHF', 'MXN', 'EUR', 'USD', 'XOF', undefined, undefined];
  expect(regions.map(currencyOfRegion)).toEqual(expected);
});
