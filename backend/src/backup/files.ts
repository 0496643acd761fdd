import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Writable } from 'node:stream';

import { makePrivateFolder } from '../folders';
import type { Settings } from '../settings';

export const DRAFT_SUFFIX = '.partial';

/** A rename is on disk only once its folder is. Windows cannot open a folder, and needs no such step. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Whatever happens, `file` is either as it was or complete, on disk and readable by its owner only. */
export async function writeAtomically(
  file: string,
  write: (draft: Writable) => Promise<void>,
): Promise<void> {
  makePrivateFolder(dirname(file));
  const path = `${file}.${randomUUID().slice(0, 8)}${DRAFT_SUFFIX}`;
  try {
    await write(createWriteStream(path, { flags: 'wx', mode: 0o600, flush: true }));
    await rename(path, file);
  } finally {
    await rm(path, { force: true });
  }
  await syncFolder(dirname(file));
}

/** An instant as part of a file's name, which sorts by time. */
export const stampOf = (now: number) => new Date(now).toISOString().replaceAll(':', '-');

export const backupFolder = ({ BACKUP_DIR, DATA_DIR }: Settings) => BACKUP_DIR ?? join(DATA_DIR, 'backups');
