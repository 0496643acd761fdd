import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { withLock } from './lock.js';
import { inRepo } from './paths.js';

const NOT_BUILT_IN = /\.test\.|^testing$|^node_modules$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function listFiles(path) {
  const found = statSync(resolve(inRepo(), path), { throwIfNoEntry: false });
  if (!found?.isDirectory()) return found ? [path] : [];
  return readdirSync(resolve(inRepo(), path))
    .filter((name) => !NOT_BUILT_IN.test(name))
    .sort()
    .flatMap((name) => listFiles(join(path, name)));
}

/**
 * By content, so that a checkout or a copy that only touches files builds nothing.
 * @param {string[]} inputs
 * @param {string} variant
 */
function fingerprint(inputs, variant) {
  const hash = createHash('sha256').update(variant);
  for (const file of inputs.flatMap(listFiles)) {
    hash.update(`\0${file}\0`).update(readFileSync(resolve(inRepo(), file)));
  }
  return hash.digest('hex');
}

/**
 * Makes an output unless it was last made from the same inputs. Of several processes, one makes it.
 * @param {object} step
 * @param {string} step.stamp The file that remembers the inputs.
 * @param {string[]} step.inputs Files and folders.
 * @param {string} step.output A file that exists once the step is done.
 * @param {string} [step.variant] Whatever else the output depends on.
 * @param {() => Promise<unknown>} make
 */
export async function makeIfStale({ stamp, inputs, output, variant = '' }, make) {
  const [stampFile, outputFile] = [resolve(inRepo(), stamp), resolve(inRepo(), output)];
  /** @param {string} wanted */
  const isMadeFrom = (wanted) =>
    existsSync(outputFile) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === wanted;
  if (isMadeFrom(fingerprint(inputs, variant))) return;

  mkdirSync(dirname(stampFile), { recursive: true });
  await withLock(`${stampFile}.lock`, async () => {
    const wanted = fingerprint(inputs, variant);
    if (isMadeFrom(wanted)) return;
    rmSync(stampFile, { force: true });
    await make();
    writeFileSync(stampFile, wanted);
  });
}
