import { monthOf } from '../calendar';
import { changedFields } from '../edits';
import type { Bill, Fields } from '../rows/tables';
import { suggestedDay, withAmount, type DraftReading } from './drafts';
import { editableAmount } from './formatAmount';
import type { Notation } from './notation';
import { dueDateIn, monthSpan, scheduleOf, type Schedule } from './occurrences';
import { readAmount, readWholeNumber } from './readAmount';

/** What the editor holds: text as it was typed, and both kinds' schedules, so that switching loses neither. */
export interface BillDraft {
  name: string;
  amountMinor: string;
  kind: Bill['kind'];
  dueDate: string | null;
  dueDay: string;
  startMonth: string;
  endMonth: string | null;
  categoryId: string | null;
  note: string;
}

export const newBillDraft = (viewed: string, today: string): BillDraft => ({
  name: '',
  amountMinor: '',
  kind: 'monthly',
  dueDate: suggestedDay(viewed, today),
  dueDay: '',
  startMonth: viewed,
  endMonth: null,
  categoryId: null,
  note: '',
});

export function billDraft(bill: Bill, viewed: string, notation: Notation): BillDraft {
  const monthly = bill.kind === 'monthly';
  const dueDate = dueDateIn(bill, viewed);
  return {
    name: bill.name,
    amountMinor: editableAmount(bill.amountMinor, notation),
    kind: bill.kind,
    dueDate,
    dueDay: String(monthly ? bill.dueDay : Number(dueDate.slice(8))),
    startMonth: monthSpan(bill)[0],
    endMonth: monthly ? bill.endMonth : null,
    categoryId: bill.categoryId,
    note: bill.note ?? '',
  };
}

function typedSchedule({ kind, dueDate, dueDay, startMonth, endMonth }: BillDraft): Schedule {
  // Day 0 stands in for text that is no number: it breaks the same rule, and lets the other rules be checked.
  if (kind === 'monthly')
    return { kind, dueDate: null, dueDay: readWholeNumber(dueDay) || 0, startMonth, endMonth };
  return { kind, dueDate, dueDay: null, startMonth: dueDate ? monthOf(dueDate) : startMonth, endMonth: null };
}

export function readBillDraft(draft: BillDraft, notation: Notation): DraftReading<Fields<'bills'>> {
  const rest = {
    ...draft,
    ...typedSchedule(draft),
    name: draft.name.trim(),
    note: draft.note.trim() || null,
  };
  return withAmount(readAmount(draft.amountMinor, notation), (amountMinor) => ({ ...rest, amountMinor }));
}

/** What was changed in the editor. */
export function billChanges(opened: Fields<'bills'>, saved: Fields<'bills'>): Partial<Fields<'bills'>> {
  const schedule = scheduleOf(saved);
  const changes = changedFields(opened, saved);
  return Object.keys(schedule).some((field) => field in changes) ? { ...changes, ...schedule } : changes;
}
