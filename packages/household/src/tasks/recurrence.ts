import { addDays, addMonths, dayInMonth, daysBetween, monthNumber, monthOf, weekdayOf } from '../calendar';
import type { RepeatRule } from '../rows/tasks';

const daysSinceMonday = (weekday: number) => (weekday + 6) % 7;
const dayNumber = (day: string) => Number(day.slice(8));
const later = (a: string, b: string | null) => (b !== null && b > a ? b : a);

/** A week starts on Monday on every device, so that they all work out the same dates. */
export const mondayOf = (day: string) => addDays(day, -daysSinceMonday(weekdayOf(day)));

/** The coming Saturday, or today once the weekend has begun. */
export const thisWeekend = (today: string) => later(addDays(mondayOf(today), 5), today);

export interface Schedule {
  dueDate: string;
  repeat: RepeatRule;
}

function everyDays(start: string, step: number, after: string): string {
  return addDays(start, (Math.floor(daysBetween(start, after) / step) + 1) * step);
}

function onWeekdays(
  start: string,
  { every, weekdays }: Pick<RepeatRule, 'every' | 'weekdays'>,
  after: string,
) {
  const monday = mondayOf(start);
  const cycle = every * 7;
  const passed = daysBetween(monday, after);
  const gaps = weekdays.map(
    (weekday) => (daysSinceMonday(weekday) - (passed % cycle) + cycle) % cycle || cycle,
  );
  return addDays(after, Math.min(...gaps));
}

/** The first of those weekdays from today on, or today if there are none. */
export function firstOfWeekdays(weekdays: number[], today: string): string {
  const yesterday = addDays(today, -1);
  return weekdays.length === 0 ? today : onWeekdays(yesterday, { every: 1, weekdays }, yesterday);
}

function everyMonths(start: string, step: number, monthDay: number, after: string): string {
  const steps = Math.floor((monthNumber(after) - monthNumber(start)) / step);
  const turn = (count: number) => dayInMonth(addMonths(monthOf(start), count * step), monthDay);
  return turn(steps) > after ? turn(steps) : turn(steps + 1);
}

/** The day of the month that a chore is meant for. Moving its due date makes the new day the meant one. */
function meantDay({ monthDay }: RepeatRule, dueDate: string): number {
  const stillMeant = monthDay !== null && dayInMonth(monthOf(dueDate), monthDay) === dueDate;
  return stillMeant ? monthDay : dayNumber(dueDate);
}

/**
 * The turn after one that ends on `today`. It is always after today, so missed turns never pile up. A chore
 * with no due date counts from today.
 */
export function nextSchedule(repeat: RepeatRule, dueDate: string | null, today: string): Schedule {
  const { every, unit, from, weekdays } = repeat;
  const start = from === 'due' ? (dueDate ?? today) : today;
  const after = later(start, today);

  if (unit === 'month') {
    const monthDay = from === 'due' ? meantDay(repeat, start) : dayNumber(start);
    return {
      dueDate: everyMonths(start, every, monthDay, after),
      repeat: from === 'due' ? { ...repeat, monthDay } : repeat,
    };
  }
  if (unit === 'day' || weekdays.length === 0) {
    return { dueDate: everyDays(start, unit === 'day' ? every : every * 7, after), repeat };
  }
  if (from === 'due') return { dueDate: onWeekdays(start, repeat, after), repeat };

  // Bins for Thursday that go out on Wednesday are not due again the next morning.
  const restUntil = later(addDays(today, (every - 1) * 7), dueDate);
  return { dueDate: onWeekdays(restUntil, { every: 1, weekdays }, restUntil), repeat };
}

/** Like `nextSchedule`, for a turn that nobody does. It always moves past the due date. */
export function scheduleAfterSkip(repeat: RepeatRule, dueDate: string | null, today: string): Schedule {
  return nextSchedule(repeat, dueDate, later(today, dueDate));
}
