import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  amountMinor,
  date,
  dayOfMonth,
  id,
  instant,
  label,
  limitMinor,
  month,
  note,
  optional,
  rule,
} from './fields';

export const billFields = z
  .object({
    name: label(LIMITS.name),
    amountMinor,
    kind: z.enum(['one_off', 'monthly']),
    dueDate: optional(date),
    dueDay: optional(dayOfMonth),
    startMonth: month,
    endMonth: optional(month),
    categoryId: optional(id),
    note,
  })
  .refine((bill) => bill.kind !== 'one_off' || bill.dueDate !== null, {
    ...rule('required'),
    path: ['dueDate'],
  })
  .refine((bill) => bill.kind !== 'monthly' || bill.dueDay !== null, {
    ...rule('required'),
    path: ['dueDay'],
  })
  .refine((bill) => bill.endMonth === null || bill.endMonth >= bill.startMonth, {
    ...rule('endBeforeStart'),
    path: ['endMonth'],
  });

export const billPaymentFields = z.object({
  billId: id,
  month,
  paidAt: instant,
  paidBy: optional(id),
  /** What was paid, so that a later change of price leaves this month alone. */
  amountMinor: optional(amountMinor),
});

export const budgetCategoryFields = z.object({
  name: label(LIMITS.name),
  monthlyLimitMinor: limitMinor,
});

export const expenseFields = z.object({
  categoryId: id,
  amountMinor,
  date,
  note,
});
