import {
  LIMITS,
  PUSHED_TABLES,
  type Change,
  type ChangeResult,
  type PushAnswer,
} from '@family-organizer/household';
import {
  cascadesFrom,
  judgeChange,
  readChange,
  reject,
  type Court,
} from '@family-organizer/household/changes';

import type { Context } from '../../context';
import { IdTakenError, saveRows } from '../../db/rows';
import { Refusal } from '../../errors';
import { toInstant } from '../../time';
import type { Caller } from '../accounts/sessions';
import { lockAs, type Ledger } from '../families/ledger';
import { transactWithOthers } from '../sharedCommit';
import { transact } from '../transaction';
import { repairRowsNaming } from './cascades';
import { findApplied, rememberApplied } from './changeIds';
import { gatherEvidence, perTable, type RowsById } from './evidence';
import { findEndedMembership } from './membership';

/** The rows of a push this small ride along with the nudge, which saves the other devices a request. */
const SMALL_PUSH = 10;

type Written = ReturnType<typeof perTable<RowsById>>;

/** Judges the changes in order and in memory, each against what the ones before it left. */
async function judgeAll(ledger: Ledger, caller: Caller, entries: (Change | ChangeResult)[]) {
  const { family } = ledger;
  const changes = entries.filter((entry) => 'table' in entry);
  const { rows, standings } = await gatherEvidence(ledger, changes);
  const applied = await findApplied(
    ledger,
    changes.flatMap(({ id }) => id ?? []),
  );
  const court: Court = {
    userId: caller.userId,
    familyId: family.id,
    now: toInstant(ledger.now),
    restoredAt: caller.restoredAt,
    row: (table, id) => rows[table].get(id),
    standing: (userId) => standings.get(userId),
  };
  const written: Written = perTable(() => new Map());
  const newIds: string[] = [];

  function settle(change: Change): ChangeResult {
    const { id, table, rowId } = change;
    const current = court.row(table, rowId);
    if (id && applied.has(id))
      return { status: 'applied', row: current?.familyId === family.id ? current : undefined };
    const verdict = judgeChange(change, court);
    if (verdict.status === 'rejected') return verdict;
    if (verdict.write) {
      if (!current && family.rowCount >= LIMITS.rowsPerFamily) {
        return reject('family_full', `a family can hold ${LIMITS.rowsPerFamily} rows`);
      }
      if (!current) family.rowCount += 1;
      const row = { ...verdict.row, syncedAt: toInstant(ledger.stamp()) };
      rows[table].set(rowId, row);
      written[table].set(rowId, row);
    }
    if (id && verdict.status === 'applied') {
      applied.add(id);
      newIds.push(id);
    }
    return { status: verdict.status, row: court.row(table, rowId) };
  }

  return {
    results: entries.map((entry) => ('table' in entry ? settle(entry) : entry)),
    written,
    newIds,
    court,
  };
}

/** Gives the number of rows that it repaired. */
async function cascadeDeletes(ledger: Ledger, written: Written, court: Court): Promise<number> {
  let repaired = 0;
  for (const parent of PUSHED_TABLES) {
    const deletedIds = [...written[parent].values()].filter((row) => row.deletedAt).map((row) => row.id);
    if (deletedIds.length === 0) continue;
    for (const { table, field } of cascadesFrom(parent)) {
      repaired += await repairRowsNaming(ledger, table, field, deletedIds, court.row);
    }
  }
  return repaired;
}

async function applyPush(
  ledger: Ledger,
  caller: Caller,
  entries: (Change | ChangeResult)[],
): Promise<PushAnswer> {
  const since = toInstant(ledger.family.clock);
  const { results, written, newIds, court } = await judgeAll(ledger, caller, entries);
  const batches = PUSHED_TABLES.filter((table) => written[table].size > 0).map(
    (table) => [table, [...written[table].values()]] as const,
  );
  for (const [table, rows] of batches) await saveRows(ledger.db, table, rows);
  await rememberApplied(ledger, newIds);
  const complete = (await cascadeDeletes(ledger, written, court)) === 0;
  if (complete && entries.length <= SMALL_PUSH) ledger.changes = Object.fromEntries(batches);
  return { results, since, cursor: toInstant(ledger.family.clock), complete, serverTime: court.now };
}

export async function push(
  context: Context,
  caller: Caller,
  query: { membershipId?: string; epoch?: string },
  body: unknown[],
): Promise<PushAnswer> {
  const { userId, familyId, membershipId } = caller;
  if (query.epoch !== undefined && query.epoch !== caller.epoch) throw new Refusal('old_epoch');
  if (query.membershipId !== undefined && query.membershipId !== membershipId) {
    // The queue was made in an earlier membership, and must not reach the caller's present family.
    await findEndedMembership(context.db, userId, query.membershipId);
    throw new Refusal('not_a_member');
  }
  if (familyId === null) throw new Refusal('not_a_member');

  const entries = body.map(readChange);
  const commit = entries.length <= SMALL_PUSH ? transactWithOthers : transact;
  const attempt = (): Promise<PushAnswer> =>
    commit(context, async (work) => {
      const ledger = await lockAs(work, 'member', familyId, userId);
      if (ledger.members.get(userId)?.membershipId !== membershipId) throw new Refusal('not_a_member');
      return applyPush(ledger, caller, entries);
    }).catch((error) => {
      // The next attempt sees the other family's row, and rejects that one change.
      if (error instanceof IdTakenError) return attempt();
      throw error;
    });
  return attempt();
}
