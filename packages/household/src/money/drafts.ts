import type { z } from 'zod';

import { monthOf } from '../calendar';
import type { Rule } from '../rows/fields';
import { budgetCategoryFields, expenseFields } from '../rows/money';
import type { BudgetCategory, Expense, Fields } from '../rows/tables';
import { editableAmount } from './formatAmount';
import type { Notation } from './notation';
import { readAmount, type AmountProblem, type AmountReading } from './readAmount';

export type Problem = Rule | AmountProblem;

/** A form's outcome: the row's fields, or what is wrong with each field that is. */
export type Checked<Values> =
  | { fields: Values; problems?: undefined }
  | { fields?: undefined; problems: Partial<Record<keyof Values, Problem>> };

/** Checks by the server's own schema, with the typed amount read into `amountField`. */
export function checkWithAmount<Values>(
  schema: z.ZodType<Values>,
  values: object,
  amountField: keyof Values,
  amount: AmountReading,
): Checked<Values> {
  // A stand-in for an unreadable amount lets the other fields report at the same time.
  const { data, error } = schema.safeParse({ ...values, [amountField]: amount.problem ? 1 : amount.minor });
  if (data && !amount.problem) return { fields: data };
  const problems: Partial<Record<keyof Values, Problem>> = {};
  for (const { path, message } of error?.issues ?? [])
    problems[path[0] as keyof Values] ??= message as Problem;
  if (amount.problem) problems[amountField] = amount.problem;
  return { problems };
}

/** Today, or the first day of the month in view where that is another month. */
export const suggestedDay = (viewed: string, today: string) =>
  monthOf(today) === viewed ? today : `${viewed}-01`;

export interface CategoryDraft {
  name: string;
  monthlyLimitMinor: string;
}

export const categoryDraft = (category: BudgetCategory | undefined, notation: Notation): CategoryDraft => ({
  name: category?.name ?? '',
  monthlyLimitMinor: category?.monthlyLimitMinor ? editableAmount(category.monthlyLimitMinor, notation) : '',
});

/** An empty limit, like 0, means that none is set. */
export function checkCategory(draft: CategoryDraft, notation: Notation): Checked<Fields<'budgetCategories'>> {
  const limit = readAmount(draft.monthlyLimitMinor.trim() || '0', notation, { allowZero: true });
  return checkWithAmount(budgetCategoryFields, draft, 'monthlyLimitMinor', limit);
}

export interface ExpenseDraft {
  categoryId: string;
  amountMinor: string;
  date: string | null;
  note: string;
}

export const expenseDraft = (
  expense: Pick<Expense, 'categoryId' | 'date'> & Partial<Expense>,
  notation: Notation,
): ExpenseDraft => ({
  categoryId: expense.categoryId,
  amountMinor: expense.amountMinor ? editableAmount(expense.amountMinor, notation) : '',
  date: expense.date,
  note: expense.note ?? '',
});

export function checkExpense(draft: ExpenseDraft, notation: Notation): Checked<Fields<'expenses'>> {
  const values = { ...draft, date: draft.date ?? '', note: draft.note.trim() || null };
  return checkWithAmount(expenseFields, values, 'amountMinor', readAmount(draft.amountMinor, notation));
}
