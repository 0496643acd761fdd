import { ERROR_STATUS, type Change, type ErrorCode, type FamilyNudge } from '@family-organizer/household';
import type { AxiosAdapter } from 'axios';

import { openEndpoints, signedEndpoints } from '../api/endpoints';
import { createHttp } from '../api/http';
import { systemClock } from '../systemClock';
import type { Clock, NudgeChannel, NudgeListener, Transport } from '../types/platform';
import { MemoryServer } from './server/MemoryServer';
import { adapterFor } from './wire';

const refusal = (error: ErrorCode) =>
  adapterFor(() => ({
    status: ERROR_STATUS[error],
    body: JSON.stringify({ error, message: 'Switched on' }),
  }));

/**
 * One device's connection to a server in memory, with switches for what can go wrong. Hand it to a client as its
 * transport, or call it directly after `signUp`.
 */
export class StandIn implements Transport {
  /** How long each request takes to reach the server, on the clock given. */
  delayMs = 0;
  /** Refuses every push with this error. */
  reject: ErrorCode | null = null;
  /** Sees each request, and may answer it in the server's place. */
  intercept:
    ((...args: [...Parameters<AxiosAdapter>, send: AxiosAdapter]) => ReturnType<AxiosAdapter>) | null = null;
  /** `METHOD /path` of every request made, answered or not. */
  readonly requests: string[] = [];
  private isOffline = false;
  private accessToken = '';
  private readonly listeners = new Set<NudgeListener>();

  constructor(
    private readonly server: Transport = new MemoryServer(),
    private readonly clock: Clock = systemClock,
    private readonly serverUrl = '',
  ) {}

  get offline(): boolean {
    return this.isOffline;
  }

  /** As with a real socket, the client notices the change. */
  set offline(offline: boolean) {
    if (offline === this.isOffline) return;
    this.isOffline = offline;
    for (const listener of this.listeners) listener.onConnectionChange();
  }

  adapter: AxiosAdapter = async (config) => {
    this.requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    if (this.delayMs > 0) await new Promise<void>((resolve) => this.clock.after(this.delayMs, resolve));
    if (this.offline) throw new Error('Offline');
    const send = this.reject && config.url === '/sync/push' ? refusal(this.reject) : this.server.adapter;
    return this.intercept ? this.intercept(config, send) : send(config);
  };

  listen(listener: NudgeListener): NudgeChannel {
    this.listeners.add(listener);
    const channel = this.server.listen({
      ...listener,
      onNudge: (nudge) => void (this.offline || listener.onNudge(nudge)),
    });
    return {
      reopen: channel.reopen,
      close: () => {
        this.listeners.delete(listener);
        channel.close();
      },
    };
  }

  async signUp(email: string, password: string) {
    const open = openEndpoints(createHttp(this.serverUrl, this, this.clock));
    const { accessToken, user } = await open.session('signup', { email, password });
    this.accessToken = accessToken;
    return user;
  }

  create = (name: string, currency: string) => this.api().createFamily({ name, currency });

  join = (code: string) => this.api().join(code);

  push = (changes: Change[]) => this.api().push(changes, {});

  pull = (since?: string) => this.api().pull({ since });

  /** Resolves, once it is listening, to the function that ends it. */
  onChanged(onNudge: (nudge?: FamilyNudge) => void): Promise<() => void> {
    return new Promise((resolve) => {
      const onConnectionChange = () => resolve(channel.close);
      const channel = this.listen({ accessToken: () => this.accessToken, onNudge, onConnectionChange });
    });
  }

  private api() {
    const credentials = { accessToken: () => this.accessToken, renew: async () => {} };
    return signedEndpoints(createHttp(this.serverUrl, this, this.clock, credentials));
  }
}
