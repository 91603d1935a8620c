import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { StartupFailure } from '../errors/startup-failure';
import { relationalSchema } from './relations';

export type Database = NodePgDatabase<typeof relationalSchema> & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

export const drizzleSettings = { schema: relationalSchema, casing: 'snake_case' } as const;

export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A dropped connection emits an error, which ends the process unless someone listens.
  const reportLoss = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', reportLoss).on('connect', (client) => client.on('error', reportLoss));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw unreachable(url, error as NodeJS.ErrnoException);
  }
  return drizzle(pool, drizzleSettings);
}

function unreachable(url: string, error: NodeJS.ErrnoException): StartupFailure {
  return new StartupFailure(
    `Cannot use PostgreSQL at ${new URL(url).host} (${error.message || error.code}). Start it, or set DATABASE_URL in .env.`,
  );
}
