import { dayOf, LIMITS } from '@family-organizer/household';
import {
  isOne,
  otherListsWaiting,
  recentPurchase,
  type Amount,
  type EntryProblem,
} from '@family-organizer/household/shopping';
import type { ShownRows } from '@family-organizer/sync';
import { t } from 'i18next';

import { deviceLocale, momentInWords } from '@/i18n/formats';
import { shortNameOf } from '@/i18n/names';

// No grouping, because "1,000" would not be read back if it were typed.
const numbers = new Intl.NumberFormat(deviceLocale, { useGrouping: false, maximumFractionDigits: 6 });

export const decimalSign = numbers.format(0.5).includes(',') ? ',' : '.';

/** "6" or "1.5 l". */
export const amountInWords = ({ quantity, unit }: Amount) =>
  unit === null ? numbers.format(quantity) : `${numbers.format(quantity)} ${unit}`;

export const amountsInWords = (amounts: readonly Amount[]) => amounts.map(amountInWords).join(' + ');

/** What stands beside a name: "× 6", "1.5 l", or nothing for a single one. */
export function amountLabel(amounts: readonly Amount[]): string | undefined {
  if (amounts.every(isOne)) return undefined;
  return (amounts[0]?.unit === null ? '× ' : '') + amountsInWords(amounts);
}

export const joinParts = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

/** "Bought by Ben · 10:42" */
export const purchaseInWords = (rows: ShownRows, by: string | null, at: string | null, today: string) =>
  joinParts(t('lists.item.boughtBy', { name: shortNameOf(rows, by) }), at && momentInWords(at, today));

/** The warning that someone else has bought this in the last day. */
export function purchaseWarning(
  rows: ShownRows,
  key: string,
  { userId, now }: { userId: string; now: string },
) {
  const purchase = recentPurchase(rows, key, now);
  if (!purchase || purchase.by === userId) return undefined;
  const warning = t('lists.item.justBought', { name: shortNameOf(rows, purchase.by) });
  return joinParts(warning, purchase.at && momentInWords(purchase.at, dayOf(now)));
}

export function otherListsHint(rows: ShownRows, listId: string, key: string) {
  const lists = otherListsWaiting(rows, listId, key);
  return lists.length > 0 ? t('lists.item.alsoOn', { lists: lists.join(', ') }) : undefined;
}

export function problemInWords(problem: EntryProblem): string {
  const limit = { tooLarge: LIMITS.quantity, nameTooLong: LIMITS.name, noteTooLong: LIMITS.note }[
    problem as string
  ];
  return t(`lists.problems.${problem}`, { limit });
}
