import { tidyName } from '@family-organizer/household';
import {
  checkWanted,
  knownNames,
  readLine,
  readQuantity,
  type ShoppingRows,
  type Unreadable,
  type Wanted,
} from '@family-organizer/household/shopping';
import type { Replica } from '@family-organizer/sync';
import { useEffect, useState } from 'react';

export interface Draft {
  text: string;
  quantity: string;
  note: string;
  /** The member has said that the number in the text is part of the name. */
  asTyped: boolean;
}

export const BLANK: Draft = { text: '', quantity: '', note: '', asTyped: false };

const draftsByReplica = new WeakMap<Replica, Map<string, Draft>>();

/** A half-typed item waits on its list while the member looks elsewhere, or someone deletes and restores it. */
export function useDraft(replica: Replica, listId: string) {
  const state = useState(() => draftsByReplica.get(replica)?.get(listId) ?? BLANK);
  const [draft] = state;
  useEffect(() => {
    draftsByReplica.set(replica, (draftsByReplica.get(replica) ?? new Map()).set(listId, draft));
  }, [replica, listId, draft]);
  return state;
}

/** What the field alone says. */
export const readText = (rows: ShoppingRows, { text, asTyped }: Draft): Wanted | Unreadable =>
  asTyped
    ? checkWanted({ name: tidyName(text), amount: null, note: null })
    : readLine(text, knownNames(rows));

/** Adds what the quantity and note fields say. A quantity typed there outranks one in the text. */
export function withDetails(wanted: Wanted | Unreadable, draft: Draft): Wanted | Unreadable {
  if ('problem' in wanted) return wanted;
  const quantity = draft.quantity.trim() === '' ? undefined : readQuantity(draft.quantity);
  if (typeof quantity === 'string') return { problem: quantity };
  return checkWanted({
    name: wanted.name,
    amount: quantity === undefined ? wanted.amount : { quantity, unit: wanted.amount?.unit ?? null },
    note: [wanted.note, draft.note.trim()].filter(Boolean).join('\n') || null,
  });
}
