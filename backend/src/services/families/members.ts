import { randomUUID } from 'node:crypto';

import { type addChildBody, type MemberAnswer, type updateMemberBody } from '@family-organizer/household';
import type { z } from 'zod';

import type { Context } from '../../context';
import { toMember, toMembership } from '../../db/records';
import { Refusal } from '../../errors';
import { toInstant } from '../../time';
import { asAdmin, type FamilyRequest } from './families';
import { isOnlyAdmin } from './leaving';
import type { Ledger } from './ledger';
import { distinctColor, enrol, readProfile, updateMembership, updateProfile } from './profiles';
import { readStandings } from './standings';

async function memberAnswer(ledger: Ledger, userId: string): Promise<MemberAnswer> {
  const membership = await ledger.db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('familyId', '=', ledger.family.id)
    .orderBy('syncedAt', 'desc')
    .executeTakeFirstOrThrow();
  return { user: toMember(await readProfile(ledger, userId)), membership: toMembership(membership) };
}

export function addChild(context: Context, request: FamilyRequest, body: z.output<typeof addChildBody>) {
  const { id = randomUUID(), displayName } = body;
  return asAdmin(context, request, async (ledger) => {
    const standing = (await readStandings(ledger, [id])).get(id);
    if (standing === undefined) {
      const avatarColor = await distinctColor(ledger);
      const createdAt = toInstant(ledger.now);
      await enrol(
        ledger,
        { id, displayName, avatarColor, createdAt, email: null, hasAccount: false },
        'member',
      );
    } else if (standing === 'stranger' || (await readProfile(ledger, id)).hasAccount) {
      throw new Refusal('invalid_input', 'id: already in use');
    }
    return memberAnswer(ledger, id);
  });
}

export function updateMember(
  context: Context,
  request: FamilyRequest,
  userId: string,
  { role, displayName }: z.output<typeof updateMemberBody>,
) {
  return asAdmin(context, request, async (ledger) => {
    const member = ledger.members.get(userId);
    if (!member) throw new Refusal('not_found', 'That person is not in the family.');
    const { hasAccount } = await readProfile(ledger, userId);
    if (displayName !== undefined) {
      if (hasAccount) throw new Refusal('invalid_input', 'Members with an account choose their own name.');
      await updateProfile(ledger, userId, { displayName });
    }
    if (role !== undefined && role !== member.role) {
      if (!hasAccount) throw new Refusal('invalid_input', 'A member with no account cannot be an admin.');
      if (isOnlyAdmin(ledger, member)) throw new Refusal('last_admin');
      await updateMembership(ledger, member.membershipId, { role });
    }
    return memberAnswer(ledger, userId);
  });
}
