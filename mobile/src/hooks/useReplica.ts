import type { Replica, SyncStatus } from '@family-organizer/sync';
import { useStore } from 'zustand';

import { useClientState } from './useClient';

/** This member's copy of the family. Only for screens that are shown inside one. */
export function useReplica(): Replica {
  const state = useClientState();
  if (state.phase !== 'inFamily') throw new Error('This screen needs a family.');
  return state.replica;
}

export const useSyncStatus = <Part>(select: (status: SyncStatus) => Part) =>
  useStore(useReplica().status, select);
