import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { FastifyBaseLogger } from 'fastify';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { MIGRATIONS, readSchemaVersion } from '../db/migrate';
import type { Settings } from '../settings';
import { DAY_MS, MINUTE_MS, toInstant } from '../time';
import { backUp } from './backUp';
import { backupFolder, DRAFT_SUFFIX, stampOf } from './files';

// Only for SQLite. Whoever runs PostgreSQL schedules its backups, and its nodes may have no disk to keep them on.

const UPGRADES_KEPT = 3;

/** Removes the oldest of one kind of backup, and what a crash left of one. Other files are left alone. */
async function prune(folder: string, kind: string, keep: number, now: number): Promise<void> {
  const names = (await readdir(folder)).filter((name) =>
    new RegExp(`^${kind}-[\\dTZ.-]+\\.backup`).test(name),
  );
  const finished = names.filter((name) => name.endsWith('.backup')).sort();
  for (const name of finished.slice(0, -keep)) await rm(join(folder, name), { force: true });
  for (const name of names.filter((other) => other.endsWith(DRAFT_SUFFIX))) {
    const draft = join(folder, name);
    if ((await stat(draft)).mtimeMs < now - DAY_MS) await rm(draft, { force: true });
  }
}

/** If this backup cannot be made, it throws, and the upgrade waits. */
export async function backUpBeforeUpgrade(settings: Settings, database: Database, migrations = MIGRATIONS) {
  if (database.dialect !== 'sqlite') return;
  const version = await readSchemaVersion(database);
  if (version === 0 || version >= migrations.length) return;
  const [folder, now] = [backupFolder(settings), Date.now()];
  await backUp(settings, join(folder, `before-upgrade-${stampOf(now)}.backup`), { now, migrations });
  await prune(folder, 'before-upgrade', UPGRADES_KEPT, now);
}

export async function backUpToday({ settings, db, dialect, now }: Context, signal?: AbortSignal) {
  if (dialect !== 'sqlite' || settings.DAILY_BACKUPS === 0) return;
  const folder = backupFolder(settings);
  const file = join(folder, `daily-${toInstant(now()).slice(0, 10)}.backup`);
  if (existsSync(file)) return;
  // A server that has lost its database must not push the good backups out with empty ones.
  if (!(await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst())) return;
  await backUp(settings, file, { now: now(), signal });
  await prune(folder, 'daily', settings.DAILY_BACKUPS, now());
}

/** Looks now and every hour, so a machine that is often off still gets its backup. It gives the way to stop. */
export function startDailyBackups(context: Context, log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  let latest = Promise.resolve();
  function look() {
    latest = latest
      .then(() => backUpToday(context, stopping.signal))
      .catch((err) => {
        if (!stopping.signal.aborted) log.error({ err }, 'The daily backup failed');
      });
  }
  look();
  const timer = setInterval(look, 60 * MINUTE_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return latest;
  };
}
