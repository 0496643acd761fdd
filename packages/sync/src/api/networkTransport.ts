import { FAMILY_CHANGED } from '@family-organizer/household';
import { getAdapter } from 'axios';
import { io } from 'socket.io-client';

import type { Transport } from '../types/platform';

export function networkTransport(serverUrl: string): Transport {
  return {
    adapter: getAdapter(['xhr', 'http']),
    listen(listener) {
      const { origin, pathname } = new URL(serverUrl);
      const socket = io(origin, {
        path: `${pathname.replace(/\/$/, '')}/socket.io`,
        // Long polling would need sticky sessions behind a load balancer.
        transports: ['websocket'],
        forceNew: true,
        auth: (send) => send({ token: listener.accessToken() }),
      });
      socket.on(FAMILY_CHANGED, listener.onNudge);
      socket.on('connect', listener.onConnectionChange);
      socket.on('disconnect', listener.onConnectionChange);
      return {
        reopen() {
          if (!socket.active) socket.connect();
        },
        close() {
          socket.off().disconnect();
        },
      };
    },
  };
}
