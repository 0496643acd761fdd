import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { addDays, addMonths, dayInMonth, dayOf, daysBetween, noonOf, weekdayOf } from './calendar';
import { anyDay, DAY_MS, SEEDED, TIME_ZONES, utcDay } from './testing';

afterEach(() => vi.unstubAllEnvs());

describe.each(TIME_ZONES)('in %s', (zone) => {
  it('counts days and weekdays as UTC does', () => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(anyDay, fc.integer({ min: -800, max: 800 }), (day, days) => {
        const moved = utcDay(Date.parse(day) + days * DAY_MS);
        expect(addDays(day, days)).toBe(moved);
        expect(daysBetween(day, moved)).toBe(days);
        expect(weekdayOf(day)).toBe(new Date(day).getUTCDay());
        expect(dayOf(noonOf(day))).toBe(day);
      }),
      SEEDED,
    );
  });
});

it('puts one moment on the day of each device', () => {
  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  expect(dayOf('2027-01-01T10:30:00.000Z')).toBe('2027-01-02');
  vi.stubEnv('TZ', 'Pacific/Pago_Pago');
  expect(dayOf('2027-01-01T10:30:00.000Z')).toBe('2026-12-31');
});

it('steps through months across the turn of the year', () => {
  expect([-1, 0, 11, 12].map((months) => addMonths('2027-01', months))).toEqual([
    '2026-12',
    '2027-01',
    '2027-12',
    '2028-01',
  ]);
});

it.each([
  ['2027-02', 31, '2027-02-28'],
  ['2028-02', 30, '2028-02-29'],
  ['2100-02', 29, '2100-02-28'],
  ['2027-04', 31, '2027-04-30'],
  ['2027-05', 3, '2027-05-03'],
])('in %s, day %i falls on %s', (month, day, expected) => {
  expect(dayInMonth(month, day)).toBe(expected);
});
