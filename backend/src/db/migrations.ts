import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database';

const migrationsFolder = fileURLToPath(new URL('../../drizzle', import.meta.url));
const journalTable = 'drizzle.__drizzle_migrations';

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder });
}

export async function isMigrated({ $client: pool }: Database): Promise<boolean> {
  const journal = await pool.query('select where to_regclass($1) is not null', [journalTable]);
  if (journal.rows.length === 0) return false;
  const applied = await pool.query(`select from ${journalTable}`);
  return applied.rows.length >= readMigrationFiles({ migrationsFolder }).length;
}
