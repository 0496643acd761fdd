import type { Context } from '../context';
import type { PendingChange } from '../types/replica';
import type { ShownRows } from '../types/rows';

const RECENT_MS = 2 * 60_000;

/** An item added to a list that someone else deletes is kept but out of sight, so its author is told. */
export class RecentAdditions {
  private readonly arrivedAt = new Map<string, number>();

  constructor(
    private readonly context: Context,
    private readonly rows: ShownRows,
    private readonly userId: string,
  ) {
    rows.subscribe(() => this.check());
  }

  noteSent(changes: readonly PendingChange[]) {
    for (const { table, creates, payload } of changes) {
      if (table === 'listItems' && creates)
        this.arrivedAt.set(String(payload.listId), this.context.clock.now());
    }
    this.check();
  }

  private check() {
    for (const [listId, arrivedAt] of this.arrivedAt) {
      const list = this.rows.get('shoppingLists', listId);
      const recent = this.context.clock.now() - arrivedAt <= RECENT_MS;
      if (recent && !list?.deletedAt) continue;
      this.arrivedAt.delete(listId);
      if (recent && list?.updatedBy !== this.userId)
        this.context.notify({ kind: 'addedToDeletedList', listId });
    }
  }
}
