import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test, vi } from 'vitest';

import { makeIfStale } from './staleness.js';

function project() {
  const folder = mkdtempSync(join(tmpdir(), 'staleness-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = (name) => join(folder, name);
  mkdirSync(file('src'));
  writeFileSync(file('src/a.ts'), 'one');
  const step = { stamp: file('stamp'), inputs: [file('src')], output: file('out') };
  const make = vi.fn(async () => writeFileSync(step.output, ''));
  /** Node's arguments for a process of its own that makes the step with this body. */
  const inProcess = (body) => [
    '--input-type=module',
    '--eval',
    `import { appendFileSync } from 'node:fs';
     import { makeIfStale } from '${new URL('staleness.js', import.meta.url)}';
     const step = ${JSON.stringify(step)};
     await makeIfStale(step, async () => { ${body} });`,
  ];
  return { file, step, make, inProcess };
}

test('builds again only when a source changes or the output is gone', async () => {
  const { file, step, make } = project();
  await makeIfStale(step, make);
  utimesSync(file('src/a.ts'), 0, 0);
  writeFileSync(file('src/a.test.ts'), '');
  await makeIfStale(step, make);
  expect(make).toHaveBeenCalledTimes(1);

  writeFileSync(file('src/a.ts'), 'two');
  await makeIfStale(step, make);
  rmSync(step.output);
  await makeIfStale(step, make);
  expect(make).toHaveBeenCalledTimes(3);
});

test('does not trust an output after a failed build', async () => {
  const { file, step, make } = project();
  await makeIfStale(step, make);
  writeFileSync(file('src/a.ts'), 'broken');
  await expect(makeIfStale(step, () => Promise.reject(new Error('no')))).rejects.toThrow('no');
  writeFileSync(file('src/a.ts'), 'one');
  await makeIfStale(step, make);
  expect(make).toHaveBeenCalledTimes(2);
});

test('of several processes that start together, one builds', async () => {
  const { step, inProcess } = project();
  const args = inProcess(
    `await new Promise((done) => setTimeout(done, 200)); appendFileSync(step.output, 'x');`,
  );
  await Promise.all([1, 2, 3, 4].map(() => promisify(execFile)(process.execPath, args)));
  expect(readFileSync(step.output, 'utf8')).toBe('x');
});

test('a process that was killed while building blocks nobody', async () => {
  const { step, make, inProcess } = project();
  await once(spawn(process.execPath, inProcess(`process.kill(process.pid, 'SIGKILL');`)), 'close');
  await makeIfStale(step, make);
  expect(make).toHaveBeenCalledTimes(1);
});

test('a claim from before a power cut blocks nobody, even if its process id is in use again', async () => {
  const { file, step, make } = project();
  mkdirSync(file('stamp.lock'));
  writeFileSync(file(`stamp.lock/${process.ppid}`), '');
  utimesSync(file(`stamp.lock/${process.ppid}`), 0, 0);
  await makeIfStale(step, make);
  expect(make).toHaveBeenCalledTimes(1);
});
