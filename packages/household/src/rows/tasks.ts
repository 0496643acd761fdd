import { z } from 'zod';

import { LIMITS } from '../limits';
import { date, dayOfMonth, id, instant, label, note, optional, rule } from './fields';

export const TASK_STATUSES = ['todo', 'in_progress', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const repeatRule = z.object({
  every: z.int(rule('wholeNumber')).positive(rule('aboveZero')).max(LIMITS.repeatEvery, rule('tooLarge')),
  unit: z.enum(['day', 'week', 'month']),
  from: z.enum(['due', 'completion']),
  /** For weeks: 0 is Sunday. Empty keeps the weekday that the count starts on. */
  weekdays: z.array(z.int().min(0).max(6)).max(7).default([]),
  /** For months: the day that was meant, so that the 31st comes back after a short month. */
  monthDay: optional(dayOfMonth),
});
export type RepeatRule = z.output<typeof repeatRule>;

export const taskFields = z.object({
  title: label(LIMITS.taskTitle),
  description: note,
  assigneeId: optional(id),
  status: z.enum(TASK_STATUSES).default('todo'),
  dueDate: optional(date),
  completedAt: optional(instant),
  completedBy: optional(id),
  repeat: optional(repeatRule),
  /** The members who take turns, from the one whose turn this is. People who have left are skipped. */
  rotation: optional(z.array(id).max(LIMITS.membersPerFamily)),
  /** Made by completing the turn before it, and neither edited nor deleted by anyone since. */
  untouched: z.boolean().default(false),
});
