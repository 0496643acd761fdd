import { existsSync } from 'node:fs';

import { runTool, StepFailed } from './commands.js';
import { findOnPath, installFromDebian, isRootOnDebian } from './programs.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser that `CHROMIUM_PATH` names, or one on PATH. Undefined leaves it to Playwright's own. */
export const findChromium = () => process.env.CHROMIUM_PATH || NAMES.map(findOnPath).find(Boolean);

export async function ensureChromium() {
  const found = findChromium();
  if (found && !existsSync(found))
    throw new StepFailed(`CHROMIUM_PATH names ${found}, which does not exist.`);
  if (found) return;
  if (isRootOnDebian()) await installFromDebian(['chromium']);
  else await runTool('playwright', ['install', 'chromium']);
}
