import type { Queryable } from '../db/database';

const statements = new WeakMap<Queryable, Map<string, unknown>>();

/**
 * On the busiest paths Drizzle takes longer to write a query than PostgreSQL to answer it. This
 * writes it once for each `shape`. Whatever differs between calls must be a `sql.placeholder`.
 */
export function builtOnce<Statement>(
  database: Queryable,
  shape: string,
  build: () => { prepare(name: string): Statement },
): Statement {
  const built = statements.get(database) ?? new Map<string, unknown>();
  statements.set(database, built);
  // Unnamed, so that PostgreSQL still plans for the values: a rare word and a common one differ.
  if (!built.has(shape)) built.set(shape, build().prepare(''));
  return built.get(shape) as Statement;
}
