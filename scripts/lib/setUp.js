import { StepFailed } from './commands.js';
import { installPackages, installSqlite } from './install.js';
import { buildServer } from './serverBuild.js';
import { buildWeb } from './webBuild.js';

/** Takes a fresh clone to where the server can run. It imports no library before it has installed them. */
export async function setUp({ web = true } = {}) {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new StepFailed(`Install Node.js 20.19 or later: this is ${process.version}.`);
  }
  await installPackages();
  await Promise.all([installSqlite(), buildServer(), web && buildWeb()]);
}

/** Lets this process import TypeScript from here on. */
export async function allowTypeScript() {
  (await import('tsx/esm/api')).register();
}
