import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export function countOf(filter: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${filter})`.mapWith(Number);
}

/** 0 over no rows. */
export function sumOf(amount: PgColumn, filter: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${filter}), 0)`.mapWith(Number);
}
