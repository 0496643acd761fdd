import { PUSHED_TABLES } from '@family-organizer/household';

import type { QueuedAction } from '../replica/Queue';
import type { PendingChange, Setback } from '../types/replica';
import { splitToFit, type FoundRecord, type NewRecord } from './Shelf';

export const actionName = (actionId: string) => `action/${actionId}`;
export const setbackName = (changeId: string) => `setback/${changeId}`;

export const encodeAction = (action: QueuedAction): NewRecord => ({
  name: actionName(action.id),
  parts: splitToFit(action.changes, (changes) => ({ ...action, changes })),
});

export const encodeSetback = (setback: Setback): NewRecord => ({
  name: setbackName(setback.change.id),
  parts: [JSON.stringify(setback)],
});

const isChange = (change: Partial<PendingChange> | undefined) =>
  PUSHED_TABLES.some((table) => table === change?.table) && typeof change?.updatedAt === 'string';

const isAction = (part: Partial<QueuedAction> | undefined): part is QueuedAction =>
  typeof part?.order === 'number' && Array.isArray(part.changes) && part.changes.every(isChange);

/** An action counts whole or not at all. */
export function decodeAction({ parts, allThere }: FoundRecord): QueuedAction | undefined {
  if (!allThere || !parts.every(isAction)) return undefined;
  return { ...parts[0]!, changes: parts.flatMap((part) => part.changes) };
}

export function decodeSetback({ parts: [part] }: FoundRecord): Setback | undefined {
  return isChange((part as Partial<Setback> | undefined)?.change) ? (part as Setback) : undefined;
}
