import type { PullAnswer } from '@family-organizer/household';

import type { Api } from '../api/endpoints';
import type { Context } from '../context';
import { Line } from '../loop/Line';
import { SyncLoop } from '../loop/SyncLoop';
import { deliveryOf } from '../rows/ServerCopy';
import { ReplicaStore } from '../storage/ReplicaStore';
import type { NudgeChannel, NudgeListener } from '../types/platform';
import { createReplica, type Member } from './createReplica';
import { Ledger } from './Ledger';
import { RecentAdditions } from './RecentAdditions';
import { ServerTime } from './ServerTime';

export interface ReplicaOptions {
  member: Member;
  scope: string;
  api: Api;
  listen(listener: Omit<NudgeListener, 'accessToken'>): NudgeChannel;
  onRemoved(): Promise<void>;
  /** The first page, if it was fetched to find the family, and the device's time when it was asked for. */
  firstPage?: { answer: PullAnswer; askedAt: number };
}

export type OpenReplica = Awaited<ReturnType<typeof openReplica>>;

/** Loads a replica and wires its parts together. Nothing touches the network until `loop.start`. */
export async function openReplica(context: Context, options: ReplicaOptions) {
  const { member, scope, firstPage } = options;
  const store = new ReplicaStore(context, scope);
  const stored = await store.load();
  const ledger = new Ledger(context, store, member, stored);
  const time = new ServerTime(context.clock, stored.time, (note) => store.saveTime(note));
  if (stored.damagedActions > 0) context.notify({ kind: 'changesDamaged', actions: stored.damagedActions });

  if (firstPage && (ledger.copy.epoch ??= firstPage.answer.epoch) === firstPage.answer.epoch) {
    time.learn(firstPage.answer.serverTime, firstPage.askedAt);
    ledger.receive(deliveryOf(firstPage.answer, ''));
  }

  const additions = new RecentAdditions(context, ledger.shown, member.userId);
  const line = new Line(options.api, member, time, context.clock);
  const loop = new SyncLoop(context, ledger, line, time, {
    listen: options.listen,
    onRemoved: options.onRemoved,
    onSent: (changes) => additions.noteSent(changes),
  });
  let catchingUp = Promise.resolve();

  return {
    scope,
    loop,
    replica: createReplica(context, { member, ledger, time, loop, flush: () => store.flush() }),
    /** Reads what other tabs have stored. After a failed read, the next one finds the same news. */
    catchUp: () => (catchingUp = catchingUp.then(() => ledger.catchUp()).catch(() => {})),
    close() {
      loop.stop();
      return store.close();
    },
  };
}
