import { replaceData } from '../backup/replace';
import { readSnapshot, type Batch, type Snapshot } from '../backup/snapshot';
import type { Context } from '../context';
import { inSnapshot } from '../db/database';

/** What a backup file holds, kept in memory. */
export const takeSnapshot = ({ db, dialect }: Context): Promise<Snapshot> =>
  inSnapshot(db, async (trx) => {
    const snapshot = await readSnapshot({ db: trx, dialect });
    const batches: Batch[] = [];
    for await (const batch of snapshot.batches) batches.push(batch);
    return { ...snapshot, batches };
  });

/** Does to the database what the restore command does. No request may be under way. */
export async function restoreSnapshot({ db, dialect, now }: Context, snapshot: Snapshot): Promise<void> {
  await db.transaction().execute((trx) => replaceData({ db: trx, dialect }, snapshot, now()));
}
