import { createRow, updateRow, type Fields, type NewFields } from '@family-organizer/household';
import type { AxiosAdapter } from 'axios';

import type { RowIndex } from '../src';
import { adapterFor, startFamily, type FamilyOptions, type TestPhone } from '../src/testing';

const ITEMS_BY_LIST: RowIndex<'listItems'> = { table: 'listItems', keys: (item) => item.listId };

export const statusOf = (phone: TestPhone) => phone.replica.status.getState();
export const phaseOf = (phone: TestPhone) => phone.client.state.getState().phase;
export const itemOn = (phone: TestPhone, id: string) => phone.replica.rows.get('listItems', id)!;
export const codeOf = ({ replica }: TestPhone) => replica.rows.get('families', replica.familyId)!.inviteCode;
export const storedText = (phone: TestPhone) => JSON.stringify([...phone.storage.values]);

export const namesOn = (phone: TestPhone, listId: string) =>
  phone.replica.rows.select(ITEMS_BY_LIST, listId).map((item) => item.name);

export function addList({ replica }: TestPhone, name = 'Market'): string {
  const id = replica.actor().newId();
  replica.commit([createRow('shoppingLists', id, { name })]);
  return id;
}

export function addItems(
  { replica }: TestPhone,
  listId: string,
  names: string[],
  fields: Partial<NewFields<'listItems'>> = {},
): string[] {
  const edits = names.map((name) =>
    createRow('listItems', replica.actor().newId(), { listId, name, ...fields }),
  );
  replica.commit(edits);
  return edits.map(({ rowId }) => rowId);
}

export const editItem = ({ replica }: TestPhone, id: string, fields: Partial<Fields<'listItems'>>) =>
  replica.commit([updateRow('listItems', id, fields)]);

export const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Item ${index}`);

/** Ana and Ben, in step, with Milk on the list Market. */
export async function startShopping(options?: Omit<FamilyOptions<[]>, 'members'>) {
  const family = await startFamily({ ...options, members: ['Ana', 'Ben'] });
  const [ana, ben] = family.phones;
  const listId = addList(ana);
  const milk = addItems(ana, listId, ['Milk'])[0]!;
  await family.settle();
  await family.clock.advance(1_000);
  return { ...family, ana, ben, listId, milk };
}

export const answering = (status: number, body: unknown): AxiosAdapter =>
  adapterFor(() => ({ status, body: typeof body === 'string' ? body : JSON.stringify(body) }));

export const never = () => new Promise<never>(() => {});

/** The next request to this path reaches the server, and its answer does not come back. */
export function loseNextAnswer({ network }: TestPhone, path: string | RegExp) {
  network.intercept = async (request, send) => {
    const answer = await send(request);
    if (!request.url!.match(path)) return answer;
    network.intercept = null;
    throw new Error('The answer was lost.');
  };
}

/** Answers to this path are held back until the result is called. */
export function holdAnswers({ network }: TestPhone, path: string): () => void {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  network.intercept = async (request, send) => {
    const answer = await send(request);
    if (request.url === path) await released;
    return answer;
  };
  return () => {
    network.intercept = null;
    release();
  };
}
