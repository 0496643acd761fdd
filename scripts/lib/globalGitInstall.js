import { existsSync, mkdirSync, readFileSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

import { runNpm } from './commands.js';
import { IN_PROJECT } from './install.js';
import { inRepo } from './paths.js';

/**
 * To prepare a git URL, npm runs a second install in a temporary clone, and that one inherits `--global`.
 * It swaps the folder that the first is filling for a link to the clone, which is about to be deleted.
 * This puts back a real folder and the dependencies that were in it.
 */
export async function undoGlobalLinkToClone() {
  const { npm_config_global, npm_config_global_prefix = '', _PACOTE_NO_PREPARE_ } = process.env;
  if (npm_config_global !== 'true' || !_PACOTE_NO_PREPARE_) return;

  const { name, dependencies } = JSON.parse(readFileSync(inRepo('package.json'), 'utf8'));
  const folder = join(
    npm_config_global_prefix,
    process.platform === 'win32' ? '' : 'lib',
    'node_modules',
    name,
  );
  if (!existsSync(folder) || realpathSync(folder) !== realpathSync(inRepo())) return;

  unlinkSync(folder);
  mkdirSync(folder);
  const wanted = Object.entries(dependencies).map((entry) => entry.join('@'));
  await runNpm(['install', ...IN_PROJECT, '--prefix', folder, '--no-save', '--ignore-scripts', ...wanted]);
}
