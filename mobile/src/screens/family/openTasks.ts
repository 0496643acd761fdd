import type { Task } from '@family-organizer/household';
import { t } from 'i18next';

import { useRows } from '@/hooks/useRows';
import { openTasksByAssignee } from '@/screens/tasks/indexes';

export const useOpenTasks = (userId: string) => useRows(openTasksByAssignee, userId);

/** Puts "3 tasks become unassigned." before the rest of a confirmation, if any do. */
export const tasksLeftBehind = (tasks: readonly Task[], rest: string) =>
  tasks.length > 0 ? `${t('family.unassigned', { count: tasks.length })} ${rest}` : rest;
