import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { DialectName } from '../db/schema';
import { openClient } from '../db/postgres';
import type { Environment } from '../settings';

/** A PostgreSQL server on which the tests may create and drop databases. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const DIALECTS: DialectName[] = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = await openClient(serverUrl);
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own. `env` holds the setting that selects it. */
export async function scratchDatabase(dialect: DialectName, serverUrl = TEST_DATABASE_URL ?? '') {
  if (dialect === 'sqlite') {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'family-organizer-'));
    return { env: { DATA_DIR } as Environment, drop: () => rm(DATA_DIR, { recursive: true, force: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    env: { DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href } as Environment,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
