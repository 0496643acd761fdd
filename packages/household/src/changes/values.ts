import type { PushedRow } from '../rows/tables';

export type Values = Record<string, unknown>;

// The rules are generic over the tables, so they reach fields by name. These are the only casts for that.
export const valuesOf = (row: PushedRow) => row as unknown as Values;
export const asRow = (values: Values) => values as unknown as PushedRow;
