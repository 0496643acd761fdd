import { PROTOCOL_VERSION, type ServerInfo } from '@family-organizer/household';
import type { FastifyRequest } from 'fastify';

import { version } from '../../package.json';
import { addressesOf, isLoopback } from '../addresses';
import type { Context } from '../context';
import { ping } from '../db/database';
import { invitationRequired } from '../services/accounts/signIn';
import { answers } from './answers';
import type { AddRoute } from './route';

/**
 * An invitation made at localhost would be of no use on any other device. Behind a proxy or in a container the
 * machine's own address is no better, so it is offered only to a caller on this very machine.
 */
function lanUrlFor({ hostname, headers, socket }: FastifyRequest, { settings }: Context): string | undefined {
  const direct =
    isLoopback(hostname) && isLoopback(socket.remoteAddress ?? '') && !headers['x-forwarded-for'];
  return direct && socket.localPort ? addressesOf(settings, socket.localPort).lan : undefined;
}

export function serverRoutes(route: AddRoute, context: Context): void {
  route('GET /health', {
    summary: 'Check that the server and its database answer',
    guards: [],
    answer: answers.health,
    async handle() {
      await ping(context.db);
      return { status: 'ok' };
    },
  });

  route('GET /server', {
    summary: "Get the server's version and the ways to sign up",
    guards: ['anonymous'],
    answer: answers.server,
    handle: async (request): Promise<ServerInfo> => ({
      product: 'family-organizer',
      version,
      protocol: PROTOCOL_VERSION,
      appleSignIn: context.settings.APPLE_CLIENT_ID !== undefined,
      invitationRequired: await invitationRequired(context),
      publicUrl: context.settings.PUBLIC_URL ?? lanUrlFor(request, context) ?? null,
    }),
  });
}
