import type { SessionAnswer, User } from '@family-organizer/household';
import { createStore } from 'zustand/vanilla';

import { openEndpoints, signedEndpoints, type OpenApi } from '../api/endpoints';
import { createHttp } from '../api/http';
import type { Context, TabMessage } from '../context';
import { RequestError } from '../requestError';
import { accountScope, prepareStore, wipe } from '../storage/layout';
import type { ClientState } from '../types/client';
import type { Transport } from '../types/platform';
import { credentialsOf } from './credentials';
import { SessionStore, type Session } from './SessionStore';
import { SignedIn } from './SignedIn';

const scopeOf = ({ serverUrl, user }: Session) =>
  serverUrl && user ? accountScope(serverUrl, user.id) : null;

/** Keeps what is open on this device in step with the stored session, whichever tab changed it. */
export class Device {
  readonly state = createStore<ClientState>(() => ({ phase: 'loading' }));
  signedIn: SignedIn | null = null;
  private readonly sessions: SessionStore;
  private foreground = true;
  private stopped = false;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Context,
    private readonly connect: (serverUrl: string) => Transport,
  ) {
    this.sessions = new SessionStore(context);
  }

  openApi(serverUrl: string): OpenApi {
    return openEndpoints(createHttp(serverUrl, this.connect(serverUrl), this.context.clock));
  }

  requireUser(): SignedIn {
    if (!this.signedIn || !this.sessions.current.tokens) throw new RequestError('invalid_token', 401);
    return this.signedIn;
  }

  /** Opens what storage holds. Later calls pick up what other tabs have changed. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      try {
        if (!(await prepareStore(this.context.storage))) return await this.refuse('newerFormat');
        await this.sessions.reload();
        await this.follow();
      } catch {
        if (!this.signedIn) await this.refuse('storageFailed');
      }
    });
  }

  /** The user's family is looked up first, so that Family setup never shows to someone who has one. */
  signIn(serverUrl: string, { user, ...tokens }: SessionAnswer, isNewAccount: boolean): Promise<void> {
    return this.inTurn(async () => {
      // A wipe that was left unfinished must not catch what this session is about to store.
      await prepareStore(this.context.storage);
      const before = this.sessions.current;
      await this.sessions.save({ serverUrl, user, tokens });
      try {
        await this.follow(!isNewAccount);
      } catch (error) {
        await this.sessions.save(before);
        await this.follow();
        throw error;
      }
    });
  }

  /** Clears everything that the device holds for its user, and returns the session that it had. */
  signOut(): Promise<Session> {
    return this.inTurn(() => this.clear());
  }

  async updateUser(user: User) {
    await this.sessions.reload();
    if (this.sessions.current.user?.id !== user.id) return;
    await this.sessions.save({ ...this.sessions.current, user });
    this.publish();
  }

  onTabMessage(message: TabMessage) {
    const { signedIn } = this;
    const family = signedIn?.family;
    if (message.about === 'session') {
      void this.load();
    } else if (message.about === 'records') {
      if (family?.scope === message.scope) void family.catchUp();
      else if (signedIn && !family && message.scope.startsWith(signedIn.account.scope)) void signedIn.sync();
    } else if (family?.scope === message.scope) {
      void signedIn?.dropFamily(family, message.notice, { tellTabs: false });
    }
  }

  setForeground(foreground: boolean) {
    this.foreground = foreground;
    this.signedIn?.setForeground(foreground);
  }

  stop() {
    this.stopped = true;
    void this.signedIn?.stop();
    void this.sessions.close();
  }

  private inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(step);
    this.turn = result.catch(() => {});
    return result;
  }

  private async clear(): Promise<Session> {
    const session = this.sessions.current;
    const scope = scopeOf(session);
    await this.close();
    if (scope) await wipe(this.context, scope);
    await this.sessions.save({ serverUrl: session.serverUrl, user: null, tokens: null });
    this.publish();
    return session;
  }

  private async follow(findFamily = false) {
    const { serverUrl, user, tokens } = this.sessions.current;
    const open = this.signedIn?.account.scope;
    // An expired session stays open behind Sign in, since it may hold changes that full storage has refused.
    if (open !== scopeOf(this.sessions.current)) {
      await this.close();
      // Another tab signed out, and this one may have written since it cleared the device.
      if (open && serverUrl && !user) await wipe(this.context, open);
    } else if (!tokens && this.signedIn?.hasDeparted('account')) {
      return void (await this.clear());
    }
    if (serverUrl && user && tokens && !this.signedIn && !this.stopped) {
      const signedIn = this.createUser(serverUrl, user.id);
      await signedIn.load();
      if (findFamily) await signedIn.findFamily();
      this.signedIn = signedIn;
      if (this.stopped) await signedIn.stop();
      signedIn.start(this.foreground);
    } else if (tokens && this.state.getState().phase === 'signedOut') {
      if (findFamily) await this.signedIn?.findFamily();
      this.signedIn?.networkChanged();
    }
    this.publish();
  }

  private createUser(serverUrl: string, userId: string): SignedIn {
    const transport = this.connect(serverUrl);
    const credentials = credentialsOf({ serverUrl, userId }, this.sessions, this.openApi(serverUrl), () => {
      void this.load();
    });
    return new SignedIn(
      this.context,
      {
        userId,
        scope: accountScope(serverUrl, userId),
        api: signedEndpoints(createHttp(serverUrl, transport, this.context.clock, credentials)),
        listen: (listener) => transport.listen({ ...listener, accessToken: credentials.accessToken }),
      },
      () => this.publish(),
    );
  }

  private async close() {
    const { signedIn } = this;
    this.signedIn = null;
    await signedIn?.stop();
  }

  private async refuse(reason: 'newerFormat' | 'storageFailed') {
    await this.close();
    this.state.setState({ phase: 'unreadable', reason }, true);
  }

  private publish() {
    const next = this.currentState();
    const describe = (state: ClientState) => JSON.stringify({ ...state, replica: undefined });
    const replicaOf = (state: ClientState) => state.phase === 'inFamily' && state.replica;
    const shown = this.state.getState();
    if (describe(shown) !== describe(next) || replicaOf(shown) !== replicaOf(next))
      this.state.setState(next, true);
  }

  private currentState(): ClientState {
    const { serverUrl, user, tokens } = this.sessions.current;
    if (!serverUrl || !user || !tokens || this.signedIn?.account.userId !== user.id) {
      return { phase: 'signedOut', serverUrl, expired: user };
    }
    const replica = this.signedIn.family?.replica;
    return replica ? { phase: 'inFamily', serverUrl, user, replica } : { phase: 'noFamily', serverUrl, user };
  }
}
