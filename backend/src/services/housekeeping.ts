import type { Context } from '../context';
import { DAY_MS } from '../time';

const CHANGE_ID_DAYS = 90;
const IDLE_SESSION_DAYS = 365;

/** Forgets what is kept only for a while. Several nodes may run it at once. */
export async function prune({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('appliedChanges')
    .where('appliedAt', '<', now() - CHANGE_ID_DAYS * DAY_MS)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('refreshedAt', '<', now() - IDLE_SESSION_DAYS * DAY_MS)
    .execute();
  await db.deleteFrom('attempts').where('resetsAt', '<', now()).execute();
}
