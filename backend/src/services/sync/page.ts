import { TABLE_NAMES, type TableName } from '@family-organizer/household';
import { sql } from 'kysely';

import { compiledOnce } from '../../db/compiled';
import { rowAsJson, toFamily, toMember, toMembership } from '../../db/records';
import type { Db, FamilyRecord, MembershipRecord, ProfileRecord } from '../../db/schema';

export const PAGE_ROWS = 2_000;
/** It ends a page of long notes early. */
export const PAGE_CHARACTERS = 1_500_000;

/** Rows as JSON text. A table that has none is left out. */
export type RowTexts = Partial<Record<TableName, string[]>>;

interface RowText {
  syncedAt: number;
  json: string;
}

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

const PEOPLE = { families: toFamily, users: toMember, memberships: toMembership };
const isPeople = (table: TableName) => table === 'families' || table === 'users' || table === 'memberships';

function rangeReader(table: TableName) {
  const select = compiledOnce((db, familyId: string, after: number, until: number) => {
    const columns = isPeople(table) ? sql`*` : sql`"syncedAt", ${rowAsJson(db, table)}`;
    const query = sql`select ${columns} ${inRange(table, familyId, after)} and "syncedAt" <= ${until}`;
    return { compile: () => query.compile(db) };
  });
  return async (...range: Parameters<typeof select>): Promise<RowText[]> => {
    const found = await select(...range);
    if (!isPeople(table)) return found as RowText[];
    return (found as (FamilyRecord & ProfileRecord & MembershipRecord)[]).map((record) => ({
      syncedAt: record.syncedAt,
      json: JSON.stringify(PEOPLE[table](record)),
    }));
  };
}

const READ_RANGE = Object.fromEntries(TABLE_NAMES.map((table) => [table, rangeReader(table)])) as Record<
  TableName,
  ReturnType<typeof rangeReader>
>;

/** A family's next rows in the order that they were written, and the `syncedAt` of the last one. */
export async function readPage(db: Db, familyId: string, after: number) {
  const found: { table: TableName; row: RowText }[] = [];
  for (const { name: table, until } of await selectOutline(db, familyId, after)) {
    for (const row of await READ_RANGE[table](db, familyId, after, until)) found.push({ table, row });
  }
  found.sort((a, b) => a.row.syncedAt - b.row.syncedAt);

  const rows: RowTexts = {};
  let last: number | undefined;
  let characters = 0;
  for (const { table, row } of found) {
    (rows[table] ??= []).push(row.json);
    last = row.syncedAt;
    characters += row.json.length;
    if (characters >= PAGE_CHARACTERS) break;
  }
  return { rows, last };
}

/** The tables that are never pushed, whole. */
export async function readPeople(db: Db, familyId: string): Promise<RowTexts> {
  const rows: RowTexts = {};
  for (const table of TABLE_NAMES.filter(isPeople)) {
    const found = await READ_RANGE[table](db, familyId, 0, Number.MAX_SAFE_INTEGER);
    rows[table] = found.map(({ json }) => json);
  }
  return rows;
}
