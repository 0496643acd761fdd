import { plainCharacters } from '../characters';
import { changedFields, createRow, type Actor, type Edit } from '../edits';
import type { Fields, Task } from '../rows/tables';
import { taskFields, type RepeatRule } from '../rows/tasks';
import { editTask } from './edits';
import { firstOfWeekdays } from './recurrence';
import { startingFrom } from './rotation';

/** What the editor holds: text as it was typed, and repeat choices that survive switching between units. */
export interface TaskDraft {
  title: string;
  description: string;
  assigneeId: string | null;
  dueDate: string | null;
  unit: RepeatRule['unit'] | null;
  every: string;
  from: RepeatRule['from'];
  weekdays: number[];
  monthDay: number | null;
  rotation: string[];
}

export function draftOf(task: Partial<Task> = {}): TaskDraft {
  const { repeat } = task;
  return {
    title: task.title ?? '',
    description: task.description ?? '',
    assigneeId: task.assigneeId ?? null,
    dueDate: task.dueDate ?? null,
    unit: repeat?.unit ?? null,
    every: String(repeat?.every ?? 1),
    from: repeat?.from ?? 'due',
    weekdays: repeat?.weekdays ?? [],
    monthDay: repeat?.monthDay ?? null,
    rotation: task.rotation ?? [],
  };
}

/** Adds a member to the turns, or takes them out. The present turn stays with someone who takes turns. */
export function toggleTurn({ rotation, assigneeId }: TaskDraft, userId: string): Partial<TaskDraft> {
  if (!rotation.includes(userId)) {
    return { rotation: [...rotation, userId], assigneeId: assigneeId ?? userId };
  }
  const [, successor = null] = startingFrom(rotation, userId);
  return {
    rotation: rotation.filter((other) => other !== userId),
    assigneeId: assigneeId === userId ? successor : assigneeId,
  };
}

/** The due date follows the chosen weekdays, unless it has been set to some other day. */
export function toggleWeekday(draft: TaskDraft, weekday: number, today: string): Partial<TaskDraft> {
  const before = draft.weekdays;
  const weekdays = before.includes(weekday)
    ? before.filter((other) => other !== weekday)
    : [...before, weekday];
  const follows = draft.dueDate === firstOfWeekdays(before, today);
  return follows ? { weekdays, dueDate: firstOfWeekdays(weekdays, today) } : { weekdays };
}

function fieldsOf(draft: TaskDraft) {
  const { title, assigneeId, dueDate, unit, from } = draft;
  const repeat = unit && {
    every: Number(plainCharacters(draft.every).replace(',', '.')),
    unit,
    from,
    weekdays: unit === 'week' ? [...draft.weekdays].sort() : [],
    monthDay: unit === 'month' ? draft.monthDay : null,
  };
  return {
    title: title.trim(),
    description: draft.description.trim() || null,
    assigneeId,
    dueDate,
    repeat,
    rotation: repeat && draft.rotation.length > 0 ? startingFrom(draft.rotation, assigneeId) : null,
  } satisfies Partial<Fields<'tasks'>>;
}

/** Checks a draft by the same schema as the server. */
export const checkDraft = (draft: TaskDraft) => taskFields.safeParse(fieldsOf(draft));

export const createTask = (draft: TaskDraft, actor: Actor): Edit[] => [
  createRow('tasks', actor.newId(), fieldsOf(draft)),
];

/** Sends only what was changed since the editor opened, so that others' changes meanwhile stay. */
export function saveDraft(task: Task, opened: TaskDraft, draft: TaskDraft): Edit[] {
  return editTask(task, changedFields(fieldsOf(opened), fieldsOf(draft)));
}
