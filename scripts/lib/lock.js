import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { uptime } from 'node:os';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A claim from before the machine started may name a process that has nothing to do with it.
 * @param {string} claim
 */
function isAlive(claim) {
  try {
    return statSync(claim).mtimeMs > Date.now() - uptime() * 1000 && process.kill(Number(basename(claim)), 0);
  } catch {
    return false;
  }
}

/**
 * Lets one process at a time do the work. Each leaves a claim named by its id and goes ahead only if no other
 * living process has one, so a process that was killed blocks nobody. Written by hand because it also guards
 * the first install, when there are no libraries yet.
 * @param {string} folder
 * @param {() => Promise<void>} work
 */
export async function withLock(folder, work) {
  const mine = join(folder, String(process.pid));
  const othersClaims = () =>
    readdirSync(folder)
      .map((pid) => join(folder, pid))
      .filter((claim) => claim !== mine);
  const withdraw = () => rmSync(mine, { force: true });

  mkdirSync(folder, { recursive: true });
  for (let tries = 0; ; tries++) {
    writeFileSync(mine, '');
    const rival = othersClaims().find(isAlive);
    if (!rival) break;
    withdraw();
    if (tries === 3) console.error(`Waiting for process ${basename(rival)}, which holds ${folder}…`);
    await sleep(100 + Math.random() * 400);
  }
  process.once('exit', withdraw);
  try {
    await work();
  } finally {
    process.off('exit', withdraw);
    withdraw();
  }
}
