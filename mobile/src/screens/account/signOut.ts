import type { Client, Replica } from '@family-organizer/sync';
import { t } from 'i18next';

import { ask, confirm } from '@/components/sheets/ask';

import { openExportSheet } from './ExportSheet';

async function mayDropOnlyCopy(): Promise<boolean> {
  const answer = await ask({
    title: t('account.onlyCopy.title'),
    message: t('account.onlyCopy.message'),
    choices: [
      { answer: 'export', label: t('account.export.first') },
      { answer: 'drop', label: t('account.onlyCopy.drop'), kind: 'danger' },
    ],
  });
  if (answer === 'export') openExportSheet();
  return answer === 'drop';
}

/** After a sync: whether the device's copy may go. It asks if the server lacks any of it. */
export async function mayDropCopy(replica: Replica): Promise<boolean> {
  const { connection, pending } = replica.status.getState();
  if (connection === 'unknownMembership') return mayDropOnlyCopy();
  const count = pending.length;
  if (count === 0) return true;
  return confirm({
    title: t('account.unsent.title', { count }),
    message: t('account.unsent.message', { count }),
    label: t('account.unsent.drop'),
  });
}

/** Sends what is waiting, or asks, and then clears the device. Resolves to whether it did. */
export async function signOut(client: Client): Promise<boolean> {
  const state = client.state.getState();
  if (state.phase === 'inFamily') {
    await state.replica.syncNow();
    if (!(await mayDropCopy(state.replica))) return false;
  }
  await client.account.signOut();
  return true;
}
