import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { backUp } from '../backup/backUp';
import { SECRET_FILE, SQLITE_FILE } from '../dataFolder';
import { startTestApp } from '.';
import { scratchDatabase } from './databases';
import { FIXTURES, PRESENT_FORMATS } from './fixtures';
import { createFullFamily } from './fullFamily';
import { sendOverHttp } from './person';

// Saves a database and a backup in the present formats, with what a device knew of them, for later releases to open.

const folder = join(FIXTURES, PRESENT_FORMATS);
if (existsSync(folder)) {
  console.error(`${folder} exists. Delete it first only if these formats have never been released.`);
  process.exit(1);
}

const scratch = await scratchDatabase('sqlite');
const savedAt = Date.now();
const server = await startTestApp({ env: { ...scratch.env, TOKEN_SECRET: undefined }, now: () => savedAt });
const { settings, now } = server.context;
const { ana, lastChange } = await createFullFamily(sendOverHttp(await server.listen()), now);
const device = { savedAt, session: ana.session, lastChange, pulled: await ana.pull() };
await server.close();

const dataFile = (name: string) => readFileSync(join(settings.DATA_DIR, name));
mkdirSync(folder, { recursive: true });
await backUp(settings, join(folder, 'family.backup'));
writeFileSync(join(folder, `${SQLITE_FILE}.gz`), gzipSync(dataFile(SQLITE_FILE)));
writeFileSync(join(folder, SECRET_FILE), dataFile(SECRET_FILE));
writeFileSync(join(folder, 'device.json'), `${JSON.stringify(device, null, 2)}\n`);
await scratch.drop();
console.log(`Wrote ${folder}`);
