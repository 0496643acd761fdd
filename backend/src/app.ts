import type { Writable } from 'node:stream';

import { LIMITS } from '@family-organizer/household';
import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyInstance } from 'fastify';

import type { Context } from './context';
import { parseJsonBodies } from './http/bodies';
import { endConnectionsWhenClosing } from './http/draining';
import { answerError } from './http/errors';
import { addLogHooks, loggerOptions } from './http/logging';
import { serveWebApp } from './http/webApp';
import { attachSockets } from './realtime/sockets';
import { apiRoutes, schemaController } from './routes';
import { MINUTE_MS } from './time';

/** The API, the socket and the web app, not yet listening. Closing it leaves the database open. */
export async function buildApp(context: Context, logStream?: Writable): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    // `true` trusts the nearest hop only: a caller can write anything into the rest of X-Forwarded-For.
    trustProxy: settings.TRUST_PROXY === true ? (_address, hop) => hop === 0 : settings.TRUST_PROXY,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 2 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
    schemaController,
  });
  app.setErrorHandler(answerError);
  addLogHooks(app, settings);
  parseJsonBodies(app);
  endConnectionsWhenClosing(app);

  // Tokens travel in a header and never in a cookie, so no origin can act for a user by being allowed.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(apiRoutes, { context });
  await app.register(serveWebApp, { folder: settings.WEB_DIR });
  await attachSockets(app, context);
  return app;
}
