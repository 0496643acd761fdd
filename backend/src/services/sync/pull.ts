import { TABLE_NAMES, type PullAnswer } from '@family-organizer/household';

import type { Context } from '../../context';
import { inSnapshot } from '../../db/database';
import type { Db } from '../../db/schema';
import { toInstant } from '../../time';
import { readCaller, type Caller } from '../accounts/sessions';
import { findEndedMembership } from './membership';
import { readPage, readPeople, type RowTexts } from './page';

interface PullQuery {
  since?: string;
  membershipId?: string;
  /** So that a new device knows its family from the first page, though it joined after years of rows. */
  withPeople?: boolean;
}

type Position = Omit<PullAnswer, 'changes'>;

function answerText(position: Position, rows: RowTexts = {}): string {
  // Unlike a join, adding strings does not copy them, and a page is a megabyte.
  let tables = '';
  for (const table of TABLE_NAMES) tables += `${tables && ','}"${table}":[${rows[table] ?? ''}]`;
  return `{"changes":{${tables}},${JSON.stringify(position).slice(1)}`;
}

const isCurrent = (caller: Caller, { membershipId }: PullQuery) =>
  caller.membershipId !== null && (membershipId === undefined || membershipId === caller.membershipId);

/** The answer for a device that has everything. Its cursor is the family's clock, whatever it sent. */
const upToDate = ({ membershipId, familyId, epoch, clock }: Caller, now: number): Position => ({
  cursor: toInstant(clock ?? 0),
  hasMore: false,
  removed: false,
  membershipId,
  familyId,
  epoch,
  serverTime: toInstant(now),
});

async function readAnswer(db: Db, caller: Caller, query: PullQuery, after: number, now: number) {
  const position = upToDate(caller, now);
  if (caller.familyId === null || !isCurrent(caller, query)) {
    const membershipId = (await findEndedMembership(db, caller.userId, query.membershipId)) ?? null;
    return answerText({
      ...position,
      cursor: toInstant(0),
      removed: membershipId !== null,
      membershipId,
      familyId: null,
    });
  }
  const { rows, last } = await readPage(db, caller.familyId, after);
  if (query.withPeople) Object.assign(rows, await readPeople(db, caller.familyId));
  const hasMore = last !== undefined && last !== caller.clock;
  return answerText(hasMore ? { ...position, cursor: toInstant(last), hasMore } : position, rows);
}

/** Gives a `PullAnswer` as JSON text. */
export async function pull({ db, now }: Context, caller: Caller, query: PullQuery): Promise<string> {
  const after = query.since === undefined ? 0 : Date.parse(query.since);
  const idle = isCurrent(caller, query) && after >= (caller.clock ?? 0) && !query.withPeople;
  if (idle) return answerText(upToDate(caller, now()));
  // The caller is read again, so that the membership, the clock and the rows are all of one moment.
  return inSnapshot(db, async (trx) =>
    readAnswer(trx, await readCaller(trx, caller.sessionId), query, after, now()),
  );
}
