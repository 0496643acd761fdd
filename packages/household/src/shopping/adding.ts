import { createRow, deleteRow, updateRow, type Edit } from '../edits';
import { LIMITS } from '../limits';
import { addToAmount, ONE, sameUnit, stepAmount, type Amount } from './amounts';
import { justBoughtLine, recentPurchase, type RecentPurchase } from './hints';
import { itemKey } from './itemKey';
import { joinNotes, waitingLine, type Line } from './lines';
import { recordUse, retractPurchase, type Shopper } from './products';
import type { Wanted } from './readEntry';

/** What an action would do. Unless it is `ready`, the member is asked before its edits are committed. */
export type Plan = { kind: 'ready'; edits: Edit[] } | Question;

export type Question =
  /** `amount` is the new total, or, when `summed` is false, one in another unit that will stand beside it. */
  | { kind: 'duplicate'; line: Line; amount: Amount; summed: boolean; edits: Edit[] }
  | { kind: 'justBought'; name: string; purchase: RecentPurchase; edits: Edit[] };

export const UNBOUGHT = { bought: false, boughtBy: null, boughtAt: null } as const;

export function newItem(shopper: Shopper, listId: string, { name, amount, note }: Wanted): Edit {
  return createRow('listItems', shopper.newId(), { listId, name, ...(amount ?? ONE), note });
}

function addNote(shopper: Shopper, line: Line, note: string | null): Edit[] {
  if (joinNotes([line.note, note]) === line.note) return [];
  const { id, listId, name, quantity, unit } = line.first;
  const joined = joinNotes([line.first.note, note]) ?? '';
  if (joined.length <= LIMITS.note) return [updateRow('listItems', id, { note: joined })];
  // No room: a twin with the same amount carries the note, and the line shows both.
  return [newItem(shopper, listId, { name, amount: { quantity, unit }, note })];
}

export const setAmount = (line: Line, from: Amount, to: Amount) =>
  line.items.filter((item) => sameUnit(item, from)).map(({ id }) => updateRow('listItems', id, to));

/** Adds amounts and a note to a line that is already waiting. With no amounts, it adds one more. */
export function mergeInto(
  shopper: Shopper,
  line: Line,
  more: readonly Amount[],
  note: string | null,
): Question {
  const [held = ONE] = line.amounts;
  const steps = more.map((amount) => {
    const same = line.amounts.find((other) => sameUnit(other, amount));
    return { same, amount: same ? addToAmount(same, amount.quantity) : amount };
  });
  const [lead = { same: held, amount: stepAmount(held, 1) }, ...rest] = steps;
  const edits = [lead, ...rest].flatMap(({ same, amount }) =>
    same
      ? setAmount(line, same, amount)
      : [newItem(shopper, line.first.listId, { name: line.name, amount, note: null })],
  );
  edits.push(...addNote(shopper, line, note));
  return { kind: 'duplicate', line, amount: lead.amount, summed: lead.same !== undefined, edits };
}

function putBack(shopper: Shopper, line: Line, { amount, note }: Wanted): Question {
  const [, ...twins] = line.items;
  const edits = amount
    ? [
        updateRow('listItems', line.first.id, { ...UNBOUGHT, ...amount }),
        ...twins.map(({ id, note }) =>
          note ? updateRow('listItems', id, { ...UNBOUGHT, ...amount }) : deleteRow('listItems', id),
        ),
      ]
    : line.items.map(({ id }) => updateRow('listItems', id, UNBOUGHT));
  edits.push(...addNote(shopper, line, note), ...retractPurchase(shopper, line.first, { wasASlip: false }));
  const purchase = { by: line.first.boughtBy, at: line.first.boughtAt };
  return { kind: 'justBought', name: line.name, purchase, edits };
}

export function planAdd(shopper: Shopper, listId: string, wanted: Wanted): Plan {
  const { name, amount, note } = wanted;
  const key = itemKey(name);
  const waiting = waitingLine(shopper.rows, listId, key);
  if (waiting) return mergeInto(shopper, waiting, amount ? [amount] : [], note);
  const bought = justBoughtLine(shopper.rows, listId, key, shopper.now);
  if (bought) return putBack(shopper, bought, wanted);
  const edits = [newItem(shopper, listId, wanted), ...recordUse(shopper, name, amount)];
  // Cleared since, or bought from another list.
  const purchase = recentPurchase(shopper.rows, key, shopper.now);
  if (!purchase) return { kind: 'ready', edits };
  edits.push(...retractPurchase(shopper, { name, boughtAt: purchase.at }, { wasASlip: false }));
  return { kind: 'justBought', name, purchase, edits };
}
