import { updateRow } from '@family-organizer/household';
import { act, screen } from '@testing-library/react-native';

import { press, renderApp } from '@/testing/renderApp';

// Every row and every screen holds some text, so this is all that React renders again.
const mockDrawn = [];
jest.mock('@/components/Text', () => {
  const { Text } = jest.requireActual('@/components/Text');
  return {
    Text: (props) => {
      mockDrawn.push(props.children);
      return Text(props);
    },
  };
});

const ITEMS = ['Apples', 'Pears', 'Plums', 'Figs', 'Limes'];
const TASKS = ['Bins', 'Dishes', 'Laundry'];
const BILLS = ['Rent', 'Water', 'Power'];
const NAMES = [...ITEMS, ...TASKS, ...BILLS, 'Market', 'Housing'];

async function namesDrawnBy(action) {
  mockDrawn.length = 0;
  await action();
  return NAMES.filter((name) => mockDrawn.includes(name));
}

/** Opens every tab once, as they stay alive from then on. */
async function renderHousehold() {
  const ids = {};
  const app = await renderApp({
    before({ add }) {
      const listId = add('shoppingLists', { name: 'Market' });
      const categoryId = add('budgetCategories', { name: 'Housing', monthlyLimitMinor: 900_00 });
      const monthly = { kind: 'monthly', amountMinor: 10_00, dueDay: 28, startMonth: '2020-01', categoryId };
      for (const name of ITEMS) ids[name] = add('listItems', { listId, name });
      for (const title of TASKS) add('tasks', { title });
      for (const name of BILLS) add('bills', { name, ...monthly });
    },
  });
  for (const tab of ['Tasks', 'Bills', 'Budgets', 'Family', 'Lists']) await press(tab, 'tab');
  return { ...app, ids };
}

test('an edit renders only the row that it changes, and a screen behind it catches up on return', async () => {
  const { ben, ids, sync } = await renderHousehold();

  await press('Tasks', 'tab');
  expect(await namesDrawnBy(() => press('Dishes: To do'))).toEqual(['Dishes']);

  await press('Bills', 'tab');
  const paid = await namesDrawnBy(() => press(/^Water,/, 'checkbox'));
  expect(paid).toEqual(['Water']);

  await press('Lists', 'tab');
  await press(/^Market,/);
  const rename = () => ben.replica.commit([updateRow('listItems', ids.Figs, { note: 'Ripe' })]);
  expect(await namesDrawnBy(() => sync(rename))).toEqual(['Figs']);
  expect(await namesDrawnBy(() => press(/^Pears/, 'checkbox'))).toEqual(['Pears']);

  await press('Back');
  expect(screen.getByRole('button', { name: 'Market, 4 to buy' })).toBeTruthy();
});

test('a poll that brings nothing renders nothing and stores nothing', async () => {
  const { ana, clock, sync } = await renderHousehold();
  await press(/^Market,/);
  await sync();
  const writes = [jest.spyOn(ana.storage, 'setMany'), jest.spyOn(ana.storage, 'removeMany')];
  const requestsBefore = ana.network.requests.length;
  mockDrawn.length = 0;

  await act(() => clock.advance(30_000));

  expect(ana.network.requests.length).toBeGreaterThan(requestsBefore);
  expect(mockDrawn).toEqual([]);
  for (const write of writes) expect(write).not.toHaveBeenCalled();
});
