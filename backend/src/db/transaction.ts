import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import { drizzleSettings, type Database, type Transaction } from './database';

// Kept, since setting Drizzle up takes longer than most transactions.
const drizzles = new WeakMap<PoolClient, NodePgDatabase<typeof drizzleSettings.schema>>();

/**
 * Used in place of `database.transaction`, which never gives its connection back when `begin`
 * fails. A few cut connections would then leave the pool empty for good.
 */
export async function inTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await database.$client.connect();
  try {
    const onConnection = drizzles.get(connection) ?? drizzle(connection, drizzleSettings);
    drizzles.set(connection, onConnection);
    return await onConnection.transaction(run);
  } finally {
    connection.release();
  }
}
