import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { DIALECTS } from '../testing/databases';
import { PASSWORD } from '../testing/person';
import { ownWorld } from '../testing/world';

describe.each(DIALECTS)('on %s', (dialect) => {
  test('no password, token or invitation code reaches the log, even when a request fails', async () => {
    const world = await ownWorld(dialect, { LOG_LEVEL: 'debug' });
    const { ana, family } = await world.casa();
    const { accessToken, refreshToken } = ana.session;
    await world.listenAs(ana);
    await ana.signInAgain();
    await world.send('POST /auth/refresh', { refreshToken });
    for (const url of [
      `/join/${family.inviteCode}`,
      `/%zz/${family.inviteCode}`,
      `/sync/pull?since=${accessToken}`,
    ]) {
      await fetch(world.url + url);
    }
    await fetch(`${world.url}/auth/login`, { method: 'POST', body: `{"password":"${PASSWORD}" broken` });

    // PostgreSQL's error for this holds the whole row that it refused.
    const { db } = world.context;
    await sql`alter table families add column trap integer check (name <> 'Trap')`.execute(db);
    const failed = await ana.call(`PATCH /families/${family.id}`, { name: 'Trap' });
    expect(failed).toEqual({
      status: 500,
      body: { error: 'server_error', message: 'Something went wrong on the server.' },
    });

    const log = world.logs.join('');
    expect(log).toContain('"route":"/auth/login"');
    expect(log).toContain('Request failed');
    for (const secret of [PASSWORD, accessToken, refreshToken, family.inviteCode])
      expect(log).not.toContain(secret);
  });
});
