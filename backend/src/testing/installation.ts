import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { openDatabase, type Database } from '../db/database';
import type { DialectName } from '../db/schema';
import { readSettings, type Environment } from '../settings';
import { startTestApp, type TestApp } from '.';
import { scratchDatabase } from './databases';
import { sendOverHttp, type Send } from './person';

export type Installation = Awaited<ReturnType<typeof ownInstallation>>;

/** An empty database and data folder for this test alone, on which it can start and stop a server. */
export async function ownInstallation(dialect: DialectName, moreEnv: Environment = {}) {
  const scratches = [await scratchDatabase('sqlite')];
  if (dialect === 'postgres') scratches.push(await scratchDatabase(dialect));
  const env: Environment = Object.assign(
    { TOKEN_SECRET: undefined },
    ...scratches.map((one) => one.env),
    moreEnv,
  );
  const settings = readSettings(env);
  const clock = { now: Date.now() };
  const now = () => clock.now;
  let server: TestApp | undefined;
  let url = '';

  async function stop() {
    await server?.close();
    server = undefined;
  }
  onTestFinished(async () => {
    await stop();
    for (const { drop } of scratches) await drop();
  });

  return {
    env,
    settings,
    clock,
    now,
    stop,
    async start() {
      server = await startTestApp({ env, now });
      url = await server.listen();
      return server.context;
    },
    send: ((...request) => sendOverHttp(url)(...request)) as Send,
    path: (name: string) => join(settings.DATA_DIR, name),
    backups: () => readdirSync(join(settings.DATA_DIR, 'backups')).sort(),
    async withDatabase<Result>(use: (database: Database) => Promise<Result>) {
      const database = await openDatabase(settings);
      return use(database).finally(() => database.db.destroy());
    },
  };
}
