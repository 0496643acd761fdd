import type { PullAnswer } from '@family-organizer/household';

import type { Context } from '../../context';
import { inSnapshot } from '../../db/database';
import type { Db } from '../../db/schema';
import { toInstant } from '../../time';
import { readCaller, type Caller } from '../accounts/sessions';
import { findEndedMembership } from './membership';
import { noRows, readPage, readPeople } from './page';

interface PullQuery {
  since?: string;
  membershipId?: string;
  /** So that a new device knows its family from the first page, though it joined after years of rows. */
  withPeople?: boolean;
}

const NO_ROWS = noRows();

const isCurrent = (caller: Caller, { membershipId }: PullQuery) =>
  caller.membershipId !== null && (membershipId === undefined || membershipId === caller.membershipId);

/** The answer for a device that has everything. Its cursor is the family's clock, whatever it sent. */
const upToDate = ({ membershipId, familyId, epoch, clock }: Caller, now: number): PullAnswer => ({
  changes: NO_ROWS,
  cursor: toInstant(clock ?? 0),
  hasMore: false,
  removed: false,
  membershipId,
  familyId,
  epoch,
  serverTime: toInstant(now),
});

async function readAnswer(db: Db, caller: Caller, query: PullQuery, after: number, now: number) {
  const answer = upToDate(caller, now);
  if (caller.familyId === null || !isCurrent(caller, query)) {
    const ended = await findEndedMembership(db, caller.userId, query.membershipId);
    return {
      ...answer,
      cursor: toInstant(0),
      removed: ended !== undefined,
      membershipId: ended ?? null,
      familyId: null,
    };
  }
  const { changes, last } = await readPage(db, caller.familyId, after);
  if (query.withPeople) Object.assign(changes, await readPeople(db, caller.familyId));
  if (last === undefined || last === caller.clock) return { ...answer, changes };
  return { ...answer, changes, cursor: toInstant(last), hasMore: true };
}

export async function pull({ db, now }: Context, caller: Caller, query: PullQuery): Promise<PullAnswer> {
  const after = query.since === undefined ? 0 : Date.parse(query.since);
  const idle = isCurrent(caller, query) && after >= (caller.clock ?? 0) && !query.withPeople;
  if (idle) return upToDate(caller, now());
  // The caller is read again, so that the membership, the clock and the rows are all of one moment.
  return inSnapshot(db, async (trx) =>
    readAnswer(trx, await readCaller(trx, caller.sessionId), query, after, now()),
  );
}
