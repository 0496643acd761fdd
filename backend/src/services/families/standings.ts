import type { Standing } from '@family-organizer/household/changes';

import type { Ledger } from './ledger';

/** How each of these users stands to the family. An id that the server has never seen is left out. */
export async function readStandings({ db, family, members }: Ledger, userIds: Iterable<string>) {
  const standings = new Map<string, Standing>([...members.keys()].map((userId) => [userId, 'member']));
  const others = [...userIds].filter((userId) => !members.has(userId));
  if (others.length === 0) return standings;

  const accounts = await db.selectFrom('accounts').select('id').where('id', 'in', others).execute();
  const profiles = await db
    .selectFrom('profiles')
    .select(['id', 'familyId'])
    .where('id', 'in', others)
    .execute();
  for (const { id } of [...accounts, ...profiles]) standings.set(id, 'stranger');
  for (const { id, familyId } of profiles) if (familyId === family.id) standings.set(id, 'former');
  return standings;
}
