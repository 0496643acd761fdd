import { BLANK_ENTRY, type EntryDraft } from '@family-organizer/household/shopping';
import type { Replica } from '@family-organizer/sync';
import { useEffect, useState } from 'react';

const draftsByReplica = new WeakMap<Replica, Map<string, EntryDraft>>();

/** A half-typed item waits on its list while the member looks elsewhere, or someone deletes and restores it. */
export function useDraft(replica: Replica, listId: string) {
  const state = useState(() => draftsByReplica.get(replica)?.get(listId) ?? BLANK_ENTRY);
  const [draft] = state;
  useEffect(() => {
    draftsByReplica.set(replica, (draftsByReplica.get(replica) ?? new Map()).set(listId, draft));
  }, [replica, listId, draft]);
  return state;
}
