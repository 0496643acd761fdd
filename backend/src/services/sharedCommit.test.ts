import { expect, test } from 'vitest';

import { ownWorld } from '../testing/world';
import { transactWithOthers } from './sharedCommit';

async function runTogether(addresses) {
  const { context } = await ownWorld('sqlite');
  const announced = [];
  const transactions = new Set();
  const insert = (address) =>
    transactWithOthers(context, async ({ db, afterCommit }) => {
      transactions.add(db);
      afterCommit.push(() => announced.push(address));
      await db.insertInto('attempts').values({ address, count: 1, resetsAt: 0 }).execute();
      if (address === 'bad') throw new Error('refused');
      return address;
    }).catch((error) => error.message);
  const answers = await Promise.all(addresses.map(insert));
  const stored = await context.db.selectFrom('attempts').select('address').execute();
  return { answers, announced, stored: stored.map(({ address }) => address), commits: transactions.size };
}

test('jobs that arrive together share one commit and get their own answers', async () => {
  const all = ['a', 'b', 'c'];
  expect(await runTogether(all)).toEqual({ answers: all, announced: all, stored: all, commits: 1 });
});

test('a job that fails leaves nothing behind, and the others take effect once', async () => {
  expect(await runTogether(['a', 'bad', 'c'])).toMatchObject({
    answers: ['a', 'refused', 'c'],
    announced: ['a', 'c'],
    stored: ['a', 'c'],
  });
});
