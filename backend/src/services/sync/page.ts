import { TABLE_NAMES, type RowsByTable, type TableName } from '@family-organizer/household';
import { sql } from 'kysely';

import { compiledOnce } from '../../db/compiled';
import { toFamily, toMember, toMembership, toPushedRow } from '../../db/records';
import type { Db, FamilyRecord, MembershipRecord, ProfileRecord, StoredRow } from '../../db/schema';

export const PAGE_ROWS = 2_000;
/** Of text in the rows. It ends a page of long notes early. */
export const PAGE_CHARACTERS = 1_000_000;

type SyncedRecord = { syncedAt: number };

const inRange = (table: TableName, familyId: string, after: number) =>
  sql`from ${sql.table(table === 'users' ? 'profiles' : table)}
    where ${sql.ref(table === 'families' ? 'id' : 'familyId')} = ${familyId} and "syncedAt" > ${after}`;

/** Which tables the next page draws on and where it ends in each, from the indexes alone. */
const selectOutline = compiledOnce((db, familyId: string, after: number) => {
  const firstStamps = sql`order by "syncedAt" limit ${sql.lit(PAGE_ROWS)}`;
  const heads = TABLE_NAMES.map(
    (table) => sql`select * from (select ${sql.lit(table)} as name, "syncedAt"
      ${inRange(table, familyId, after)} ${firstStamps}) as ${sql.id(`${table}Head`)}`,
  );
  const outline = sql<{ name: TableName; until: number }>`select name, max("syncedAt") as until
    from (${sql.join(heads, sql` union all `)} ${firstStamps}) as page group by name`;
  return { compile: () => outline.compile(db) };
});

const rangeQuery = (table: TableName) =>
  compiledOnce((db, familyId: string, after: number, until: number) => ({
    compile: () =>
      sql<SyncedRecord>`select * ${inRange(table, familyId, after)} and "syncedAt" <= ${until}`.compile(db),
  }));

const SELECT_RANGE = Object.fromEntries(TABLE_NAMES.map((table) => [table, rangeQuery(table)])) as Record<
  TableName,
  ReturnType<typeof rangeQuery>
>;

function toRow(table: TableName, record: SyncedRecord) {
  if (table === 'families') return toFamily(record as FamilyRecord);
  if (table === 'users') return toMember(record as ProfileRecord);
  if (table === 'memberships') return toMembership(record as MembershipRecord);
  return toPushedRow(table, record as StoredRow);
}

function textLength(record: object): number {
  let length = 0;
  for (const value of Object.values(record)) if (typeof value === 'string') length += value.length;
  return length;
}

export const noRows = () =>
  Object.fromEntries(TABLE_NAMES.map((table) => [table, []])) as unknown as RowsByTable;

/** A family's next rows in the order that they were written, and the `syncedAt` of the last one. */
export async function readPage(db: Db, familyId: string, after: number) {
  const found: { table: TableName; record: SyncedRecord }[] = [];
  for (const { name: table, until } of await selectOutline(db, familyId, after)) {
    for (const record of await SELECT_RANGE[table](db, familyId, after, until)) found.push({ table, record });
  }
  found.sort((a, b) => a.record.syncedAt - b.record.syncedAt);

  const changes = noRows();
  let last: number | undefined;
  let characters = 0;
  for (const { table, record } of found) {
    (changes[table] as unknown[]).push(toRow(table, record));
    last = record.syncedAt;
    characters += textLength(record);
    if (characters >= PAGE_CHARACTERS) break;
  }
  return { changes, last };
}

/** The tables that are never pushed, whole. */
export async function readPeople(db: Db, familyId: string): Promise<Partial<RowsByTable>> {
  const tables: Record<string, unknown[]> = {};
  for (const table of ['families', 'users', 'memberships'] as const) {
    const records = await SELECT_RANGE[table](db, familyId, 0, Number.MAX_SAFE_INTEGER);
    tables[table] = records.map((record) => toRow(table, record));
  }
  return tables;
}
