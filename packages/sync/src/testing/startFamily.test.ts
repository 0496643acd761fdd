import { createRow, updateRow } from '@family-organizer/household';
import { expect, it } from 'vitest';

import { startFamily } from './startFamily';

it('gives a family whose phones share a list, online and off', async () => {
  const { phones, settle, clock } = await startFamily({ children: ['Leo'] });
  const [ana, ben] = phones;
  const [listId, itemId] = [ana.replica.actor().newId(), ana.replica.actor().newId()];
  ana.replica.commit([
    createRow('shoppingLists', listId, { name: 'Market' }),
    createRow('listItems', itemId, { listId, name: 'Milk' }),
  ]);
  await clock.advance();
  expect(ben.replica.rows.all('users').map((user) => user.displayName)).toEqual(['Ana', 'Ben', 'Leo']);

  ben.network.offline = true;
  await ben.replica.commit([updateRow('listItems', itemId, { bought: true })]).saved;
  await ben.restart();
  await settle();
  expect(ben.replica.status.getState()).toMatchObject({ connection: 'offline', pending: [{}] });

  ben.network.offline = false;
  await settle();
  expect(ben.replica.status.getState()).toMatchObject({ connection: 'online', pending: [] });
  expect(ana.replica.rows.get('listItems', itemId)).toMatchObject({ bought: true, boughtBy: ben.user.id });
});
