import { dayOf } from '../calendar';
import type { Task } from '../rows/tables';
import { mondayOf } from './recurrence';

export type TaskSection = 'overdue' | 'today' | 'later' | 'completed';

type Dated = Pick<Task, 'status' | 'dueDate' | 'completedAt'>;

const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
const AFTER_EVERY_DAY = '~';

export function sectionOf({ status, dueDate }: Dated, today: string): TaskSection {
  if (status === 'done') return 'completed';
  if (dueDate === null || dueDate > today) return 'later';
  return dueDate === today ? 'today' : 'overdue';
}

/**
 * Open tasks by due date, those with none last, then completed ones, newest first. The sections are runs of
 * this order whatever the day, so midnight needs no sorting.
 */
export function compareTasks(a: Dated, b: Dated): number {
  const done = a.status === 'done';
  if (done !== (b.status === 'done')) return done ? 1 : -1;
  return done
    ? ascending(b.completedAt ?? '', a.completedAt ?? '')
    : ascending(a.dueDate ?? AFTER_EVERY_DAY, b.dueDate ?? AFTER_EVERY_DAY);
}

/** The length of the run at the start of `sorted` that passes the test, by bisection. */
function leadingRun<Row>(sorted: readonly Row[], passes: (row: Row) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(sorted[middle] as Row)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** How many are due today or overdue, of tasks in the order of `compareTasks`. */
export function countDue(sorted: readonly Dated[], today: string): number {
  return leadingRun(
    sorted,
    ({ status, dueDate }) => status !== 'done' && dueDate !== null && dueDate <= today,
  );
}

/** How many were finished since Monday, of completed tasks in the order of `compareTasks`. */
export function countFinishedThisWeek(sorted: readonly Dated[], today: string): number {
  const monday = mondayOf(today);
  return leadingRun(sorted, ({ completedAt }) => completedAt !== null && dayOf(completedAt) >= monday);
}
