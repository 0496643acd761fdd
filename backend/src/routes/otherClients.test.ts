import { randomUUID } from 'node:crypto';

import { LIMITS } from '@family-organizer/household';
import { expect, test } from 'vitest';

import { PASSWORD } from '../testing/person';
import { onEachDatabase } from '../testing/world';

// Habits of clients written in other languages.
onEachDatabase((world) => {
  test('null in an optional field of a request is the same as leaving it out', async () => {
    const { ana, ben, path } = await world.casa();
    const signUp = { email: 'dan@example.com', password: PASSWORD, displayName: null, code: null };
    expect((await world.send('POST /auth/signup', signUp)).body).toMatchObject({
      user: { displayName: 'dan' },
    });
    const apple = { identityToken: 'token', nonce: 'nonce', displayName: null, code: null };
    expect((await world.send('POST /auth/apple', apple)).body.error).toBe('apple_not_configured');
    expect(await ana.ok(`POST ${path}/members`, { displayName: 'Leo', id: null })).toMatchObject({
      user: { displayName: 'Leo' },
    });
    expect(
      await ana.ok(`PATCH ${path}/members/${ben.id}`, { role: 'admin', displayName: null }),
    ).toMatchObject({ membership: { role: 'admin' } });
    expect((await ana.ok('PATCH /account', { displayName: 'Anna', avatarColor: null })).user).toEqual({
      ...ana.session.user,
      displayName: 'Anna',
    });
    const change = ana.upsert('tasks', randomUUID(), { title: 'Bins' });
    expect(await ana.push({ ...change, id: null, ifAbsent: null, onlyIf: null })).toMatchObject([
      { status: 'applied' },
    ]);
    expect((await ben.call('POST /account/delete', { password: null })).body.error).toBe('wrong_password');
  });

  test('an id in capitals names the same row, person and membership', async () => {
    const { ana, ben, family, bensMembershipId } = await world.casa();
    const listId = await ana.add('shoppingLists', { name: 'Market' });
    const [LIST, BEN] = [listId.toUpperCase(), ben.id.toUpperCase()];
    await ana.push(ana.upsert('shoppingLists', LIST, { name: 'Bakery' }));
    expect(await ana.rows('shoppingLists')).toMatchObject([{ id: listId, name: 'Bakery' }]);
    expect(
      await ana.push(ana.upsert('listItems', randomUUID(), { listId: LIST, name: 'Rye' })),
    ).toMatchObject([{ row: { listId } }]);
    expect(
      await ana.push(ana.upsert('tasks', randomUUID(), { title: 'Bins', assigneeId: BEN })),
    ).toMatchObject([{ row: { assigneeId: ben.id } }]);
    await ana.ok(`DELETE /families/${family.id.toUpperCase()}/members/${BEN}`);
    expect(await ben.pull({ membershipId: bensMembershipId.toUpperCase() })).toMatchObject({ removed: true });
  });

  test('`since` takes any ISO time that names its zone, and a date', async () => {
    const { ana } = await world.casa();
    await ana.add('tasks', { title: 'Bins' });
    const tasksSince = async (since: string) => (await ana.ok(`GET /sync/pull?since=${since}`)).changes.tasks;
    for (const earlier of ['2030-03-10', '2030-03-10T11:59Z', '2030-03-10T13:59:00.123456+02:00']) {
      expect(await tasksSince(earlier), earlier).toHaveLength(1);
    }
    for (const later of ['2030-03-10T14:01:00+0200', '2030-03-10T07:01:00-0500']) {
      expect(await tasksSince(later), later).toEqual([]);
    }
    await expect(tasksSince('2030-03-10T11:59:00')).rejects.toThrow('time zone');
  });

  test('the connection stays open after an overlong body, so that its sender gets to read the refusal', async () => {
    const body = 'x'.repeat(LIMITS.bodyBytes + 1);
    const response = await fetch(`${world.url}/auth/login`, { method: 'POST', body });
    expect(await response.json()).toMatchObject({ error: 'too_large' });
    expect(response.headers.get('connection')).not.toBe('close');
  });
});
