import type { AxiosAdapter } from 'axios';

import { RequestError } from '../requestError';
import type { Clock } from '../types/platform';

const SILENCE_MS = 10_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 5;

/**
 * Gives up after ten seconds of silence, not ten seconds in all: a hanging server is found out quickly, and a
 * large answer on a weak signal may take as long as it keeps arriving.
 */
export function withDeadline(send: AxiosAdapter, clock: Clock): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const request = new AbortController();
      const uploadMs = typeof config.data === 'string' ? config.data.length / SLOWEST_UPLOAD_BYTES_PER_MS : 0;
      let cancelTimer = clock.after(SILENCE_MS + Math.floor(uploadMs), giveUp);
      let ended = false;

      function end() {
        ended = true;
        cancelTimer();
        config.signal?.removeEventListener?.('abort', giveUp);
      }
      function giveUp() {
        end();
        request.abort();
        reject(new RequestError('unreachable'));
      }
      function onDownloadProgress() {
        cancelTimer();
        if (!ended) cancelTimer = clock.after(SILENCE_MS, giveUp);
      }

      config.signal?.addEventListener?.('abort', giveUp);
      send({ ...config, signal: request.signal, onDownloadProgress }).then((response) => {
        end();
        resolve({ ...response, config });
      }, giveUp);
    });
}
