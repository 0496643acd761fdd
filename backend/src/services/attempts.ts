import type { Context } from '../context';

/** Counts an attempt in the database, where every node sees it. */
export function countAttempt(db: Context['db'], address: string, now: number, windowMs: number) {
  return db
    .insertInto('attempts')
    .values({ address, count: 1, resetsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('address').doUpdateSet((eb) => {
        const ifOpen = eb.case().when('attempts.resetsAt', '>', now);
        return {
          count: ifOpen
            .then(eb('attempts.count', '+', 1))
            .else(eb.ref('excluded.count'))
            .end(),
          resetsAt: ifOpen.then(eb.ref('attempts.resetsAt')).else(eb.ref('excluded.resetsAt')).end(),
        };
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
}
