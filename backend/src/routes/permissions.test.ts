import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { describeApi } from '../reference/openapi';
import { PASSWORD } from '../testing/person';
import { onEachDatabase } from '../testing/world';

const CALLERS = ['signed out', 'an outsider', 'removed', 'a member', 'an admin'];
const task = { table: 'tasks', op: 'upsert', payload: { title: 'Bins' }, updatedAt: '2030-01-01T00:00:00Z' };

// The status for each of the callers above. The outsider is the admin of another family.
const ROUTES = [
  ['GET /account', undefined, [401, 200, 200, 200, 200]],
  ['PATCH /account', { displayName: 'New' }, [401, 200, 200, 200, 200]],
  ['POST /account/password', { currentPassword: PASSWORD, newPassword: PASSWORD }, [401, 204, 204, 204, 204]],
  ['POST /account/apple', { identityToken: 'x', nonce: 'x' }, [401, 404, 404, 404, 404]],
  ['POST /account/sign-out-elsewhere', undefined, [401, 204, 204, 204, 204]],
  ['POST /account/delete', { password: PASSWORD }, [401, 204, 204, 204, 409]],
  ['POST /families', { name: 'New', currency: 'EUR' }, [401, 409, 200, 409, 409]],
  ['POST /families/join', (code) => ({ code }), [401, 409, 200, 200, 200]],
  ['PATCH /families/{id}', { name: 'New' }, [401, 403, 403, 403, 200]],
  ['POST /families/{id}/invite/regenerate', undefined, [401, 403, 403, 403, 200]],
  ['POST /families/{id}/members', { displayName: 'Mia' }, [401, 403, 403, 403, 200]],
  ['PATCH /families/{id}/members/{userId}', { role: 'admin' }, [401, 403, 403, 403, 200]],
  ['PATCH /families/{id}/members/{self}', { role: 'admin' }, [401, 403, 403, 403, 200]],
  ['DELETE /families/{id}/members/{userId}', undefined, [401, 403, 403, 403, 204]],
  ['DELETE /families/{id}/members/{self}', undefined, [401, 403, 403, 204, 409]],
  ['POST /sync/push', () => [{ ...task, rowId: randomUUID() }], [401, 200, 403, 200, 200]],
  ['GET /sync/pull', undefined, [401, 200, 200, 200, 200]],
];

test('the table covers every route that needs a session, and only these need none', async () => {
  const { paths } = await describeApi();
  const calls = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(calls.filter((call) => !ROUTES.some(([covered]) => covered === call))).toEqual([
    'GET /health',
    'GET /server',
    ...['signup', 'login', 'apple', 'refresh', 'logout'].map((name) => `POST /auth/${name}`),
    'POST /families/preview',
  ]);
});

onEachDatabase((world) => {
  test.each(ROUTES)('%s answers each kind of caller as it should', async (route, body, statuses) => {
    const { ana, ben, family, path } = await world.casa();
    const [outsider, removed, target] = await Promise.all([1, 2, 3].map(() => world.signUp()));
    await outsider.createFamily();
    await Promise.all([removed.join(family.inviteCode), target.join(family.inviteCode)]);
    await ana.ok(`DELETE ${path}/members/${removed.id}`);
    const { inviteCode } = await ana.row('families', family.id);

    const callers = [{ id: ben.id, call: world.send }, outsider, removed, ben, ana];
    for (const [index, caller] of callers.entries()) {
      const { cursor } = await target.pull();
      const call = route
        .replace('{id}', family.id)
        .replace('{userId}', target.id)
        .replace('{self}', caller.id);
      const reply = await caller.call(call, typeof body === 'function' ? body(inviteCode) : body);
      expect(reply.status, CALLERS[index]).toBe(statuses[index]);

      const rejoined = caller === removed && route === 'POST /families/join';
      const shutOut = index < 3 && !rejoined;
      if (shutOut) expect(JSON.stringify(reply), CALLERS[index]).not.toContain(family.id);
      if (shutOut || reply.status >= 400) expect((await target.pull()).cursor, CALLERS[index]).toBe(cursor);
    }
  });
});
