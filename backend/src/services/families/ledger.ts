import type { FamilyNudge, Role } from '@family-organizer/household';
import { sql } from 'kysely';

import type { Device } from '../../context';
import { compiledOnce } from '../../db/compiled';
import type { Db, FamilyRecord } from '../../db/schema';
import { Refusal } from '../../errors';
import { toInstant } from '../../time';
import type { Work } from '../transaction';

export interface Member {
  membershipId: string;
  userId: string;
  role: Role;
  sessionIds: string[];
}

/**
 * A family, locked until the transaction ends. Every write to a family goes through one, which gives its rows a
 * single order for pulls to follow and makes a check of roles hold until the commit.
 */
export interface Ledger extends Work {
  family: FamilyRecord;
  /** The present members by user id. Those in it at the commit are nudged. */
  members: Map<string, Member>;
  /** Sent along with the nudge. Set it only if it holds every row that was written. */
  changes?: FamilyNudge['changes'];
  /** The `syncedAt` of the next row to be written. */
  stamp(): number;
}

const takeLock = compiledOnce((db, familyId: string) =>
  db
    .updateTable('families')
    .set((eb) => ({ clock: eb.ref('clock') }))
    .where('id', '=', familyId)
    .returningAll()
    .returning(sql<string>`(select epoch from instance)`.as('epoch')),
);

const saveClock = compiledOnce((db, familyId: string, clock: number, rowCount: number) =>
  db.updateTable('families').set({ clock, rowCount }).where('id', '=', familyId),
);

const selectMembers = compiledOnce((db, familyId: string) =>
  db
    .selectFrom('memberships')
    .leftJoin('sessions', 'sessions.userId', 'memberships.userId')
    .select(['memberships.id as membershipId', 'memberships.userId', 'role', 'sessions.id as sessionId'])
    .where('familyId', '=', familyId)
    .where('removedAt', 'is', null),
);

export async function readMembers(db: Db, familyId: string): Promise<Map<string, Member>> {
  const members = new Map<string, Member>();
  for (const { sessionId, ...found } of await selectMembers(db, familyId)) {
    const member = members.get(found.userId) ?? { ...found, sessionIds: [] };
    if (sessionId) member.sessionIds.push(sessionId);
    members.set(member.userId, member);
  }
  return members;
}

const devicesOf = (members: Iterable<Member>): Device[] =>
  [...members].flatMap(({ userId, sessionIds }) => sessionIds.map((sessionId) => ({ userId, sessionId })));

export async function lockFamily(work: Work, familyId: string): Promise<Ledger | undefined> {
  const [locked] = await takeLock(work.db, familyId);
  if (!locked) return undefined;
  const { epoch, ...family } = locked;
  const ledger: Ledger = {
    ...work,
    family,
    members: await readMembers(work.db, familyId),
    stamp: () => (family.clock = Math.max(work.now, family.clock + 1)),
  };
  work.beforeCommit.push(async () => {
    if (family.clock === locked.clock) return;
    await saveClock(work.db, familyId, family.clock, family.rowCount);
    const [since, cursor] = [toInstant(locked.clock), toInstant(family.clock)];
    const nudge = { epoch, familyId, since, cursor, changes: ledger.changes };
    work.afterCommit.push(() => work.events.emit('familyChanged', nudge, devicesOf(ledger.members.values())));
  });
  return ledger;
}

/** Locks the family for someone who has to be in it. */
export async function lockAs(work: Work, role: Role, familyId: string, userId: string): Promise<Ledger> {
  const ledger = await lockFamily(work, familyId);
  const member = ledger?.members.get(userId);
  if (!ledger || !member) throw new Refusal('not_a_member');
  if (role === 'admin' && member.role !== 'admin') throw new Refusal('not_an_admin');
  return ledger;
}

export const activeMembership = (db: Db, userId: string) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();

/** Locks the user's family, if they have one. Lock their account first, so that they cannot join meanwhile. */
export async function lockOwnFamily(work: Work, userId: string) {
  const membership = await activeMembership(work.db, userId);
  const ledger = membership && (await lockFamily(work, membership.familyId));
  const member = ledger?.members.get(userId);
  return ledger && member && { ledger, member };
}

export async function updateFamily(ledger: Ledger, values: Partial<FamilyRecord>): Promise<void> {
  const changed = { ...values, syncedAt: ledger.stamp() };
  Object.assign(ledger.family, changed);
  await ledger.db.updateTable('families').set(changed).where('id', '=', ledger.family.id).execute();
}
