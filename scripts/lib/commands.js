import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { inRepo } from './paths.js';

/** @typedef {import('node:child_process').SpawnOptions} SpawnOptions */

/** A failure whose message says it all, so that no stack trace is shown. */
export class StepFailed extends Error {}

/**
 * Runs a script's body, and ends a failed step with its one sentence.
 * @param {() => Promise<unknown>} body
 */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    if (!(error instanceof StepFailed)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** @type {Set<import('node:child_process').ChildProcess>} */
const children = new Set();
process.on('exit', () => children.forEach((child) => child.kill()));

/**
 * Runs a program to its end. A signal to this process ends both. What it prints goes to stderr unless `stdio`
 * says otherwise, which leaves stdout to the command that was asked for. Piped output is shown only on failure.
 * @param {string} program
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export async function run(program, args, options) {
  const child = spawn(program, args, { cwd: inRepo(), stdio: ['ignore', 2, 2], ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  let interrupted = false;
  /** @param {NodeJS.Signals} signal */
  const forward = (signal) => {
    interrupted = true;
    child.kill(signal);
  };
  children.add(child);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  try {
    const [code, signal] = await once(child, 'close');
    if (interrupted) process.exit(code ?? 1);
    const command = [program, ...args].join(' ');
    if (code !== 0) throw new StepFailed(`${output}This ended with ${signal ?? `code ${code}`}: ${command}`);
  } finally {
    children.delete(child);
    process.off('SIGINT', forward).off('SIGTERM', forward);
  }
}

/**
 * Runs the command of an installed package, with no shell in between.
 * @param {string} name The package.
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export function runTool(name, args, options) {
  const { bin } = createRequire(import.meta.url)(inRepo('node_modules', name, 'package.json'));
  const file = typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0]);
  return run(process.execPath, [inRepo('node_modules', name, file), ...args], options);
}

/**
 * Expo with no account, no telemetry and no `.env` file. The server's address is set only by `env`.
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export function runExpo(args, options) {
  const env = {
    ...process.env,
    NODE_ENV: undefined,
    EXPO_PUBLIC_SERVER_URL: undefined,
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...options?.env,
  };
  return runTool('expo', args, { cwd: inRepo('mobile'), ...options, env });
}

/**
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export function runNpm(args, options) {
  // Inside an npm script this names npm's own file, which runs without a shell on Windows too.
  const npm = process.env.npm_execpath;
  return npm ? run(process.execPath, [npm, ...args], options) : run('npm', args, options);
}
