import { AISLES, type Aisle } from '../rows/shopping';
import type { ShoppingList } from '../rows/tables';
import { GOODS } from './goods';
import type { ShoppingRows } from './indexes';
import { searchKey } from './itemKey';
import type { Line } from './lines';
import { findProduct } from './products';

const LONGEST_PHRASE = 4;

/** Crude, but a word and its plural come out alike in both languages, which is all that a look-up needs. */
const stem = (word: string) =>
  word
    .replace(/ies$/, 'y')
    .replace(/ces$/, 'z')
    .replace(/(.{2})(?:es|s)$/, '$1')
    .replace(/ce$/, 'z')
    .replace(/ie$/, 'y')
    .replace(/(.{2})e$/, '$1');

const wordsOf = (name: string) => (searchKey(name).match(/[a-z]+/g) ?? []).map(stem);

type Dictionary = Map<string, Aisle>;
let dictionaries: { en: Dictionary; es: Dictionary } | undefined;

function dictionary(goods: Partial<Record<Aisle, string>>): Dictionary {
  const entries = AISLES.flatMap((aisle) =>
    (goods[aisle]?.split(',') ?? []).map((good) => [wordsOf(good).join(' '), aisle] as const),
  );
  return new Map(entries);
}

interface Match {
  aisle: Aisle;
  /** Higher for a longer phrase nearer the head noun. */
  fit: number;
}

/** The longest phrase that the dictionary has at the head noun's end of the name. */
function findPhrase(goods: Dictionary, words: readonly string[], head: 'first' | 'last'): Match | undefined {
  for (let skipped = 0; skipped < words.length; skipped++) {
    for (let length = Math.min(LONGEST_PHRASE, words.length - skipped); length > 0; length--) {
      const start = head === 'first' ? skipped : words.length - skipped - length;
      const aisle = goods.get(words.slice(start, start + length).join(' '));
      if (aisle) return { aisle, fit: length - skipped };
    }
  }
  return undefined;
}

/** English names end in what the thing is ("apple juice"), and Spanish ones start with it ("zumo de manzana"). */
export function guessAisle(name: string): Aisle {
  const key = searchKey(name);
  if (/\b(?:frozen|congelad[oa]s?)\b/.test(key)) return 'frozen';
  if (/\b(?:canned|tinned|dried|en lata|en conserva)\b/.test(key)) return 'pantry';
  if (/\b(?:(?:for|para) (?:the )?(?:cats?|dogs?|gatos?|perros?)|^(?:cat|dog) )/.test(key)) return 'pets';
  dictionaries ??= { en: dictionary(GOODS.en), es: dictionary(GOODS.es) };
  const english = findPhrase(dictionaries.en, wordsOf(key.split(/ (?:with|for|in) |[(,]/)[0] ?? ''), 'last');
  const spanish = findPhrase(dictionaries.es, wordsOf(key), 'first');
  if (english && spanish) return spanish.fit > english.fit ? spanish.aisle : english.aisle;
  return (english ?? spanish)?.aisle ?? 'other';
}

const guesses = new Map<string, Aisle>();

/** Where the family has put it, or else the guess. */
export function aisleOf(rows: ShoppingRows, key: string): Aisle {
  let aisle = findProduct(rows, key)?.aisle ?? guesses.get(key);
  if (!aisle) guesses.set(key, (aisle = guessAisle(key)));
  return aisle;
}

/** Every aisle once: the list's own order, then any that it does not name. */
export const aisleOrderOf = (list: Pick<ShoppingList, 'aisleOrder'>): Aisle[] => [
  ...new Set([...(list.aisleOrder ?? []), ...AISLES]),
];

export interface Section {
  /** Null when the list is not grouped. */
  aisle: Aisle | null;
  lines: readonly Line[];
}

export function sectionsOf(rows: ShoppingRows, list: ShoppingList, lines: readonly Line[]): Section[] {
  if (!list.groupByAisle) return lines.length > 0 ? [{ aisle: null, lines }] : [];
  const byAisle = new Map(aisleOrderOf(list).map((aisle) => [aisle, [] as Line[]]));
  for (const line of lines) byAisle.get(aisleOf(rows, line.key))?.push(line);
  return [...byAisle].flatMap(([aisle, lines]) => (lines.length > 0 ? [{ aisle, lines }] : []));
}
