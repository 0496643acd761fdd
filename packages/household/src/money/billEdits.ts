import { createRow, deleteRow, updateRow, type Actor, type Edit } from '../edits';
import type { Bill, BillPayment, Fields } from '../rows/tables';
import { monthSpan, occursIn, scheduleOf, type Occurrence, type Schedule } from './occurrences';

/** Pays an unpaid occurrence at its present price, or takes back every payment of a paid one. */
export function togglePaid({ bill, month, amountMinor, payments }: Occurrence, actor: Actor): Edit[] {
  if (payments.length > 0) return payments.map(({ id }) => deleteRow('billPayments', id));
  const payment = { billId: bill.id, month, amountMinor, paidAt: actor.now, paidBy: actor.userId };
  return [createRow('billPayments', actor.newId(), payment)];
}

/** The months that show as paid, in order. */
export function paidMonths(bill: Bill, payments: readonly BillPayment[]): string[] {
  if (bill.kind === 'one_off') return payments.length > 0 ? [monthSpan(bill)[0]] : [];
  return [...new Set(payments.map(({ month }) => month))].filter((month) => occursIn(bill, month)).sort();
}

/**
 * A paid month that the new schedule would drop, taking money that was spent out of the totals.
 * A one-off bill that stays one drops nothing, because its payment follows its date.
 */
export function droppedPaidMonth(bill: Bill, next: Schedule, payments: readonly BillPayment[]) {
  if (bill.kind === 'one_off' && next.kind === 'one_off') return undefined;
  return paidMonths(bill, payments).find((month) => !occursIn(next, month));
}

/** What the payments need so that the same months show as paid, at the same amounts, after the bill changes. */
function keepPayments(bill: Bill, next: Bill, payments: readonly BillPayment[]): Edit[] {
  if (bill.kind === 'one_off') {
    if (next.kind === 'one_off') return [];
    const shown = { month: monthSpan(bill)[0], amountMinor: bill.amountMinor };
    return payments
      .filter(({ month, amountMinor }) => month !== shown.month || amountMinor !== shown.amountMinor)
      .map(({ id }) => updateRow('billPayments', id, shown));
  }
  if (next.kind === 'one_off') {
    // A payment outside the schedule is hidden, but would settle a one-off bill.
    return payments
      .filter(({ month }) => !occursIn(bill, month))
      .map(({ id }) => deleteRow('billPayments', id));
  }
  if (next.amountMinor === bill.amountMinor) return [];
  return payments
    .filter(({ amountMinor }) => amountMinor === null)
    .map(({ id }) => updateRow('billPayments', id, { amountMinor: bill.amountMinor }));
}

export function changeBill(
  bill: Bill,
  changes: Partial<Fields<'bills'>>,
  payments: readonly BillPayment[],
): Edit[] {
  if (Object.keys(changes).length === 0) return [];
  const upkeep = keepPayments(bill, { ...bill, ...changes }, payments);
  return [...upkeep.map((edit) => ({ ...edit, quiet: true })), updateRow('bills', bill.id, changes)];
}

/**
 * The last month to offer in place of deleting a monthly bill: the one in view, or a later one that is paid.
 * Null where ending the bill there would change nothing.
 */
export function monthToEndIn(bill: Bill, viewed: string, payments: readonly BillPayment[]): string | null {
  if (bill.kind !== 'monthly') return null;
  const last = [bill.startMonth, ...paidMonths(bill, payments)].reduce((a, b) => (a > b ? a : b), viewed);
  return bill.endMonth !== null && bill.endMonth <= last ? null : last;
}

/** Ends the schedule that the member was asked about, although another may have moved its start meanwhile. */
export const endBill = (bill: Bill, endMonth: string) =>
  updateRow('bills', bill.id, { ...scheduleOf(bill), endMonth });
