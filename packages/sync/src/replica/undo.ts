import { deleteRow, type Edit } from '@family-organizer/household';

import { addTo, fieldsOf } from '../rows/tableMaps';
import type { ShownRows } from '../types/rows';
import type { PlannedChange } from './Planner';

function undoRow(steps: PlannedChange[], shown: ShownRows): Edit[] {
  const [{ change: first, before }] = steps as [PlannedChange];
  const { table, rowId } = first;
  const changes = steps.map(({ change }) => change);
  const quiet = changes.every((change) => change.quiet) || undefined;
  const current = shown.get(table, rowId);
  if (!current) return [];

  if (!before || before.deletedAt) {
    // The row that an `ifAbsent` met on the server is someone else's, and not this action's to take away.
    const notOurs = first.ifAbsent && !before && current.createdAt !== first.payload.createdAt;
    return current.deletedAt || notOurs ? [] : [{ ...deleteRow(table, rowId), onlyIf: first.onlyIf, quiet }];
  }
  // Undoing an edit must not bring back a row that someone has deleted since.
  if (current.deletedAt && !changes.some((change) => change.op === 'delete')) return [];
  const fields = changes.flatMap((change) => Object.keys(change.payload));
  const payload = Object.fromEntries(fields.map((field) => [field, fieldsOf(before)[field]]));
  return [{ table, rowId, op: 'upsert', payload, quiet }];
}

/** The edits that put back what an action changed, and leave every other field as it now is. */
export function undoEdits(planned: readonly PlannedChange[], shown: ShownRows): Edit[] {
  const byRow = new Map<string, PlannedChange[]>();
  for (const step of planned) addTo(byRow, `${step.change.table}/${step.change.rowId}`, step);
  return [...byRow.values()].flatMap((steps) => undoRow(steps, shown));
}
