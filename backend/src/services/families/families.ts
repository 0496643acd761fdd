import { randomUUID } from 'node:crypto';

import type { createFamilyBody, InvitationPreview, JoinAnswer } from '@family-organizer/household';
import type { z } from 'zod';

import type { Context } from '../../context';
import { toFamily, toMembership, toUser } from '../../db/records';
import type { AccountRecord } from '../../db/schema';
import { Refusal } from '../../errors';
import { toInstant } from '../../time';
import { lockAccount, transact } from '../transaction';
import { admits, findInvitation, newInvitation, renewInvitation } from './invitations';
import { activeMembership, lockAs, lockFamily, updateFamily, type Ledger } from './ledger';
import { distinctColor, enrol } from './profiles';

export function createFamily(
  context: Context,
  userId: string,
  body: z.output<typeof createFamilyBody>,
): Promise<JoinAnswer> {
  return transact(context, async (work) => {
    const { db, now } = work;
    const account = await lockAccount(work, userId);
    if (await activeMembership(db, userId)) throw new Refusal('already_in_family');
    const family = {
      ...body,
      ...(await newInvitation(db, now)),
      id: randomUUID(),
      createdBy: userId,
      createdAt: toInstant(now),
      syncedAt: now,
      clock: now,
      rowCount: 0,
    };
    await db.insertInto('families').values(family).execute();
    const membership = await enrol((await lockFamily(work, family.id))!, toUser(account), 'admin');
    return { family: toFamily(family), membership: toMembership(membership) };
  });
}

export async function previewInvitation(context: Context, code: string): Promise<InvitationPreview> {
  const family = await findInvitation(context, code);
  if (!family) throw new Refusal('invalid_code');
  return { familyName: family.name };
}

/** A newcomer whose colour someone here already has gets another. */
async function welcome(ledger: Ledger, account: AccountRecord) {
  const avatarColor = await distinctColor(ledger, account.avatarColor);
  await ledger.db.updateTable('accounts').set({ avatarColor }).where('id', '=', account.id).execute();
  return enrol(ledger, toUser({ ...account, avatarColor }), 'member');
}

export async function joinFamily(context: Context, userId: string, code: string): Promise<JoinAnswer> {
  const invited = await findInvitation(context, code);
  if (!invited) throw new Refusal('invalid_code');
  return transact(context, async (work) => {
    const account = await lockAccount(work, userId);
    const ledger = await lockFamily(work, invited.id);
    // The code may have been renewed while this waited for the lock.
    if (!ledger || !admits(ledger.family, code, work.now)) throw new Refusal('invalid_code');
    const membership = (await activeMembership(work.db, userId)) ?? (await welcome(ledger, account));
    if (membership.familyId !== invited.id) throw new Refusal('already_in_family');
    return { family: toFamily(ledger.family), membership: toMembership(membership) };
  });
}

/** Who asks, and about which family. */
export interface FamilyRequest {
  familyId: string;
  callerId: string;
}

export const asAdmin = <Result>(
  context: Context,
  request: FamilyRequest,
  run: (ledger: Ledger) => Promise<Result>,
) => transact(context, async (work) => run(await lockAs(work, 'admin', request.familyId, request.callerId)));

export const renameFamily = (context: Context, request: FamilyRequest, name: string) =>
  asAdmin(context, request, async (ledger) => {
    await updateFamily(ledger, { name });
    return { family: toFamily(ledger.family) };
  });

export const regenerateCode = (context: Context, request: FamilyRequest) =>
  asAdmin(context, request, async (ledger) => {
    await renewInvitation(ledger);
    return { family: toFamily(ledger.family) };
  });
