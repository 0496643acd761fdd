import { LIMITS } from '../limits';
import { tidyName } from '../names';
import { listItemFields } from '../rows/shopping';
import type { Amount } from './amounts';
import { itemKey, searchKey } from './itemKey';
import { NUMBER, readQuantity, withPlainDigits, type QuantityProblem } from './numbers';
import { isCountingWord, unitNamedBy } from './units';

/** Something that a member wants on a list. `amount` is null when they did not say how much. */
export interface Wanted {
  name: string;
  amount: Amount | null;
  note: string | null;
}

export type EntryProblem = QuantityProblem | 'noName' | 'nameTooLong' | 'noteTooLong' | 'unreadableText';

export interface Unreadable {
  problem: EntryProblem;
}

export type IsKnownName = (name: string) => boolean;

type NameAndAmount = Omit<Wanted, 'note'>;

/** After a number, these describe the product: "7 Up", "9 volt battery", "1 can opener". */
const DESCRIBING =
  /^(?:[%°º+&/=]|[x×] ?\d|(?:up|in|en|to|a \d|or|o|percent|por ciento|spice|especias|island|grain|cheese pizza|quesos|ply|volts?|v|watts?|w|mm|cm|m|inch|ft|pack|cereales|minute|hour|day|year)(?:[ -]|$))/;

const TIMES = '(?:[x*] |× ?)';
const LEADING_TIMES = new RegExp(`^(?:(${NUMBER}) ?${TIMES}|[x×] ?(${NUMBER}) )(?=.)`, 'i');
/** How a shared list writes a unit that the reader does not know: "2 sprigs × Thyme". */
const LEADING_ANY_UNIT = new RegExp(`^(${NUMBER}) ([^×\\d][^×]*) × (?=\\D)`);
const LEADING_UNIT = new RegExp(`^(${NUMBER}) ?([^\\s\\d]+) (?:(?:of|de|[-–x×]) )?(?=.)`, 'i');
const LEADING_COUNT = new RegExp(`^(${NUMBER}) (?:[-–] )?(?=.)`);
const TRAILING_TIMES = new RegExp(
  `(?:(?: [x*]| ?×) ?(${NUMBER})| (${NUMBER}) ?[x×]| \\((\\d{1,2})\\))$`,
  'i',
);
const TRAILING_UNIT = new RegExp(`(?:[,:]| [-–x×])? \\(?(${NUMBER}) ?([^\\s\\d)]+)\\)?$`, 'i');

function reading(name: string, number: string, unitWord?: string): NameAndAmount | Unreadable | undefined {
  // "00 flour" and "5G router" start with a grade, not an amount.
  if (/^0\d*$/.test(number) || name.trim() === '') return undefined;
  if (/^[345]$/.test(number) && unitWord === 'G') return undefined;
  const quantity = readQuantity(number);
  let unit: string | null | undefined = null;
  if (unitWord !== undefined && !isCountingWord(unitWord)) {
    unit = unitNamedBy(unitWord, typeof quantity === 'number' ? quantity : 1);
  }
  if (unit === undefined || quantity === 'notANumber') return undefined;
  return typeof quantity === 'string'
    ? { problem: quantity }
    : { name: name.trim(), amount: { quantity, unit } };
}

function readLeading(text: string, plain: string): NameAndAmount | Unreadable | undefined {
  const after = (match: RegExpExecArray) => text.slice(match[0].length);

  let match = LEADING_TIMES.exec(plain);
  // "2 x 4 timber" is a size, while "2 x 500 g pasta" and "2 × 7up" are counts.
  if (match && !/^\d+ x \d+(?: |$)(?!(?:k?g|[cm]?l|oz|lbs?)\b)/i.test(plain)) {
    return reading(after(match), match[1] ?? match[2] ?? '');
  }
  match = LEADING_UNIT.exec(plain);
  if (match && !/^(?:openers?|brush)$/i.test(after(match))) {
    const withUnit = reading(after(match), match[1] ?? '', match[2]);
    if (withUnit) return withUnit;
  }
  match = LEADING_ANY_UNIT.exec(plain);
  if (match) {
    const [, number = '', unit = ''] = match;
    const counted = reading(after(match), number);
    if (!counted || 'problem' in counted) return counted;
    if (counted.amount && unit.length <= LIMITS.unit)
      return { ...counted, amount: { ...counted.amount, unit } };
  }
  match = LEADING_COUNT.exec(plain);
  if (!match || DESCRIBING.test(searchKey(after(match)))) return undefined;
  const onlyAMeasure = /^(?:[km]?g|[cdm]?l|oz|lbs?)$/i.test(after(match));
  return onlyAMeasure ? undefined : reading(after(match), match[1] ?? '');
}

function readTrailing(text: string, plain: string): NameAndAmount | Unreadable | undefined {
  const times = TRAILING_TIMES.exec(plain);
  if (times) {
    const isASize = /\d$/.test(plain.slice(0, times.index)) && /^ ?[x×] \d/i.test(times[0]);
    return isASize ? undefined : reading(text.slice(0, times.index), times[1] ?? times[2] ?? times[3] ?? '');
  }
  const match = TRAILING_UNIT.exec(plain);
  return match ? reading(text.slice(0, match.index), match[1] ?? '', match[2]) : undefined;
}

/** Checks a name and a note against the limits of a stored item. */
export function checkWanted(wanted: Wanted): Wanted | Unreadable {
  const { name, note } = wanted;
  if (itemKey(name) === '') return { problem: 'noName' };
  if (name.length > LIMITS.name) return { problem: 'nameTooLong' };
  if (note !== null && note.length > LIMITS.note) return { problem: 'noteTooLong' };
  const { shape } = listItemFields;
  const storable =
    shape.name.safeParse(name).success &&
    shape.note.safeParse(note).success &&
    shape.unit.safeParse(wanted.amount?.unit).success;
  return storable ? wanted : { problem: 'unreadableText' };
}

/** Splits "2 kg rice" or "milk x3" into name and amount. A name that the family already uses stays whole. */
export function readEntry(typed: string, isKnownName: IsKnownName): NameAndAmount | Unreadable {
  const text = tidyName(typed);
  if (text.length > LIMITS.name * 2) return { problem: 'nameTooLong' };
  const plain = withPlainDigits(text);
  const whole = { name: text, amount: null };
  if (!/[\d½¼¾⅓⅔]/.test(plain) || isKnownName(text)) return whole;
  return readLeading(text, plain) ?? readTrailing(text, plain) ?? whole;
}
