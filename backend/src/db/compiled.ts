import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './schema';

class Slot {
  constructor(readonly index: number) {}
}

const statementNames = new Map<string, string>();

/** A name for SQL that `compiledOnce` built, under which PostgreSQL can keep its plan. */
export const statementNameOf = (sql: string) => statementNames.get(sql);

/**
 * Builds a hot query's SQL once instead of at each call, where building costs more than running. `build` gets
 * stand-ins for its arguments, so it may only pass them on as values.
 */
export function compiledOnce<Args extends unknown[], Row>(build: (db: Db, ...args: Args) => Compilable<Row>) {
  // A transaction shares its database's adapter, and the SQL differs between dialects.
  const byAdapter = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Db, ...args: Args): Promise<Row[]> => {
    const { adapter } = db.getExecutor();
    let query = byAdapter.get(adapter);
    if (!query) {
      query = build(db, ...(args.map((_, index) => new Slot(index)) as Args)).compile();
      byAdapter.set(adapter, query);
      if (!statementNames.has(query.sql)) statementNames.set(query.sql, `hot${statementNames.size}`);
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? args[value.index] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
