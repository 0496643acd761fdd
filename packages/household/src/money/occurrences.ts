import { dayInMonth, monthOf } from '../calendar';
import type { Bill, BillPayment } from '../rows/tables';

export const BILL_STATUSES = ['overdue', 'due', 'paid'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export type Schedule = Pick<Bill, 'kind' | 'dueDate' | 'dueDay' | 'startMonth' | 'endMonth'>;

/** A schedule is always written whole, since half of one may not fit another member's half. */
export function scheduleOf({ kind, dueDate, dueDay, startMonth, endMonth }: Schedule): Schedule {
  return { kind, dueDate, dueDay, startMonth, endMonth };
}

/** One bill in one month. */
export interface Occurrence {
  bill: Bill;
  month: string;
  dueDate: string;
  amountMinor: number;
  status: BillStatus;
  /** Earliest first. Two members can both pay while offline: the first is shown, and it counts once. */
  payments: readonly BillPayment[];
}

/** A bill's live payments: all of them, or those of one month. */
export type PaymentsOf = (billId: string, month?: string) => readonly BillPayment[];

export const sumAmounts = (rows: readonly { amountMinor: number }[]) =>
  rows.reduce((sum, row) => sum + row.amountMinor, 0);

/** The first and the last month of a bill. The last is null if it never ends. */
export function monthSpan({ kind, dueDate, startMonth, endMonth }: Schedule): [string, string | null] {
  return kind === 'one_off' && dueDate ? [monthOf(dueDate), monthOf(dueDate)] : [startMonth, endMonth];
}

export function occursIn(schedule: Schedule, month: string): boolean {
  const [first, last] = monthSpan(schedule);
  return first <= month && (last === null || month <= last);
}

/** Bills that run for longer are looked at in every month. */
const MOST_YEARS_FILED = 50;
const ANY_TIME = 'any';

/** Where a bill is filed: under its one month, under each of its years, or as going on at any time. */
export function periodsOfBill(schedule: Schedule): string[] {
  const [first, last] = monthSpan(schedule);
  if (first === last) return [first];
  const years = parseInt(last ?? '9999') - parseInt(first) + 1;
  if (last === null || years > MOST_YEARS_FILED) return [ANY_TIME];
  return Array.from({ length: years }, (_, index) => String(parseInt(first) + index));
}

/** The periods that hold every bill of a month, so that finding them never reads other years. */
export const periodsOfMonth = (month: string) => [month, String(parseInt(month)), ANY_TIME] as const;

export const dueDateIn = ({ kind, dueDate, dueDay }: Schedule, month: string) =>
  kind === 'one_off' && dueDate ? dueDate : dayInMonth(month, dueDay ?? 1);

export const byPaidAt = (a: BillPayment, b: BillPayment) => (a.paidAt + a.id < b.paidAt + b.id ? -1 : 1);

/** A paid month keeps the price that was paid. A one-off bill has only its present one. */
export const priceOf = (bill: Bill, payment: BillPayment | undefined) =>
  (bill.kind === 'monthly' ? payment?.amountMinor : null) ?? bill.amountMinor;

function occurrenceOf(bill: Bill, month: string, paymentsOf: PaymentsOf, today: string): Occurrence {
  const monthly = bill.kind === 'monthly';
  // A one-off bill is settled by a payment of any month, so it stays paid when its date moves.
  const payments = [...paymentsOf(bill.id, monthly ? month : undefined)].sort(byPaidAt);
  const dueDate = dueDateIn(bill, month);
  const unpaidStatus = dueDate < today ? 'overdue' : 'due';
  return {
    bill,
    month,
    dueDate,
    amountMinor: priceOf(bill, payments[0]),
    status: payments.length > 0 ? 'paid' : unpaidStatus,
    payments,
  };
}

const sortKey = ({ dueDate, bill }: Occurrence) => dueDate + bill.createdAt + bill.id;

/** A month's occurrences by due date. Bills that do not occur in it are passed over. */
export function occurrencesIn(
  month: string,
  bills: readonly Bill[],
  paymentsOf: PaymentsOf,
  today: string,
): Occurrence[] {
  return bills
    .filter((bill) => occursIn(bill, month))
    .map((bill) => occurrenceOf(bill, month, paymentsOf, today))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

export function billTotals(occurrences: readonly Occurrence[]) {
  const total = sumAmounts(occurrences);
  const paid = sumAmounts(occurrences.filter(({ status }) => status === 'paid'));
  return { total, paid, outstanding: total - paid };
}
