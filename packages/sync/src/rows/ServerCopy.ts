import { TABLE_NAMES, type PullAnswer } from '@family-organizer/household';

import { covers, joinSpans, reachOf, type Span } from './spans';
import { fieldsOf, isLive, tableMaps, type RowRef, type ServerRow, type ServerRows } from './tableMaps';

const TOMBSTONE_MS = 90 * 24 * 60 * 60 * 1000;

/** Rows from the server, with the history that they account for. Merging them is safe in any order, or twice. */
export interface Delivery {
  rows: ServerRows;
  spans: readonly Span[];
  /** The cursor at which a pull had nothing more to fetch. */
  completeAt?: string;
  /** Memberships known to have ended that the rows no longer show, because a restore forgot them. */
  ended?: readonly string[];
}

export const deliveryOf = (page: PullAnswer, since: string): Delivery => ({
  rows: page.changes as unknown as ServerRows,
  spans: [[since, page.cursor]],
  completeAt: page.hasMore ? undefined : page.cursor,
});

/**
 * The server's rows of one epoch, as far as this device has them. The cursor is not stored but follows from the
 * spans that are held, so it cannot run ahead of the rows, and whatever goes missing is fetched again.
 */
export class ServerCopy {
  readonly tables = tableMaps<ServerRow>();
  private readonly ended = new Set<string>();
  private spans: Span[] = [];
  private completeAt: string | undefined;

  /** The epoch is null until the server has been heard from. */
  constructor(public epoch: string | null) {}

  get cursor(): string {
    return reachOf(this.spans);
  }

  get complete(): boolean {
    return this.completeAt !== undefined && this.completeAt <= this.cursor;
  }

  get size(): number {
    return TABLE_NAMES.reduce((sum, table) => sum + this.tables[table].size, 0);
  }

  get({ table, rowId }: RowRef): ServerRow | undefined {
    return this.tables[table].get(rowId);
  }

  /** Whether a delivery accounts for history that is not held yet. */
  lacks({ spans, completeAt }: Delivery): boolean {
    return (completeAt !== undefined && !this.complete) || spans.some((span) => !covers(this.spans, span));
  }

  /** Adds the rows that changed to `changed`, if given. */
  merge({ rows, spans, completeAt, ended = [] }: Delivery, changed?: RowRef[]) {
    for (const table of TABLE_NAMES) {
      const held = this.tables[table];
      for (const row of rows[table] ?? []) {
        const known = held.get(row.id);
        if (known && known.syncedAt >= row.syncedAt) continue;
        held.set(row.id, row);
        changed?.push({ table, rowId: row.id });
      }
    }
    if (spans.length > 0) this.spans = joinSpans([...this.spans, ...spans]);
    if (completeAt !== undefined && !(this.completeAt !== undefined && this.completeAt < completeAt)) {
      this.completeAt = completeAt;
    }
    for (const id of ended) this.ended.add(id);
  }

  endedMemberships(): string[] {
    const shown = [...this.tables.memberships.values()].filter((row) => fieldsOf(row).removedAt);
    return [...new Set([...this.ended, ...shown.map((row) => row.id)])];
  }

  refs(): RowRef[] {
    return TABLE_NAMES.flatMap((table) => [...this.tables[table].keys()].map((rowId) => ({ table, rowId })));
  }

  /** Everything held, as one delivery. */
  whole(): Delivery {
    const rows = Object.fromEntries(TABLE_NAMES.map((table) => [table, [...this.tables[table].values()]]));
    return { rows, spans: this.spans, completeAt: this.completeAt, ended: [...this.ended] };
  }

  /** Age is measured on the server's clock, so a device with a wrong date forgets nothing early. */
  forgetOldTombstones(isNeeded: (ref: RowRef) => boolean) {
    if (!this.cursor) return;
    const limit = new Date(Date.parse(this.cursor) - TOMBSTONE_MS).toISOString();
    for (const table of TABLE_NAMES) {
      this.tables[table].forEach((row, rowId, rows) => {
        if (!isLive(row) && row.syncedAt < limit && !isNeeded({ table, rowId })) rows.delete(rowId);
      });
    }
  }
}
