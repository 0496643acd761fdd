import { changedFields, createRow, deleteRow, updateRow, type Actor, type Edit } from '../edits';
import { deriveId } from '../ids';
import type { Aisle } from '../rows/shopping';
import type { Fields, ListItem, Product } from '../rows/tables';
import { ONE, type Amount } from './amounts';
import { ITEMS_BY_KEY, PRODUCTS_BY_KEY, type ShoppingRows } from './indexes';
import { itemKey } from './itemKey';
import type { Line } from './lines';

/** The rows that a rule reads, and who acts on them. */
export interface Shopper extends Actor {
  rows: ShoppingRows;
}

const MOST_PURCHASES = 1_000_000;
const UNKNOWN = { ...ONE, aisle: null, timesBought: 0, lastBoughtAt: null, lastBoughtBy: null };

const productId = (familyId: string, key: string) => deriveId(familyId, 'product', key);

export const findProduct = (rows: ShoppingRows, key: string): Product | undefined =>
  rows.select(PRODUCTS_BY_KEY, key)[0];

export const isForgotten = (rows: ShoppingRows, familyId: string, key: string) =>
  Boolean(rows.get('products', productId(familyId, key))?.deletedAt);

export const knownNames = (rows: ShoppingRows) => (name: string) => {
  const key = itemKey(name);
  return findProduct(rows, key) !== undefined || rows.select(ITEMS_BY_KEY, key).length > 0;
};

function writeProduct(
  { rows, familyId }: Shopper,
  name: string,
  fields: Partial<Fields<'products'>>,
): Edit[] {
  const key = itemKey(name);
  const product = findProduct(rows, key);
  if (product) {
    const changed = changedFields<Fields<'products'>>(product, fields);
    return Object.keys(changed).length > 0 ? [updateRow('products', product.id, changed)] : [];
  }
  const id = productId(familyId, key);
  // A forgotten product starts afresh. A new one names few fields, as another device may know more of it.
  return [createRow('products', id, { ...(rows.get('products', id) && UNKNOWN), name, ...fields })];
}

const quietly = (edits: Edit[]) => edits.map((edit) => ({ ...edit, quiet: true }));

/** A count changes from week to week, so only an amount with a unit is worth recalling. */
const usualAmount = ({ quantity, unit }: Amount) => (unit === null ? ONE : { quantity, unit });

export function recordUse(shopper: Shopper, name: string, amount: Amount | null): Edit[] {
  const edits = quietly(writeProduct(shopper, name, amount ? usualAmount(amount) : {}));
  const isNew = !findProduct(shopper.rows, itemKey(name));
  return isNew ? edits.map((edit) => ({ ...edit, ifAbsent: true })) : edits;
}

type Purchase = Pick<ListItem, 'name' | 'quantity' | 'unit' | 'boughtAt' | 'boughtBy'>;

export function recordPurchase(shopper: Shopper, purchase: Purchase, times = 1): Edit[] {
  const before = findProduct(shopper.rows, itemKey(purchase.name))?.timesBought ?? 0;
  return quietly(
    writeProduct(shopper, purchase.name, {
      ...(purchase.unit !== null && usualAmount(purchase)),
      timesBought: Math.min(before + times, MOST_PURCHASES),
      lastBoughtAt: purchase.boughtAt,
      lastBoughtBy: purchase.boughtBy,
    }),
  );
}

/** Stops the warning about a purchase. One that was a slip of the finger is not counted either. */
export function retractPurchase(
  shopper: Shopper,
  item: Pick<ListItem, 'name' | 'boughtAt'>,
  { wasASlip }: { wasASlip: boolean },
): Edit[] {
  const product = findProduct(shopper.rows, itemKey(item.name));
  if (!product || product.lastBoughtAt !== item.boughtAt) return [];
  const timesBought = Math.max(product.timesBought - Number(wasASlip), 0);
  return quietly(writeProduct(shopper, item.name, { timesBought, lastBoughtAt: null, lastBoughtBy: null }));
}

/** A name that is corrected before anyone has bought it was a slip of the thumb, and is not worth suggesting. */
export function dropMisspelling({ rows }: Shopper, line: Line): Edit[] {
  const product = findProduct(rows, line.key);
  const usedElsewhere = rows.select(ITEMS_BY_KEY, line.key).length > line.items.length;
  if (!product || product.timesBought > 0 || product.aisle !== null || usedElsewhere) return [];
  return quietly([deleteRow('products', product.id)]);
}

export const correctAisle = (shopper: Shopper, name: string, aisle: Aisle) =>
  writeProduct(shopper, name, { aisle });

export function forgetProduct({ rows, familyId }: Shopper, name: string): Edit[] {
  const key = itemKey(name);
  const products = rows.select(PRODUCTS_BY_KEY, key);
  if (products.length > 0) return products.map(({ id }) => deleteRow('products', id));
  // The name is known only from a bought item, so it takes a tombstone to keep it out of the suggestions.
  const id = productId(familyId, key);
  return [createRow('products', id, { name }), deleteRow('products', id)];
}
