import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { repeatRule } from '../rows/tasks';
import { nextSchedule, scheduleAfterSkip, thisWeekend } from './recurrence';
import { anyDay, DAY_MS, SEEDED, TIME_ZONES, utcDay } from '../testing';

const rule = (fields) => repeatRule.parse({ every: 1, from: 'due', ...fields });
const shift = (day, days) => utcDay(Date.parse(day) + days * DAY_MS);

const anyRule = fc
  .record({
    every: fc.integer({ min: 1, max: 13 }),
    unit: fc.constantFrom('day', 'week', 'month'),
    from: fc.constantFrom('due', 'completion'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  })
  .map(rule);
const lateness = fc.integer({ min: -40, max: 400 });

/** The slow, obvious way: whether a day is on the schedule that starts at `start`. */
function isOnSchedule({ every, unit, weekdays }, start, day) {
  const [from, to] = [new Date(start), new Date(day)];
  const days = (to - from) / DAY_MS;
  if (unit === 'day') return days % every === 0;
  if (unit === 'week' && weekdays.length === 0) return days % (every * 7) === 0;
  if (unit === 'week') {
    const weeks = Math.floor((days + ((from.getUTCDay() + 6) % 7)) / 7);
    return weeks % every === 0 && weekdays.includes(to.getUTCDay());
  }
  const months = (to.getUTCFullYear() - from.getUTCFullYear()) * 12 + to.getUTCMonth() - from.getUTCMonth();
  const lastDay = new Date(Date.UTC(to.getUTCFullYear(), to.getUTCMonth() + 1, 0)).getUTCDate();
  return months % every === 0 && to.getUTCDate() === Math.min(from.getUTCDate(), lastDay);
}

function firstOnSchedule(repeat, start, after) {
  let day = shift(after, 1);
  while (!isOnSchedule(repeat, start, day)) day = shift(day, 1);
  return day;
}

function dueDates(repeat, dueDate, count) {
  let turn = { repeat, dueDate };
  return Array.from({ length: count }, () => {
    turn = nextSchedule(turn.repeat, turn.dueDate, turn.dueDate);
    return turn.dueDate;
  });
}

afterEach(() => vi.unstubAllEnvs());

describe.each(TIME_ZONES)('in %s', (zone) => {
  it('keeps a series on the schedule of its first due date, however early or late each turn is done', () => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(anyRule, anyDay, fc.array(lateness, { maxLength: 4 }), (chosen, start, delays) => {
        let turn = { repeat: { ...chosen, from: 'due' }, dueDate: start };
        for (const delay of delays) {
          const expected = firstOnSchedule(chosen, start, shift(turn.dueDate, Math.max(delay, 0)));
          turn = nextSchedule(turn.repeat, turn.dueDate, shift(turn.dueDate, delay));
          expect(turn.dueDate).toBe(expected);
        }
      }),
      SEEDED,
    );
  });

  it('counts from the day of completion when asked to', () => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(anyRule, anyDay, lateness, (chosen, dueDate, delay) => {
        const repeat = { ...chosen, from: 'completion', weekdays: [] };
        const today = shift(dueDate, delay);
        expect(nextSchedule(repeat, dueDate, today).dueDate).toBe(firstOnSchedule(repeat, today, today));
      }),
      SEEDED,
    );
  });

  it('moves a skipped turn past both today and its due date, onto a chosen weekday', () => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(anyRule, anyDay, lateness, (repeat, dueDate, delay) => {
        const today = shift(dueDate, delay);
        const moved = scheduleAfterSkip(repeat, dueDate, today).dueDate;
        expect(moved > today && moved > dueDate).toBe(true);
        if (repeat.unit === 'week' && repeat.weekdays.length > 0) {
          expect(repeat.weekdays).toContain(new Date(moved).getUTCDay());
        }
      }),
      SEEDED,
    );
  });
});

it('clamps the 31st in short months and comes back to it', () => {
  expect(dueDates(rule({ unit: 'month' }), '2027-12-31', 5)).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
    '2028-05-31',
  ]);
});

it('returns a yearly chore to 29 February in the next leap year', () => {
  expect(dueDates(rule({ unit: 'month', every: 12 }), '2028-02-29', 4).slice(2)).toEqual([
    '2031-02-28',
    '2032-02-29',
  ]);
});

it('follows a due date that was moved to another day of the month', () => {
  expect(dueDates(rule({ unit: 'month', monthDay: 31 }), '2027-02-15', 1)).toEqual(['2027-03-15']);
});

it('gives a chore that was ignored for three weeks one turn, after today', () => {
  expect(nextSchedule(rule({ unit: 'day' }), '2027-01-01', '2027-01-22').dueDate).toBe('2027-01-23');
});

it('visits each chosen weekday of every second week', () => {
  expect(dueDates(rule({ unit: 'week', every: 2, weekdays: [0, 1] }), '2027-01-04', 3)).toEqual([
    '2027-01-10',
    '2027-01-18',
    '2027-01-24',
  ]);
});

it.each([
  ['a day early', '2027-01-06', 1, '2027-01-14'],
  ['a day late', '2027-01-08', 1, '2027-01-14'],
  ['on time, every second week', '2027-01-07', 2, '2027-01-21'],
])('finds the right Thursday after completion %s', (_, today, every, expected) => {
  const repeat = rule({ unit: 'week', every, from: 'completion', weekdays: [4] });
  expect(nextSchedule(repeat, '2027-01-07', today).dueDate).toBe(expected);
});

it('counts from today for a chore with no due date', () => {
  expect(nextSchedule(rule({ unit: 'week' }), null, '2027-01-06').dueDate).toBe('2027-01-13');
});

it('takes this weekend to be Saturday, or today on a Sunday', () => {
  expect(['2027-01-04', '2027-01-09', '2027-01-10'].map(thisWeekend)).toEqual([
    '2027-01-09',
    '2027-01-09',
    '2027-01-10',
  ]);
});
