import { TASK_STATUSES } from '@family-organizer/household';
import { compareTasks } from '@family-organizer/household/tasks';
import type { RowIndex } from '@family-organizer/sync';

/** `EVERY_TASK`, a status or a member's id. */
export type TaskFilter = string;

export const EVERY_TASK: TaskFilter = 'all';

export const isStatusFilter = (filter: TaskFilter) => TASK_STATUSES.some((status) => status === filter);

/** Each filter is a group that is already in order, so choosing one sorts nothing. */
export const tasksByFilter: RowIndex<'tasks'> = {
  table: 'tasks',
  keys: ({ status, assigneeId }) => (assigneeId ? [EVERY_TASK, status, assigneeId] : [EVERY_TASK, status]),
  compare: compareTasks,
};

export const openTasksByAssignee: RowIndex<'tasks'> = {
  table: 'tasks',
  keys: ({ status, assigneeId }) => (status === 'done' ? null : assigneeId),
  compare: compareTasks,
};

export const finishedTasksByMember: RowIndex<'tasks'> = {
  table: 'tasks',
  keys: ({ completedBy }) => completedBy,
  compare: compareTasks,
};
