import type { TableName } from '@family-organizer/household';
import type { RowIndex, ShownRows } from '@family-organizer/sync';
import { useCallback, useSyncExternalStore } from 'react';

import { useReplica } from './useReplica';

/** Renders again when the result changes. It runs after every edit, so keep it cheap and its result stable. */
export function useFromRows<Result>(read: (rows: ShownRows) => Result): Result {
  const { rows } = useReplica();
  const subscribe = useCallback((listener: () => void) => rows.subscribe(listener), [rows]);
  return useSyncExternalStore(subscribe, () => read(rows));
}

/** One group of an index, sorted. */
export const useRows = <Table extends TableName>(index: RowIndex<Table>, key?: string) =>
  useFromRows((rows) => rows.select(index, key));

/** One row, deleted or not. */
export const useRow = <Table extends TableName>(table: Table, id: string | null | undefined) =>
  useFromRows((rows) => (id ? rows.get(table, id) : undefined));
