import type { Task } from '@family-organizer/household';
import { sectionOf, type TaskSection } from '@family-organizer/household/tasks';

import type { TaskFilter } from './indexes';

export type Entry =
  | { kind: 'section'; key: string; section: TaskSection }
  | { kind: 'task'; key: string; taskId: string; first: boolean; last: boolean };

/**
 * The first `count` tasks under their section labels. The list keeps its top entry in place by key, so a key
 * says where an entry stands: otherwise the list would scroll after a task that moves to Completed.
 */
export function entriesOf(tasks: readonly Task[], count: number, filter: TaskFilter, today: string): Entry[] {
  const sectionAt = (place: number) => tasks[place] && sectionOf(tasks[place], today);
  return tasks.slice(0, count).flatMap((task, place): Entry[] => {
    const section = sectionOf(task, today);
    const first = sectionAt(place - 1) !== section;
    const key = `${filter} ${task.completedAt ?? task.dueDate} ${task.id}`;
    const row = {
      kind: 'task',
      key,
      taskId: task.id,
      first,
      last: sectionAt(place + 1) !== section,
    } as const;
    return first ? [{ kind: 'section', key: `${filter} ${section}`, section }, row] : [row];
  });
}
