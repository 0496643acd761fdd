import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { OperatorError } from '../errors';
import { readSettings, type Environment } from '../settings';

/** npm runs a script from the project's folder, and says in INIT_CWD where the command was typed. */
const pathAsTyped = (env: Environment, file: string) =>
  resolve((env.npm_lifecycle_event === 'admin' && env.INIT_CWD) || '.', file);

export async function backupCommand(env: Environment, typedFile: string): Promise<void> {
  const file = pathAsTyped(env, typedFile);
  // Making it would hide a typing mistake, or a backup disk that is not mounted.
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  await backUp(readSettings(env), file);
  console.log(`Backed up to ${file}`);
}

export async function restoreCommand(env: Environment, typedFile: string): Promise<void> {
  const { createdAt, families, kept } = await restore(readSettings(env), pathAsTyped(env, typedFile));
  console.log(`Restored ${families} ${families === 1 ? 'family' : 'families'} as of ${createdAt}.`);
  if (kept) console.log(`What was there before is kept in ${kept}`);
  console.log('Invitation codes are new. Start the server, and phones will send back what they wrote since.');
}
