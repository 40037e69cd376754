import type { Db } from './database';

/**
 * Builds a query once per database and `variant`, for hot paths: Drizzle takes longer to build a small
 * query than SQLite takes to run it. Values that change between calls must be placeholders.
 */
export function definePreparedQuery<Prepared, Variant = void>(
  buildQuery: (db: Db, variant: Variant) => { prepare(): Prepared },
): (db: Db, variant: Variant) => Prepared {
  const queriesByDb = new WeakMap<Db, Map<Variant, Prepared>>();
  return (db, variant) => {
    const queries = queriesByDb.get(db) ?? new Map<Variant, Prepared>();
    const query = queries.get(variant) ?? buildQuery(db, variant).prepare();
    queriesByDb.set(db, queries.set(variant, query));
    return query;
  };
}
