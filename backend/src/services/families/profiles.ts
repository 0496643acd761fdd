import { randomUUID } from 'node:crypto';

import { AVATAR_COLORS, LIMITS, type Role, type User } from '@family-organizer/household';

import type { MembershipRecord, ProfileRecord } from '../../db/schema';
import { Refusal } from '../../errors';
import { toInstant } from '../../time';
import { readMembers, type Ledger } from './ledger';

export const readProfile = ({ db, family }: Ledger, userId: string) =>
  db
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', userId)
    .where('familyId', '=', family.id)
    .executeTakeFirstOrThrow();

export const updateProfile = (ledger: Ledger, userId: string, values: Partial<ProfileRecord>) =>
  ledger.db
    .updateTable('profiles')
    .set({ ...values, syncedAt: ledger.stamp() })
    .where('id', '=', userId)
    .where('familyId', '=', ledger.family.id)
    .execute();

export const updateMembership = (ledger: Ledger, membershipId: string, values: Partial<MembershipRecord>) =>
  ledger.db
    .updateTable('memberships')
    .set({ ...values, syncedAt: ledger.stamp() })
    .where('id', '=', membershipId)
    .execute();

/** The colour that the fewest present members have, and the preferred one among equals. */
export async function distinctColor({ db, family, members }: Ledger, preferred: string = AVATAR_COLORS[0]) {
  const profiles = await db
    .selectFrom('profiles')
    .select(['id', 'avatarColor'])
    .where('familyId', '=', family.id)
    .execute();
  const uses = (color: string) =>
    profiles.filter(({ id, avatarColor }) => members.has(id) && avatarColor === color).length;
  return AVATAR_COLORS.reduce((best, color) => (uses(color) < uses(best) ? color : best), preferred);
}

/** Someone who comes back gets a new membership, so a device that still holds the old one starts afresh. */
export async function enrol(ledger: Ledger, user: User, role: Role): Promise<MembershipRecord> {
  const { db, family } = ledger;
  if (ledger.members.size >= LIMITS.membersPerFamily) throw new Refusal('family_full');
  const profile = {
    ...user,
    hasAccount: user.hasAccount ? 1 : 0,
    familyId: family.id,
    syncedAt: ledger.stamp(),
  } as const;
  await db
    .insertInto('profiles')
    .values(profile)
    .onConflict((conflict) => conflict.columns(['id', 'familyId']).doUpdateSet(profile))
    .execute();
  const membership = {
    id: randomUUID(),
    familyId: family.id,
    userId: user.id,
    role,
    joinedAt: toInstant(ledger.now),
    removedAt: null,
    removedBy: null,
    syncedAt: ledger.stamp(),
  };
  await db.insertInto('memberships').values(membership).execute();
  ledger.members = await readMembers(db, family.id);
  return membership;
}
