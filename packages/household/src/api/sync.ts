import type { PushedRow, PushedTable, Rows, TableName } from '../rows/tables';

/** One entry of `POST /sync/push`. */
export interface Change {
  id?: string;
  table: PushedTable;
  rowId: string;
  op: 'upsert' | 'delete';
  payload?: Record<string, unknown> | null;
  updatedAt: string;
  ifAbsent?: boolean;
  /** Leaves a known row, live or deleted, as it is unless these fields have these values. */
  onlyIf?: Record<string, string | number | boolean | null>;
}

export type ChangeResult =
  | { status: 'applied' | 'superseded'; /** Absent after a bare delete of an unknown row. */ row?: PushedRow }
  | { status: 'rejected'; /** A code, then a colon and details in English. */ reason: string };

export type RejectionCode = 'invalid' | 'unknown_table' | 'other_family' | 'missing_parent' | 'family_full';

export interface PushAnswer {
  results: ChangeResult[];
  /** The family's cursor before and after this push. */
  since?: string;
  cursor?: string;
  /** The results hold every row that was written, so a device at `since` may move on to `cursor`. */
  complete?: boolean;
  serverTime: string;
}

export type RowsByTable = { [Table in TableName]: Rows[Table][] };

export interface PullAnswer {
  changes: RowsByTable;
  cursor: string;
  hasMore: boolean;
  removed: boolean;
  membershipId: string | null;
  familyId: string | null;
  epoch: string;
  serverTime: string;
}

/** What `family:changed` carries. A device whose cursor is `since` may take `changes` in place of a pull. */
export interface FamilyNudge {
  epoch: string;
  familyId: string;
  since: string;
  cursor: string;
  changes?: Partial<RowsByTable>;
}
