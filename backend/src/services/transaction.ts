import type { Context } from '../context';
import type { AccountRecord, Db } from '../db/schema';
import { Refusal } from '../errors';

/** One transaction. To rule out deadlocks, it locks an account before a family and never the other way. */
export interface Work {
  db: Db;
  now: number;
  events: Context['events'];
  beforeCommit: (() => Promise<void>)[];
  afterCommit: (() => void)[];
  /** Closes these sessions' sockets once the work is committed. */
  cutOff(sessionIds: string[]): void;
}

export async function transact<Result>(
  context: Context,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  const { events } = context;
  const afterCommit: Work['afterCommit'] = [];
  const cutOff = (sessionIds: string[]) => afterCommit.push(() => events.emit('cutOff', sessionIds));
  const result = await context.db.transaction().execute(async (db) => {
    const work: Work = { db, now: context.now(), events, beforeCommit: [], afterCommit, cutOff };
    const outcome = await run(work);
    for (const finish of work.beforeCommit) await finish();
    return outcome;
  });
  for (const announce of afterCommit) announce();
  return result;
}

/** An update that changes nothing is the row lock that both databases have. */
export async function lockAccount({ db }: Work, userId: string): Promise<AccountRecord> {
  const account = await db
    .updateTable('accounts')
    .set((eb) => ({ displayName: eb.ref('displayName') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (!account) throw new Refusal('invalid_token');
  return account;
}
