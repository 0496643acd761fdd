import type { Family } from '../rows/people';
import { describeTable, PUSHED_TABLES, type PushedTable, type Rows, type TableName } from '../rows/tables';

/** The device's own rows, so an export needs no server and includes what has not been sent yet. */
export interface RowSource {
  /** The rows that are not deleted. */
  all<Table extends TableName>(table: Table): Rows[Table][];
}

export type Tables = { [Table in PushedTable | 'users' | 'memberships']: Rows[Table][] };

export interface Snapshot {
  /** Without the invitation code, so that a file that is passed on lets nobody in. */
  family: Omit<Family, 'inviteCode' | 'inviteCodeExpiresAt'>;
  tables: Tables;
}

const oldestFirst = <Row extends { id: string; createdAt: string }>(rows: Row[]) =>
  [...rows].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));

/** What the family sees. A row under a deleted parent is left out, and no reference points at nothing. */
export function takeSnapshot(source: RowSource, family: Family): Snapshot {
  const kept = new Map<PushedTable, Record<string, unknown>[]>();
  for (const table of PUSHED_TABLES) {
    let rows: Record<string, unknown>[] = oldestFirst(source.all(table)).map((row) => ({ ...row }));
    for (const { field, table: parent, onDelete } of describeTable(table).references ?? []) {
      const parents = new Set(kept.get(parent)?.map(({ id }) => id));
      rows =
        onDelete === 'clear'
          ? rows.map((row) => (parents.has(row[field]) ? row : { ...row, [field]: null }))
          : rows.filter((row) => parents.has(row[field]));
    }
    kept.set(table, rows);
  }

  const { id, name, currency, createdBy, createdAt } = family;
  const people = { users: oldestFirst(source.all('users')), memberships: source.all('memberships') };
  return {
    family: { id, name, currency, createdBy, createdAt },
    tables: { ...people, ...Object.fromEntries(kept) } as Tables,
  };
}
