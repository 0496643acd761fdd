import { randomUUID } from 'node:crypto';

import type { Db } from '../../db/schema';
import { toInstant } from '../../time';
import { newInvitation } from '../families/invitations';

/**
 * The last step of a restore, inside its transaction. The new epoch tells devices to send back what they hold.
 * The codes are renewed because the backup may hold one that was withdrawn since.
 */
export async function beginEpoch(db: Db, now: number): Promise<void> {
  await db
    .updateTable('instance')
    .set({ epoch: randomUUID(), restoredAt: toInstant(now) })
    .execute();
  for (const family of await db.selectFrom('families').select(['id', 'clock']).execute()) {
    const clock = Math.max(now, family.clock + 1);
    await db
      .updateTable('families')
      .set({ ...(await newInvitation(db, now)), clock, syncedAt: clock })
      .where('id', '=', family.id)
      .execute();
  }
}
