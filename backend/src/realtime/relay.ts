import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import { MARK_NODE_RUNNING } from '../backup/lock';
import { openClient, openPool } from '../db/postgres';

/** Carries nudges between nodes through PostgreSQL. One that is lost is made up for by the next poll. */
export function openRelay(url: string, log: FastifyBaseLogger) {
  const pool = openPool(url, 2);
  let closed = false;

  // The adapter never releases a listening connection that broke, so it gets one that takes no pool slot.
  // It also retries for ever, so after closing it is left waiting.
  async function connect() {
    const client = await openClient(url).catch((error) => {
      if (!closed) throw error;
    });
    // If the connection has broken, the adapter's own first query reports it.
    await client?.query(MARK_NODE_RUNNING).catch(() => {});
    if (client && !closed) return Object.assign(client, { release: () => void client.end() });
    await client?.end();
    return new Promise(() => {});
  }

  const connections = { connect, query: pool.query.bind(pool) } as Pool;
  return {
    adapter: createAdapter(connections, {
      errorHandler: (err) => closed || log.warn({ err }, 'A nudge could not be passed to the other nodes'),
    }),
    close() {
      closed = true;
      return pool.end();
    },
  };
}
