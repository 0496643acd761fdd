import { randomBytes } from 'node:crypto';
import {
  accessSync,
  constants,
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { codeOf, OperatorError } from './errors';

const OWNER_ONLY = 0o600;

/** Makes the folder if need be, and gives `use` the path of a file in it. */
function withDataFile<Result>(dataDir: string, name: string, use: (path: string) => Result): Result {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
    return use(join(dataDir, name));
  } catch (cause) {
    throw new OperatorError(
      `Cannot write to the data folder ${dataDir} (${codeOf(cause)}); make it writable or set DATA_DIR to another folder.`,
      { cause },
    );
  }
}

/** The file is made here because SQLite would make it, and its journal, readable by everyone. */
export const sqliteFileIn = (dataDir: string) =>
  withDataFile(dataDir, 'family-organizer.db', (path) => {
    if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: OWNER_ONLY });
    return path;
  });

/** The signing secret, generated on first use. */
export const secretIn = (dataDir: string) =>
  withDataFile(dataDir, 'token-secret', (path) => {
    if (!existsSync(path)) {
      // Linking a finished file means that neither a crash nor a second process can leave half a secret.
      const draft = `${path}.${process.pid}`;
      writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: OWNER_ONLY, flush: true });
      try {
        linkSync(draft, path);
      } catch (error) {
        if (codeOf(error) !== 'EEXIST') throw error;
      } finally {
        rmSync(draft);
      }
    }
    return readFileSync(path, 'utf8');
  });
