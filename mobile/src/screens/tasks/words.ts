import { dayOf, type RepeatRule, type Task } from '@family-organizer/household';
import type { ShownRows } from '@family-organizer/sync';
import { t } from 'i18next';

import { shortNameOf } from '@/hooks/useShortName';
import { dayInWords, momentInWords } from '@/i18n/formats';

export const repeatInWords = ({ unit, every }: RepeatRule) => t(`tasks.repeats.${unit}`, { count: every });

export const dueInWords = (dueDate: string | null, today: string) =>
  dueDate === null ? t('common.noDate') : dayInWords(dueDate, today);

/** "Done by Ben · 10:42" */
export function finishInWords(completedAt: string, name: string | undefined, today: string): string {
  return t('tasks.doneBy', { name: name ?? t('common.someone'), when: momentInWords(completedAt, today) });
}

/** "Fri 15 Jan, Mia" */
export function turnInWords(turn: Pick<Task, 'dueDate' | 'assigneeId'>, rows: ShownRows): string {
  const day = dueInWords(turn.dueDate, dayOf(new Date()));
  const name = shortNameOf(rows, turn.assigneeId);
  return name ? t('tasks.turn', { day, name }) : day;
}
