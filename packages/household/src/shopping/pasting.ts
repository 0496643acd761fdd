import type { Edit } from '../edits';
import { newItem, planAdd, type Question } from './adding';
import { itemKey } from './itemKey';
import type { TextLine } from './listText';
import type { Shopper } from './products';
import type { EntryProblem, Wanted } from './readEntry';
import { unitKey } from './units';

export type PastedLine = { text: string } & (
  | { status: 'heading' }
  | { status: 'unreadable'; problem: EntryProblem }
  /** The same thing in the same unit stands higher up in the paste. */
  | { status: 'repeated'; wanted: Wanted }
  | { status: 'new'; wanted: Wanted; edits: Edit[] }
  | { status: 'question'; wanted: Wanted; question: Question; edits: Edit[] }
);

/** What adding each line would do, for the member to look over. */
export function previewPaste(shopper: Shopper, listId: string, lines: readonly TextLine[]): PastedLine[] {
  const unitsSeen = new Map<string, Set<string>>();
  return lines.map(({ text, reading: wanted }): PastedLine => {
    if (wanted === 'heading') return { text, status: 'heading' };
    if ('problem' in wanted) return { text, status: 'unreadable', problem: wanted.problem };
    const key = itemKey(wanted.name);
    const unit = unitKey(wanted.amount?.unit ?? null);
    const units = unitsSeen.get(key);
    if (units?.has(unit)) return { text, status: 'repeated', wanted };
    unitsSeen.set(key, new Set(units).add(unit));
    const plan = planAdd(shopper, listId, wanted);
    if (plan.kind === 'duplicate' || (plan.kind === 'justBought' && !units)) {
      return { text, status: 'question', wanted, question: plan, edits: plan.edits };
    }
    return { text, status: 'new', wanted, edits: units ? [newItem(shopper, listId, wanted)] : plan.edits };
  });
}

/** One action for the chosen lines. */
export const pasteEdits = (chosen: readonly PastedLine[]) =>
  chosen.flatMap((line) => ('edits' in line ? line.edits : []));
