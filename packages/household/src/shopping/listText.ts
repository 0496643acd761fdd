import { sameValue } from '../edits';
import { LIMITS } from '../limits';
import { tidyName } from '../names';
import { isOne, ONE, type Amount } from './amounts';
import type { Line } from './lines';
import { readQuantity, writeQuantity } from './numbers';
import { checkWanted, readEntry, type IsKnownName, type Unreadable, type Wanted } from './readEntry';

const LINE_END = /[\n\r\v\f\u0085\u2028\u2029]/;
const BULLET =
  /^(?:[•◦▪▫‣⁃●○■□·・☐☑☒✓✔✅⬜]\ufe0f?|[*+>–—-](?!\d)|\[[ xX✓]?\]|\( \)|\(?\d{1,3}\)|\d{1,3}\.(?!\d)) ?/;
const HEADING = /^(?:#{1,6} .*|[^•*+–—-].*:|[-=_*—]{3,})$/;
const NOTE_MARK = ' — ';
const BREAK_MARK = ' ↵ ';
const QUOTED = String.raw`"(?:[^"\\]|\\.)*"`;
/** The spelling of last resort, for an item that no natural one gives back: `2 "unit" × "name" — "note"`. */
const EXACT = new RegExp(`^([\\d.]+) (?:(${QUOTED}) )?× (${QUOTED})(?:${NOTE_MARK}(${QUOTED}))?$`);

/** The lines of a text that have something on them. */
export const filledLines = (text: string) => text.split(LINE_END).filter((line) => tidyName(line) !== '');

function withoutBullets(line: string, position?: number): string {
  // "2 - Milk" is numbering only on a list's second line, and the dash of "-6 eggs" is a bullet only in a list.
  let rest =
    position === undefined ? line : line.replace(new RegExp(`^(?:${position} [-–] |[*–-](?=\\d))`), '');
  for (let depth = 0; depth < 3; depth++) rest = rest.replace(BULLET, '');
  return rest;
}

function readExact(line: string): Wanted | undefined {
  const [, number = '', unit = 'null', name = '', note = 'null'] = EXACT.exec(line.replace(/^- /, '')) ?? [];
  const quantity = readQuantity(number);
  if (typeof quantity === 'string') return undefined;
  try {
    return { name: JSON.parse(name), amount: { quantity, unit: JSON.parse(unit) }, note: JSON.parse(note) };
  } catch {
    return undefined;
  }
}

/** Reads one typed or pasted line: a bullet, an amount, a name, and a note after a long dash. */
export function readLine(typed: string, isKnownName: IsKnownName, position?: number): Wanted | Unreadable {
  if (typed.length > LIMITS.note * 8) return { problem: 'nameTooLong' };
  const exact = readExact(typed.trim());
  if (exact) return checkWanted(exact);
  // Two spreadsheet cells, a name and a count.
  const whole = tidyName(typed.trim().replace(/([^\d\t])\t([\d.,]+)$/, '$1 ×$2'));
  if (isKnownName(whole)) return checkWanted({ name: whole, amount: null, note: null });
  const [entry = '', ...rest] = withoutBullets(whole, position).split(NOTE_MARK);
  const read = readEntry(entry, isKnownName);
  if ('problem' in read) return read;
  return checkWanted({ ...read, note: rest.join(NOTE_MARK).replaceAll(BREAK_MARK, '\n') || null });
}

export interface TextLine {
  text: string;
  reading: Wanted | Unreadable | 'heading';
}

/** Reads a pasted list, or gives null for one with more lines than the limit. */
export function readListText(text: string, isKnownName: IsKnownName): TextLine[] | null {
  const lines = filledLines(text);
  if (lines.length > LIMITS.pastedLines) return null;
  let position = 0;
  return lines.flatMap((line): TextLine[] => {
    const shown = tidyName(line);
    if (HEADING.test(shown)) {
      position = 0;
      return [{ text: shown, reading: 'heading' }];
    }
    const reading = readLine(line, isKnownName, ++position);
    return 'problem' in reading && reading.problem === 'noName' ? [] : [{ text: shown, reading }];
  });
}

function writeLine(name: string, amount: Amount, note: string | null, isKnownName: IsKnownName): string {
  const { quantity, unit } = amount;
  const number = writeQuantity(quantity);
  const noted = note ? NOTE_MARK + note.replaceAll('\n', BREAK_MARK) : '';
  const starts = unit ? [`${number} ${unit} `, `${number} ${unit} × `] : [`${number} × `];
  const natural = (isOne(amount) ? ['', ...starts] : starts).map((start) => `- ${start}${name}${noted}`);
  // The text may be pasted by another family, to whom the name is new.
  const readsBack = (line: string) =>
    [isKnownName, () => false].every((knows) => {
      const read = readLine(line, knows);
      if ('problem' in read) return false;
      return sameValue([read.name, read.amount ?? ONE, read.note], [name, { quantity, unit }, note]);
    });
  const quote = (value: string) =>
    JSON.stringify(value).replace(/[\u0085\u2028\u2029]/g, (end) => {
      return `\\u${end.charCodeAt(0).toString(16).padStart(4, '0')}`;
    });
  return (
    natural.find(readsBack) ??
    `- ${number} ${unit ? `${quote(unit)} ` : ''}× ${quote(name)}${note ? NOTE_MARK + quote(note) : ''}`
  );
}

/** A list as text that a person can read in a chat and that `readListText` gives back unchanged. */
export function writeListText(
  lines: readonly Pick<Line, 'name' | 'amounts' | 'note'>[],
  isKnownName: IsKnownName,
): string {
  return lines
    .flatMap(({ name, amounts, note }) =>
      amounts.map((amount, index) => writeLine(name, amount, index === 0 ? note : null, isKnownName)),
    )
    .join('\n');
}
