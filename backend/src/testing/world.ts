import { deepStrictEqual } from 'node:assert';
import { Writable } from 'node:stream';

import type { FastifyInstance, InjectOptions } from 'fastify';
import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';
import type { z } from 'zod';

import type { DialectName } from '../db/schema';
import type { Environment } from '../settings';
import { startTestApp } from '.';
import { DIALECTS, scratchDatabase } from './databases';
import { Person, type Send } from './person';
import { listenForNudges } from './socket';

/** An answer that differs from the API reference becomes a 500. */
function holdAnswersToSchemas(app: FastifyInstance): void {
  app.addHook('onSend', async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as Record<string, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode] ?? schemas?.default;
    if (schema && typeof payload === 'string')
      deepStrictEqual(JSON.parse(payload), schema.parse(JSON.parse(payload)));
    return payload;
  });
}

/** A server on a database of its own, with a clock that stands still until a test moves it. */
async function createWorld(dialect: DialectName, env: Environment = {}) {
  const scratch = await scratchDatabase(dialect);
  const clock = { now: Date.parse('2030-03-10T12:00:00Z') };
  const now = () => clock.now;
  const logs: string[] = [];
  const logStream = new Writable({
    write(line, _encoding, done) {
      logs.push(String(line));
      if (!env.LOG_LEVEL) process.stderr.write(line);
      done();
    },
  });
  const server = await startTestApp({ env: { ...scratch.env, ...env }, now, logStream });
  holdAnswersToSchemas(server.app);
  const url = await server.listen();

  const send: Send = async (call, body, headers) => {
    const [method, path] = call.split(' ') as [InjectOptions['method'], string];
    const response = await server.app.inject({ method, url: path, headers, payload: JSON.stringify(body) });
    return { status: response.statusCode, body: response.body ? response.json() : undefined };
  };
  const signUp = (name = 'Cleo') => Person.signUp(send, name, now);

  return {
    ...server,
    env: scratch.env,
    url,
    clock,
    logs,
    send,
    signUp,
    /** Hears only what happens from now on. On PostgreSQL an earlier nudge may still be on its way. */
    async listenAs(person: Person) {
      const { familyId, cursor } = await person.pull();
      return listenForNudges(
        url,
        person.session.accessToken,
        (nudge) => nudge.familyId !== familyId || nudge.cursor > cursor,
      );
    },
    /** Ana is the admin and Ben a member. `path` is the family's address. */
    async casa() {
      const [ana, ben] = [await signUp('Ana'), await signUp('Ben')];
      const { family } = await ana.createFamily();
      const { membership } = await ben.join(family.inviteCode);
      return { ana, ben, family, bensMembershipId: membership.id, path: `/families/${family.id}` };
    },
    close: () => server.close().finally(scratch.drop),
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A server for this test alone. */
export async function ownWorld(dialect: DialectName, env?: Environment): Promise<World> {
  const world = await createWorld(dialect, env);
  onTestFinished(world.close);
  return world;
}

/** Declares the tests once for each database. They share a server, and each makes its own people. */
export function onEachDatabase(
  declare: (world: World, dialect: DialectName) => void,
  env?: () => Environment,
) {
  describe.each(DIALECTS)('on %s', (dialect) => {
    const world = {} as World;
    beforeAll(async () => void Object.assign(world, await createWorld(dialect, env?.())));
    afterAll(() => world.close());
    declare(world, dialect);
  });
}
