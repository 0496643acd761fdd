import { dayOf } from '../calendar';
import { changedFields, createRow, deleteRow, updateRow, type Actor, type Edit } from '../edits';
import { deriveId } from '../ids';
import type { Fields, Task } from '../rows/tables';
import { TASK_STATUSES, type TaskStatus } from '../rows/tasks';
import { nextSchedule, scheduleAfterSkip, type Schedule } from './recurrence';
import { nextTurn, type Turn } from './rotation';

/** What the rules need to know beside the task itself. */
export interface TaskContext {
  actor: Actor;
  /** Finds deleted tasks too. */
  find(taskId: string): Task | undefined;
  isMember(userId: string): boolean;
  hasAccount(userId: string): boolean;
}

/** Checked by the server, which may know of work on a next task that this device has not heard of. */
const UNTOUCHED = { untouched: true, status: 'todo' } as const;

const isUntouched = (task: Task) => task.untouched && task.status === 'todo';

/** A series ends before its next date would need a fifth digit. */
const repeatOf = ({ repeat, dueDate }: Task) => (dueDate !== null && dueDate >= '9900' ? null : repeat);

export const nextTaskId = (taskId: string) => deriveId(taskId, 'next');

export function statusAfter(status: TaskStatus): TaskStatus {
  return TASK_STATUSES[TASK_STATUSES.indexOf(status) + 1] ?? 'todo';
}

/** Every edit by a member goes through here, so that a next task stops being one that may be taken back. */
export function editTask(task: Task, fields: Partial<Fields<'tasks'>>): Edit[] {
  if (Object.keys(fields).length === 0) return [];
  return [updateRow('tasks', task.id, task.untouched ? { ...fields, untouched: false } : fields)];
}

export function deleteTask(task: Task): Edit[] {
  return [...editTask(task, task.untouched ? { untouched: false } : {}), deleteRow('tasks', task.id)];
}

/** The task that completing this one makes. Its id is the same on every device, so there is only ever one. */
function makeNext(task: Task, completedAt: string, context: TaskContext): Edit[] {
  const repeat = repeatOf(task);
  if (!repeat) return [];
  const id = nextTaskId(task.id);
  const known = context.find(id);
  // Deleting a finished turn only tidies up: the series has already gone on from it.
  if (known?.deletedAt && known.status === 'done') return [];

  const next = createRow('tasks', id, {
    title: task.title,
    description: task.description,
    status: 'todo',
    untouched: true,
    ...nextSchedule(repeat, task.dueDate, dayOf(completedAt)),
    ...nextTurn(task, context.isMember),
  });
  // A member who has seen the next task deleted and completes this one again does want another.
  const guard = known?.deletedAt && !isUntouched(known) ? {} : { onlyIf: UNTOUCHED };
  return [{ ...next, ...guard, ifAbsent: true, quiet: true }];
}

function takeBackNext(task: Task, context: TaskContext): Edit[] {
  const next = context.find(nextTaskId(task.id));
  if (!next || next.deletedAt || !isUntouched(next)) return [];
  return [{ ...deleteRow('tasks', next.id), onlyIf: UNTOUCHED, quiet: true }];
}

/** A child cannot tap, so whoever ticks a child's task does it on their behalf. */
function finisherOf({ assigneeId }: Task, { actor, isMember, hasAccount }: TaskContext): string {
  return assigneeId !== null && isMember(assigneeId) && !hasAccount(assigneeId) ? assigneeId : actor.userId;
}

export function setStatus(task: Task, status: TaskStatus, context: TaskContext): Edit[] {
  if (status === task.status) return [];
  if (status === 'done') {
    const completedAt = context.actor.now;
    return [
      ...editTask(task, { status, completedAt, completedBy: finisherOf(task, context) }),
      ...makeNext(task, completedAt, context),
    ];
  }
  return [
    ...editTask(task, { status, completedAt: null, completedBy: null }),
    ...(task.status === 'done' ? takeBackNext(task, context) : []),
  ];
}

/**
 * Reopening a chore is two changes. If a later edit beats the first, the chore stays completed while its next
 * task is taken back, and the series would end unnoticed. This brings that next task back.
 */
export function resumeSeries(task: Task, context: TaskContext): Edit[] {
  const next = context.find(nextTaskId(task.id));
  const takenBack = next?.deletedAt && isUntouched(next);
  if (task.deletedAt || task.completedAt === null || !takenBack) return [];
  return makeNext(task, task.completedAt, context);
}

/** Where skipping would move an open chore, or null for a task that has no turn to skip. */
export function turnAfterSkip(task: Task, context: TaskContext): (Schedule & Turn) | null {
  const repeat = repeatOf(task);
  if (!repeat || task.status === 'done') return null;
  return {
    ...scheduleAfterSkip(repeat, task.dueDate, dayOf(context.actor.now)),
    ...nextTurn(task, context.isMember),
  };
}

/** Moves the task itself on, so nothing counts as finished and two offline skips land on the same turn. */
export function skipTurn(task: Task, context: TaskContext): Edit[] {
  const turn = turnAfterSkip(task, context);
  if (!turn) return [];
  const restart = task.status === 'todo' ? {} : { status: 'todo' as const };
  return editTask(task, { ...changedFields<Fields<'tasks'>>(task, turn), ...restart });
}

/** The task stays, as the last of its series. */
export const stopSeries = (task: Task) => editTask(task, { repeat: null, rotation: null });
