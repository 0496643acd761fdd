import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** @param {string} pid */
function isRunning(pid) {
  try {
    return process.kill(Number(pid), 0);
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
  const me = String(process.pid);
  mkdirSync(folder, { recursive: true });
  for (let tries = 0; ; tries++) {
    writeFileSync(join(folder, me), '');
    const rival = readdirSync(folder).find((pid) => pid !== me && isRunning(pid));
    if (!rival) break;
    rmSync(join(folder, me));
    if (tries === 3) console.error(`Waiting for process ${rival}, which holds ${folder}…`);
    await sleep(100 + Math.random() * 400);
  }
  try {
    await work();
  } finally {
    rmSync(join(folder, me), { force: true });
  }
}
