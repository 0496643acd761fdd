import { PUSHED_TABLES } from '@family-organizer/household';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../settings';
import { DIALECTS, scratchDatabase } from '../testing/databases';
import { openDatabase } from './database';
import { migrate, MIGRATIONS, readSchemaVersion } from './migrate';
import { LAYOUTS } from './records';

describe.each(DIALECTS)('on %s', (dialect) => {
  async function emptyDatabase() {
    const scratch = await scratchDatabase(dialect);
    const database = await openDatabase(readSettings(scratch.env));
    onTestFinished(() => database.db.destroy().then(scratch.drop));
    return database;
  }
  const tableNames = async ({ db }) => (await db.introspection.getTables()).map(({ name }) => name);
  const addTable = ({ db }) => sql`create table later (id text)`.execute(db);

  test('each synced table has exactly the columns of its description', async () => {
    const database = await emptyDatabase();
    await Promise.all([migrate(database), migrate(database), migrate(database)]);
    const tables = await database.db.introspection.getTables();
    for (const table of PUSHED_TABLES) {
      const { columns } = tables.find(({ name }) => name === table);
      expect(columns.map(({ name }) => name).sort(), table).toEqual(LAYOUTS[table].columns.toSorted());
    }
  });

  test('a migration that fails halfway leaves nothing behind', async () => {
    const database = await emptyDatabase();
    await migrate(database);
    const failing = () => Promise.reject(new Error('halfway'));
    await expect(migrate(database, [...MIGRATIONS, addTable, failing])).rejects.toThrow('halfway');
    expect(await tableNames(database)).not.toContain('later');
    expect(await readSchemaVersion(database)).toBe(MIGRATIONS.length);
  });

  test('a database from a newer release is refused untouched', async () => {
    const database = await emptyDatabase();
    await migrate(database, [...MIGRATIONS, addTable]);
    await expect(migrate(database)).rejects.toThrow('newer release');
    expect(await tableNames(database)).toContain('later');
    expect(await readSchemaVersion(database)).toBe(MIGRATIONS.length + 1);
  });

  test.runIf(dialect === 'sqlite')('every commit is flushed to disk', async () => {
    const { db } = await emptyDatabase();
    expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: 2 }]);
  });
});
