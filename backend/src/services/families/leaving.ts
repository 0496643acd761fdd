import { describeTable, PUSHED_TABLES } from '@family-organizer/household';

import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import { Refusal } from '../../errors';
import { toInstant } from '../../time';
import { repairRowsNaming } from '../sync/cascades';
import { transact } from '../transaction';
import { asAdmin, type FamilyRequest } from './families';
import { renewInvitation } from './invitations';
import { lockFamily, type Ledger, type Member } from './ledger';
import { updateMembership, updateProfile } from './profiles';
import { readStandings } from './standings';

export const isOnlyAdmin = ({ members }: Ledger, member: Member) =>
  member.role === 'admin' &&
  ![...members.values()].some((other) => other !== member && other.role === 'admin');

async function endMembership(ledger: Ledger, { membershipId, userId }: Member, removedBy: string) {
  ledger.members.delete(userId);
  await updateMembership(ledger, membershipId, { removedAt: toInstant(ledger.now), removedBy });
  await updateProfile(ledger, userId, { email: null });
  for (const table of PUSHED_TABLES) {
    const { assignee } = describeTable(table);
    if (assignee) await repairRowsNaming(ledger, table, assignee, [userId]);
  }
}

/** The memberships stay, as bare ids, so that a device that was away can be told that its one has ended. */
async function deleteFamily(db: Db, familyId: string): Promise<void> {
  for (const table of [...PUSHED_TABLES, 'profiles', 'appliedChanges'] as const) {
    await db.deleteFrom(table).where('familyId', '=', familyId).execute();
  }
  await db.deleteFrom('families').where('id', '=', familyId).execute();
}

/** The last one out takes the family's data with them. */
export async function leaveFamily(ledger: Ledger, member: Member): Promise<void> {
  const alone = ledger.members.size === 1;
  if (!alone && isOnlyAdmin(ledger, member)) throw new Refusal('last_admin');
  await endMembership(ledger, member, member.userId);
  if (alone) await deleteFamily(ledger.db, ledger.family.id);
}

function leave(context: Context, { familyId, callerId }: FamilyRequest): Promise<void> {
  return transact(context, async (work) => {
    const ledger = await lockFamily(work, familyId);
    const member = ledger?.members.get(callerId);
    if (ledger && member) return leaveFamily(ledger, member);
    const last = await work.db
      .selectFrom('memberships')
      .select('removedBy')
      .where('userId', '=', callerId)
      .where('familyId', '=', familyId)
      .orderBy('syncedAt', 'desc')
      .executeTakeFirst();
    // Someone who has already left is repeating a request whose answer was lost.
    if (last?.removedBy !== callerId) throw new Refusal('not_a_member');
  });
}

export function removeMember(context: Context, request: FamilyRequest, userId: string): Promise<void> {
  if (userId === request.callerId) return leave(context, request);
  return asAdmin(context, request, async (ledger) => {
    const member = ledger.members.get(userId);
    if (!member) {
      if ((await readStandings(ledger, [userId])).get(userId) === 'former') return;
      throw new Refusal('not_found', 'That person is not in the family.');
    }
    await endMembership(ledger, member, request.callerId);
    // They know the old code.
    await renewInvitation(ledger);
    ledger.cutOff(member.sessionIds);
  });
}
