import { randomUUID } from 'node:crypto';

import { LIMITS, PUSHED_TABLES } from '@family-organizer/household';
import { expect, test } from 'vitest';

import { onEachDatabase } from '../testing/world';
import { DAY_MS, toInstant } from '../time';

const statusesOf = async (...calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const INVALID_CODE = { status: 404, body: { error: 'invalid_code', message: 'Code invalid or expired' } };

onEachDatabase((world) => {
  test('a new family has its creator as admin and a code for seven days', async () => {
    const ana = await world.signUp();
    expect(await ana.ok('POST /families', { name: ' Casa ', currency: 'eur' })).toMatchObject({
      family: {
        name: 'Casa',
        currency: 'EUR',
        inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
        inviteCodeExpiresAt: toInstant(world.clock.now + 7 * DAY_MS),
      },
      membership: { userId: ana.id, role: 'admin', removedAt: null },
    });
    expect((await ana.call('POST /families', { name: 'Second', currency: 'EUR' })).status).toBe(409);
  });

  test.each([{ name: '' }, { name: 'x'.repeat(41) }, { currency: 'EURO' }])(
    'a family with %j is refused',
    async (bad) => {
      const ana = await world.signUp();
      expect((await ana.call('POST /families', { name: 'Casa', currency: 'EUR', ...bad })).status).toBe(400);
    },
  );

  test('a code works as people type it, and joining twice answers as before', async () => {
    const { ana, family } = await world.casa();
    const code = ` ${family.inviteCode.slice(0, 4)}-${family.inviteCode.slice(4)} `.toLowerCase();
    expect((await world.send('POST /families/preview', { code })).body).toEqual({ familyName: 'Casa' });
    const cleo = await world.signUp();
    const joined = await cleo.join(code);
    expect(joined.membership.role).toBe('member');
    expect(await cleo.join(code)).toEqual(joined);
    expect(await ana.rows('memberships')).toHaveLength(3);
  });

  test('a replaced or expired code opens nothing', async () => {
    const { ana, family, path } = await world.casa();
    const renewed = (await ana.ok(`POST ${path}/invite/regenerate`)).family;
    expect(await (await world.signUp()).call('POST /families/join', { code: family.inviteCode })).toEqual(
      INVALID_CODE,
    );

    world.clock.now += 7 * DAY_MS;
    const late = await world.signUp();
    expect(await late.call('POST /families/join', { code: renewed.inviteCode })).toEqual(INVALID_CODE);
    expect(await late.call('POST /families/preview', { code: renewed.inviteCode })).toEqual(INVALID_CODE);
    expect(await late.pull()).toMatchObject({ membershipId: null, removed: false });
  });

  test('someone who joins two families and creates a third at once ends up in one', async () => {
    const [one, other, cleo] = [await world.casa(), await world.casa(), await world.signUp()];
    expect(
      await statusesOf(
        cleo.call('POST /families/join', { code: one.family.inviteCode }),
        cleo.call('POST /families/join', { code: other.family.inviteCode }),
        cleo.call('POST /families', { name: 'Mine', currency: 'EUR' }),
      ),
    ).toEqual([200, 409, 409]);
  });

  test('the same join twice at once makes one membership', async () => {
    const [{ family }, cleo] = [await world.casa(), await world.signUp()];
    const [one, other] = await Promise.all([cleo.join(family.inviteCode), cleo.join(family.inviteCode)]);
    expect(one.membership).toEqual(other.membership);
  });

  test('the last admin can neither leave nor step down until someone is promoted', async () => {
    const { ana, ben, path } = await world.casa();
    const lastAdmin = { status: 409, body: { error: 'last_admin' } };
    expect(await ana.call(`DELETE ${path}/members/${ana.id}`)).toMatchObject(lastAdmin);
    expect(await ana.call(`PATCH ${path}/members/${ana.id}`, { role: 'member' })).toMatchObject(lastAdmin);

    await ana.ok(`PATCH ${path}/members/${ben.id}`, { role: 'admin' });
    await ben.ok(`PATCH ${path}/members/${ana.id}`, { role: 'member' });
    expect((await ana.call(`PATCH ${path}`, { name: 'Mine' })).body.error).toBe('not_an_admin');
    expect((await ana.call(`DELETE ${path}/members/${ana.id}`)).status).toBe(204);
    expect((await ana.call(`DELETE ${path}/members/${ana.id}`)).status).toBe(204);
  });

  test.each([
    ['leave', (path, self) => [`DELETE ${path}/members/${self.id}`], [204, 409]],
    ['step down', (path, self) => [`PATCH ${path}/members/${self.id}`, { role: 'member' }], [200, 409]],
    ['remove each other', (path, _self, other) => [`DELETE ${path}/members/${other.id}`], [204, 403]],
  ])('when two admins %s at once, one admin remains', async (_, request, statuses) => {
    const { ana, ben, family, path } = await world.casa();
    const cleo = await world.signUp();
    await cleo.join(family.inviteCode);
    await ana.ok(`PATCH ${path}/members/${ben.id}`, { role: 'admin' });
    expect(
      await statusesOf(ana.call(...request(path, ana, ben)), ben.call(...request(path, ben, ana))),
    ).toEqual(statuses);
    const admins = (await cleo.rows('memberships')).filter(
      ({ role, removedAt }) => role === 'admin' && !removedAt,
    );
    expect(admins).toHaveLength(1);
  });

  test('a child is added once however often it is sent, can be renamed and given tasks, and is never an admin', async () => {
    const { ana, ben, path } = await world.casa();
    const body = { id: randomUUID(), displayName: 'Mia' };
    const added = await ana.ok(`POST ${path}/members`, body);
    expect(added).toMatchObject({
      user: { ...body, email: null, hasAccount: false },
      membership: { role: 'member' },
    });
    expect(await ana.ok(`POST ${path}/members`, body)).toEqual(added);

    await ana.ok(`PATCH ${path}/members/${body.id}`, { displayName: 'Mía' });
    expect(
      (await ana.call(`PATCH ${path}/members/${body.id}`, { role: 'admin', displayName: 'Boss' })).status,
    ).toBe(400);
    expect(await ben.row('users', body.id)).toMatchObject({ displayName: 'Mía' });
    const task = await ben.add('tasks', { title: 'Tidy up', assigneeId: body.id });
    expect(await ben.row('tasks', task)).toMatchObject({ assigneeId: body.id });

    await ben.ok(`DELETE ${path}/members/${ben.id}`);
    expect((await ana.call(`DELETE ${path}/members/${ana.id}`)).body.error).toBe('last_admin');
  });

  test("a child cannot take someone's id, and an admin cannot rename an adult", async () => {
    const [{ ana, ben, path }, other] = [await world.casa(), await world.casa()];
    const theirChild = (await other.ana.ok(`POST ${other.path}/members`, { displayName: 'Mia' })).user;
    for (const { id } of [ben, other.ben, theirChild, await world.signUp()]) {
      expect((await ana.call(`POST ${path}/members`, { id, displayName: 'Mia' })).status).toBe(400);
    }
    expect((await ana.call(`PATCH ${path}/members/${ben.id}`, { displayName: 'Benny' })).status).toBe(400);
    expect((await ana.call(`PATCH ${path}/members/${other.ben.id}`, { role: 'admin' })).status).toBe(404);
    expect((await ana.call(`DELETE ${path}/members/${other.ben.id}`)).status).toBe(404);
  });

  test('children and newcomers get colours that nobody in the family has', async () => {
    const { ana, family, path } = await world.casa();
    const mia = (await ana.ok(`POST ${path}/members`, { displayName: 'Mia' })).user;
    const cleo = await world.signUp();
    await cleo.ok('PATCH /account', { avatarColor: mia.avatarColor });
    await cleo.join(family.inviteCode);
    expect(new Set((await ana.rows('users')).map(({ avatarColor }) => avatarColor)).size).toBe(4);
    expect(await ana.row('users', cleo.id)).toMatchObject((await cleo.ok('GET /account')).user);
  });

  test('a full family takes nobody else', async () => {
    const { ana, family, path } = await world.casa();
    for (let count = 2; count < LIMITS.membersPerFamily; count++) {
      await ana.ok(`POST ${path}/members`, { displayName: `Child ${count}` });
    }
    expect((await ana.call(`POST ${path}/members`, { displayName: 'One more' })).body.error).toBe(
      'family_full',
    );
    await expect((await world.signUp()).join(family.inviteCode)).rejects.toThrow('family_full');
  });

  test("the last member to leave deletes the family's data, and their other device is told", async () => {
    const { ana, ben, family, path, bensMembershipId } = await world.casa();
    await ana.add('listItems', { name: 'Milk', listId: await ana.add('shoppingLists', { name: 'Market' }) });
    await ben.ok(`DELETE ${path}/members/${ben.id}`);
    await ana.ok(`DELETE ${path}/members/${ana.id}`);

    for (const table of [...PUSHED_TABLES, 'profiles', 'appliedChanges']) {
      const left = await world.context.db
        .selectFrom(table)
        .selectAll()
        .where('familyId', '=', family.id)
        .execute();
      expect(left, table).toEqual([]);
    }
    expect(await ben.call('POST /families/join', { code: family.inviteCode })).toEqual(INVALID_CODE);
    expect((await ben.pull({ membershipId: bensMembershipId })).removed).toBe(true);
    expect((await ana.pull()).removed).toBe(true);
    expect((await ana.call(`DELETE ${path}/members/${ana.id}`)).status).toBe(204);
  });
});
