import { relative } from 'node:path';

import { main } from './lib/commands.js';
import { undoGlobalLinkToClone } from './lib/globalGitInstall.js';
import { installPackages } from './lib/install.js';
import { writeLicences } from './lib/licences.js';
import { inRepo } from './lib/paths.js';
import { buildServer } from './lib/serverBuild.js';
import { buildWeb } from './lib/webBuild.js';

// npm runs `prepare` to make a package, from a checkout or for a git URL, and after every install in a
// checkout. The last needs no build.
const { npm_command: command = '', npm_config_local_prefix: project = '' } = process.env;
const isInstallInCheckout = !['pack', 'publish'].includes(command) && relative(project, inRepo()) === '';

await main(async () => {
  if (isInstallInCheckout) return undoGlobalLinkToClone();
  delete process.env.QUICK_BUILD;
  await installPackages();
  await Promise.all([buildServer(), buildWeb()]);
  writeLicences();
});
