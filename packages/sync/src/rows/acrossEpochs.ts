import { PUSHED_TABLES, type PushedRow } from '@family-organizer/household';

import type { ServerCopy } from './ServerCopy';
import type { ServerRow } from './tableMaps';

export type HeldRow = PushedRow & ServerRow;

/** No server has this epoch, so the next pull treats the copy as one from before a restore. */
const MIXED = 'mixed';

/** Between epochs the last write wins, since `syncedAt` then only says which was given back later. */
export function isNewer(row: HeldRow, other: HeldRow | undefined): boolean {
  if (!other) return true;
  if (row.updatedAt !== other.updatedAt) return row.updatedAt > other.updatedAt;
  if (!row.deletedAt !== !other.deletedAt) return row.deletedAt !== null;
  return row.syncedAt > other.syncedAt;
}

/** A crash or a second tab can leave rows from both sides of a restore. Any of them may be the only copy. */
export function combineEpochs(copies: readonly ServerCopy[]): ServerCopy | undefined {
  const [fullest, ...others] = [...copies].sort((a, b) => (a.cursor < b.cursor ? 1 : -1));
  if (!fullest) return undefined;
  for (const other of others) {
    fullest.epoch = MIXED;
    fullest.merge({ rows: {}, spans: [], ended: other.endedMemberships() });
    for (const table of PUSHED_TABLES) {
      const rows = fullest.tables[table];
      for (const [id, row] of other.tables[table]) {
        if (isNewer(row as HeldRow, rows.get(id) as HeldRow | undefined)) rows.set(id, row);
      }
    }
  }
  return fullest;
}
