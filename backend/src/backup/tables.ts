import { sql, type Kysely } from 'kysely';

import { openSqlite } from '../db/database';
import { migrate, type Migration } from '../db/migrate';
import type { Db } from '../db/schema';

export type Row = Record<string, string | number | null>;

/** A backup may be of any earlier schema, whose tables today's types do not describe. */
export const untyped = (db: Db) => db as unknown as Kysely<Record<string, Row>>;

const known = new WeakMap<Migration, string[]>();

/**
 * The tables that these migrations leave, those with foreign keys last. They are found by running the migrations
 * in memory, so a new table cannot be forgotten, and another program's tables in the same database are not touched.
 */
export async function tablesAt(migrations: readonly Migration[]): Promise<string[]> {
  const last = migrations.at(-1);
  if (!last) return [];
  let tables = known.get(last);
  if (!tables) {
    const scratch = await openSqlite(':memory:');
    await migrate(scratch, migrations);
    const { rows } = await sql<{ name: string }>`select name from sqlite_schema
      where type = 'table' and name not like 'sqlite%'
      order by exists (select 1 from pragma_foreign_key_list(name)), rowid`.execute(scratch.db);
    await scratch.db.destroy();
    tables = rows.map(({ name }) => name);
    known.set(last, tables);
  }
  return tables;
}
