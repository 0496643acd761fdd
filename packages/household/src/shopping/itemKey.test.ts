import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizeName } from '../names';
import { itemKey, searchKey } from './itemKey';

describe('itemKey', () => {
  it.each([
    ['Milk', ' milk '],
    ['oat milk', 'OAT\u00a0\u3000MILK'],
    ['oat milk', 'oat\u2009milk\u200b'],
    ['oat milk', 'oat\u2800milk\u200e'],
    ['Weißbier', 'WEISSBIER'],
    ['Weißbier', 'WEIẞBIER'],
    ['γάλα', 'ΓΑΛΑ'],
    ['καφές', 'ΚΑΦΕΣ'],
    ['καφές φίλτρου', 'καφεσ φιλτρου'],
    ['ıspanak', 'ISPANAK'],
    ['incir', 'İNCİR'],
    ['Молоко', 'МОЛОКО'],
    ['milk', 'ＭＩＬＫ'],
    ['バナナ', 'ﾊﾞﾅﾅ'],
    ['café', 'CAFE\u0301'],
    ["baker's yeast", 'Baker’s yeast'],
  ])('takes "%s" and "%s" for the same item', (one, other) => {
    expect(itemKey(other)).toBe(itemKey(one));
  });

  it.each([
    ['pâte', 'pâté'],
    ['piña', 'pina'],
    ['papa', 'papá'],
    ['чай', 'чаи'],
    ['パン', 'ハン'],
    ['milk', 'oat milk'],
  ])('keeps "%s" apart from "%s"', (one, other) => {
    expect(itemKey(other)).not.toBe(itemKey(one));
  });

  it('never separates names that the stored form joins', () => {
    const name = fc.string({ unit: fc.constantFrom(...'aIıİißẞΣςάé \u00a0ﬁＡ\u0301') });
    fc.assert(
      fc.property(name, (text) => itemKey(text) === itemKey(normalizeName(text))),
      { seed: 1, numRuns: 2_000 },
    );
  });
});

it('searchKey ignores accents and strokes', () => {
  expect(['Jamón', 'Smørrebrød', 'Masło'].map(searchKey)).toEqual(['jamon', 'smorrebrod', 'maslo']);
});
