import { addDays, monthAt, monthNumber, monthOf } from '../calendar';
import type { Bill, BillPayment } from '../rows/tables';
import { dueDateIn, monthSpan, sumAmounts, type PaymentsOf } from './occurrences';

const NOTICE_DAYS = 3;

/** An occurrence that nobody has paid. */
export interface Unpaid {
  month: string;
  amountMinor: number;
  /** Overdue, or due within three days. */
  urgent: boolean;
}

function unpaidUpTo(horizon: string, bill: Bill, payments: readonly BillPayment[]): Unpaid[] {
  if (bill.kind === 'one_off' && payments.length > 0) return [];
  const paidMonths = new Set(payments.map(({ month }) => month));
  const [first, last] = monthSpan(bill);
  const lastMonth = monthOf(horizon);
  const end = monthNumber(last !== null && last < lastMonth ? last : lastMonth);
  const unpaid: Unpaid[] = [];
  for (let number = monthNumber(first); number <= end; number += 1) {
    const month = monthAt(number);
    if (paidMonths.has(month)) continue;
    const urgent = month < lastMonth || dueDateIn(bill, month) <= horizon;
    unpaid.push({ month, amountMinor: bill.amountMinor, urgent });
  }
  return unpaid;
}

/** Rows and their groups keep their identity until they change, so only a changed bill is walked again. */
const walked = new WeakMap<Bill, { horizon: string; payments: readonly BillPayment[]; unpaid: Unpaid[] }>();

/** Every unpaid occurrence, from the first month of each bill to the month that holds the third day from now. */
export function findUnpaid(bills: readonly Bill[], paymentsOf: PaymentsOf, today: string): Unpaid[] {
  const horizon = addDays(today, NOTICE_DAYS);
  return bills.flatMap((bill) => {
    const payments = paymentsOf(bill.id);
    const known = walked.get(bill);
    if (known?.horizon === horizon && known.payments === payments) return known.unpaid;
    const unpaid = unpaidUpTo(horizon, bill, payments);
    walked.set(bill, { horizon, payments, unpaid });
    return unpaid;
  });
}

export const countUrgent = (unpaid: readonly Unpaid[]) => unpaid.filter(({ urgent }) => urgent).length;

/** Unpaid bills outside the month in view, and the latest month that has one. */
export interface Reminder {
  month: string;
  count: number;
  amountMinor: number;
}

function reminderOf(unpaid: readonly Unpaid[]): Reminder | null {
  if (unpaid.length === 0) return null;
  const month = unpaid.reduce((latest, next) => (next.month > latest.month ? next : latest)).month;
  return { month, count: unpaid.length, amountMinor: sumAmounts(unpaid) };
}

/** Months that have not begun are left out: looking ahead does not make a bill missed. */
export const unpaidBefore = (viewed: string, unpaid: readonly Unpaid[], today: string) =>
  reminderOf(unpaid.filter(({ month }) => month < viewed && month <= monthOf(today)));

/** In a month's last days the tab also counts the first bills of the next, which this month does not list. */
export const urgentAfter = (viewed: string, unpaid: readonly Unpaid[], today: string) =>
  viewed === monthOf(today)
    ? reminderOf(unpaid.filter(({ month, urgent }) => urgent && month > viewed))
    : null;
