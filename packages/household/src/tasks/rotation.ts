import type { Task } from '../rows/tables';

export type Turn = Pick<Task, 'assigneeId' | 'rotation'>;

/** The same order, from that member on. It stays as it is for someone who is not in it. */
export function startingFrom(rotation: readonly string[], userId: string | null): string[] {
  const at = Math.max(0, rotation.indexOf(userId ?? ''));
  return [...rotation.slice(at), ...rotation.slice(0, at)];
}

/**
 * Who does the next turn. A rotation starts with the member whose turn it is, which keeps the place when they
 * leave and the task becomes unassigned, or when someone outside the rotation stands in.
 */
export function nextTurn({ assigneeId, rotation }: Turn, isMember: (userId: string) => boolean): Turn {
  if (!rotation?.length) {
    return { assigneeId: assigneeId !== null && isMember(assigneeId) ? assigneeId : null, rotation };
  }
  const order = startingFrom(rotation, assigneeId);
  const next = [...order.slice(1), ...order.slice(0, 1)].find(isMember) ?? null;
  return { assigneeId: next, rotation: startingFrom(order, next) };
}
