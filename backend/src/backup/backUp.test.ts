import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';

import { expect, test } from 'vitest';

import { SECRET_FILE, SQLITE_FILE } from '../dataFolder';
import { inSnapshot } from '../db/database';
import { migrate, MIGRATIONS } from '../db/migrate';
import { serve } from '../server';
import { DIALECTS } from '../testing/databases';
import { createFullFamily } from '../testing/fullFamily';
import { ownInstallation } from '../testing/installation';
import { Person } from '../testing/person';
import { DAY_MS } from '../time';
import { backUpBeforeUpgrade, backUpToday } from './automatic';
import { backUp } from './backUp';
import { openBackup } from './format';
import { readSnapshot } from './snapshot';

test.for(DIALECTS)('a snapshot holds nothing that is written while it is read on %s', async (dialect) => {
  const home = await ownInstallation(dialect);
  await home.start();
  const { ana, listId } = await createFullFamily(home.send, home.now);

  const names = [];
  await home.withDatabase(({ db }) =>
    inSnapshot(db, async (trx) => {
      for await (const { rows } of (await readSnapshot({ db: trx, dialect })).batches) {
        await ana.push(ana.upsert('listItems', randomUUID(), { listId, name: 'Late' }));
        names.push(...rows.map(({ name }) => name));
      }
    }),
  );
  expect(names).toContain('Eggs');
  expect(names).not.toContain('Late');
});

test('a backup is private, and replaces only another backup', async () => {
  const home = await ownInstallation('sqlite');
  await home.start();
  const file = home.path('new/folder/family.backup');
  await backUp(home.settings, file, { now: 0 });
  await backUp(home.settings, file, { now: DAY_MS });
  expect(await openBackup(file)).toMatchObject({ createdAt: '1970-01-02T00:00:00.000Z' });
  expect(statSync(file).mode & 0o777).toBe(0o600);

  writeFileSync(home.path('empty'), '');
  for (const other of [SQLITE_FILE, SECRET_FILE, 'empty', 'new']) {
    await expect(backUp(home.settings, home.path(other))).rejects.toThrow('exists and is not a backup');
  }

  const before = readFileSync(file);
  await expect(backUp(home.settings, file, { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  expect(readFileSync(file)).toEqual(before);
  expect(readdirSync(home.path('new/folder'))).toEqual(['family.backup']);
});

test('a secret that the operator set stays out of the backup', async () => {
  const home = await ownInstallation('sqlite', { TOKEN_SECRET: 'set by the operator' });
  writeFileSync(home.path(SECRET_FILE), 'generated before that');
  await home.start();
  await backUp(home.settings, home.path('family.backup'));
  expect((await openBackup(home.path('family.backup'))).secret).toBeUndefined();
});

test.for(DIALECTS)('there is no backup of a place that holds no data on %s', async (dialect) => {
  const home = await ownInstallation(dialect);
  await expect(backUp(home.settings, home.path('family.backup'))).rejects.toThrow('no data to back up');
  expect(readdirSync(home.settings.DATA_DIR)).toEqual([]);
});

test('a database from a newer release is neither served nor backed up, and not a byte of it changes', async () => {
  const home = await ownInstallation('sqlite');
  await home.withDatabase((database) => migrate(database, [...MIGRATIONS, async () => {}]));
  const before = readFileSync(home.path(SQLITE_FILE));
  await expect(serve({ ...home.env, HOST: '127.0.0.1', PORT: '0' })).rejects.toThrow('newer release');
  await expect(backUp(home.settings, home.path('family.backup'))).rejects.toThrow('newer release');
  expect(readFileSync(home.path(SQLITE_FILE)).equals(before)).toBe(true);
});

test('there is one backup a day once someone has signed up, and only the oldest of those are removed', async () => {
  const home = await ownInstallation('sqlite', { DAILY_BACKUPS: '2' });
  home.clock.now = Date.parse('2030-03-10T12:00Z');
  const context = await home.start();
  await backUpToday(context);
  expect(existsSync(home.path('backups'))).toBe(false);

  await Person.signUp(home.send, 'Ana');
  mkdirSync(home.path('backups'));
  for (const name of ['daily-by-hand.backup', 'daily-2030-03-01.backup.1a2b3c4d.partial']) {
    writeFileSync(home.path(`backups/${name}`), '');
    utimesSync(home.path(`backups/${name}`), 0, 0);
  }
  for (let halfDays = 0; halfDays < 5; halfDays++, home.clock.now += DAY_MS / 2) await backUpToday(context);
  expect(home.backups()).toEqual([
    'daily-2030-03-11.backup',
    'daily-2030-03-12.backup',
    'daily-by-hand.backup',
  ]);
  expect(await openBackup(home.path('backups/daily-2030-03-12.backup'))).toMatchObject({
    createdAt: '2030-03-12T00:00:00.000Z',
  });
});

test('a server with default settings makes the daily backup by itself', async () => {
  const home = await ownInstallation('sqlite');
  await home.start();
  await Person.signUp(home.send, 'Ana');
  await home.stop();
  const server = await serve({ ...home.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error' });
  await expect
    .poll(home.backups, { timeout: 30_000 })
    .toEqual([expect.stringMatching(/^daily-[\d-]+\.backup$/)])
    .finally(server.close);
});

test('an upgrade is preceded by a backup in the old format, of which the last three are kept', async () => {
  const home = await ownInstallation('sqlite');
  const next = [...MIGRATIONS, async () => {}];
  await home.withDatabase(async (database) => {
    await backUpBeforeUpgrade(home.settings, database);
    await migrate(database);
    await backUpBeforeUpgrade(home.settings, database);
    expect(existsSync(home.path('backups'))).toBe(false);
    for (let tries = 0; tries < 4; tries++) await backUpBeforeUpgrade(home.settings, database, next);
  });
  expect(home.backups()).toEqual(Array(3).fill(expect.stringMatching(/^before-upgrade-.*\.backup$/)));
  expect(await openBackup(home.path(`backups/${home.backups()[0]}`))).toMatchObject({
    schema: MIGRATIONS.length,
  });
});
