import { expect, it } from 'vitest';

import { linesToBuy } from './lines';
import { readListText, writeListText } from './listText';
import { pasteEdits, previewPaste } from './pasting';
import { knownNames } from './products';
import { MARKET, PHARMACY, testShop } from './testing';
import { markBought } from './ticking';

const preview = (shop, text, listId = MARKET) =>
  previewPaste(shop.as(), listId, readListText(text, knownNames(shop.rows)));

it('marks what is on the list, just bought, repeated or unreadable', () => {
  const shop = testShop();
  shop.add('Milk');
  shop.add('Tea');
  shop.commit(markBought(shop.as(), shop.line('Tea')));
  const lines = preview(shop, 'Today:\nMILK\ntea\nEggs\neggs\n1,000 g flour');
  expect(lines.map((line) => line.question?.kind ?? line.status)).toEqual([
    'heading',
    'duplicate',
    'justBought',
    'new',
    'repeated',
    'unreadable',
  ]);
});

it('copies a list to another through its text, in order', () => {
  const shop = testShop();
  for (const entry of ['Tea — green', '1 kg Rice', '2 bags rice', '6 Eggs', '1 × 3 Musketeers'])
    shop.add(entry);
  const text = writeListText(linesToBuy(shop.rows, MARKET), knownNames(shop.rows));
  const edits = pasteEdits(preview(shop, text, PHARMACY));
  shop.commit(edits);
  expect(shop.toBuy(PHARMACY)).toEqual(['1 Tea (green)', '1 kg + 2 bags Rice', '6 Eggs', '1 3 Musketeers']);
});
