import type { Edit } from '@family-organizer/household';

import type { Context } from '../context';
import type { SyncLoop } from '../loop/SyncLoop';
import type { Committed, Replica, Setback } from '../types/replica';
import type { Ledger } from './Ledger';
import { Planner, type PlannedChange } from './Planner';
import { instantAt, type ServerTime } from './ServerTime';
import { undoEdits } from './undo';

export interface Member {
  userId: string;
  familyId: string;
  membershipId: string;
}

interface Parts {
  member: Member;
  ledger: Ledger;
  time: ServerTime;
  loop: SyncLoop;
  flush(): Promise<void>;
}

const editOf = ({ change: { table, rowId, op, payload, ifAbsent, onlyIf } }: Setback): Edit => ({
  table,
  rowId,
  op,
  payload,
  ifAbsent,
  onlyIf,
});

/** The face of a replica that screens use. */
export function createReplica(
  { clock, newId }: Context,
  { member, ledger, time, loop, flush }: Parts,
): Replica {
  const { userId, familyId } = member;
  const planner = new Planner(ledger, member, newId);

  function enqueue(planned: readonly PlannedChange[]): Promise<void> {
    if (planned.length === 0) return Promise.resolve();
    const saved = ledger.enqueue({
      id: newId(),
      order: ledger.queue.nextOrder(clock.now()),
      createdAt: instantAt(time.now()),
      changes: planned.map(({ change }) => change),
    });
    loop.pushSoon();
    return saved;
  }

  function commit(edits: readonly Edit[]): Committed {
    let planned = planner.plan(edits, time.now());
    return {
      saved: enqueue(planned),
      undo() {
        const edits = undoEdits(planned, ledger.shown);
        planned = [];
        commit(edits);
      },
    };
  }

  /** False if the change no longer makes a valid row, in which case its setback stays. */
  function requeue(setback: Setback): boolean {
    try {
      commit([editOf(setback)]);
      return true;
    } catch {
      return false;
    }
  }

  return {
    ...member,
    rows: ledger.shown,
    status: ledger.status,
    actor: () => ({ userId, familyId, now: instantAt(time.now()), newId }),
    commit,
    syncNow: () => loop.syncNow().then(flush),
    // The cursor is a moment at which the device was in step too, and it costs no write to remember.
    lastSyncedAt: () => [time.lastSyncedAt ?? '', ledger.copy.cursor].sort()[1] || null,
    reapply(changeIds) {
      const chosen = ledger.queue.setbacks.filter(({ change }) => changeIds.includes(change.id));
      ledger.dismiss(chosen.filter(requeue).map(({ change }) => change.id));
    },
    dismiss: (changeIds) => ledger.dismiss(changeIds),
  };
}
