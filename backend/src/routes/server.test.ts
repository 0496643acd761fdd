import { expect, test } from 'vitest';

import { lanAddress } from '../addresses';
import { sendOverHttp } from '../testing/person';
import { ownWorld } from '../testing/world';

const publicUrlOf = async ({ url }, headers) =>
  (await sendOverHttp(url)('GET /server', undefined, headers)).body.publicUrl;

test('a caller at localhost is told the address on the network, unless a proxy is in between', async () => {
  const world = await ownWorld('sqlite', { TRUST_PROXY: 'true' });
  expect(await publicUrlOf(world)).toBe(lanAddress() ? world.url.replace('127.0.0.1', lanAddress()) : null);
  expect(await publicUrlOf(world, { 'x-forwarded-for': '203.0.113.1' })).toBeNull();
});

test('PUBLIC_URL comes first, and a server on loopback alone offers no other address', async () => {
  expect(await publicUrlOf(await ownWorld('sqlite', { PUBLIC_URL: 'https://example.com' }))).toBe(
    'https://example.com',
  );
  expect(await publicUrlOf(await ownWorld('sqlite', { HOST: '127.0.0.1' }))).toBeNull();
});
