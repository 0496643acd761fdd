import { setImmediate } from 'node:timers/promises';

import type { Context } from '../context';
import { transact, transactAll, type Job } from './transaction';

const MOST_JOBS = 64;

interface Group {
  jobs: Job<unknown>[];
  /** Undefined if the group failed and was rolled back. */
  results: Promise<unknown[] | undefined>;
}

const gathering = new WeakMap<Context, Group>();

function startGroup(context: Context): Group {
  const jobs: Group['jobs'] = [];
  const results = setImmediate().then(() => {
    if (gathering.get(context)?.jobs === jobs) gathering.delete(context);
    return transactAll(context, jobs).catch((error) => {
      if (jobs.length === 1) throw error;
      return undefined;
    });
  });
  gathering.set(context, { jobs, results });
  return { jobs, results };
}

/**
 * Like `transact`, but on SQLite the jobs that arrive in one turn of the event loop share a commit, and with it
 * the wait for the disk. If that fails, each job runs again alone. PostgreSQL groups its commits by itself.
 */
export async function transactWithOthers<Result>(context: Context, job: Job<Result>): Promise<Result> {
  if (context.dialect !== 'sqlite') return transact(context, job);
  const open = gathering.get(context);
  const group = open && open.jobs.length < MOST_JOBS ? open : startGroup(context);
  const place = group.jobs.push(job) - 1;
  const results = await group.results;
  return results ? (results[place] as Result) : transact(context, job);
}
