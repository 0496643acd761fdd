import { existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { codeOf } from './errors';

/** Owner-only, with its parents. Node's own `recursive` loops for ever where a file system such as /proc refuses. */
export function makePrivateFolder(path: string): void {
  if (existsSync(path)) return;
  if (dirname(path) !== path) makePrivateFolder(dirname(path));
  try {
    mkdirSync(path, { mode: 0o700 });
  } catch (error) {
    if (codeOf(error) !== 'EEXIST') throw error;
  }
}
