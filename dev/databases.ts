import { randomBytes } from 'node:crypto';
import { createLogger } from '@yedina/backend/config/logger';
import { openDatabase } from '@yedina/backend/db/database';
import { escapeIdentifier, type Pool } from 'pg';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await administer(databaseUrl, async (server, name) => {
    const { rowCount } = await server.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await server.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await administer(databaseUrl, async (server, name) => {
    await server.query(`drop database if exists ${escapeIdentifier(name)} with (force)`);
  });
}

/** The address of a database that does not exist yet, on the same server. */
export function temporaryDatabaseUrl(databaseUrl: string): string {
  return withDatabaseName(databaseUrl, `yedina_temporary_${randomBytes(6).toString('hex')}`);
}

function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function administer(
  databaseUrl: string,
  run: (server: Pool, name: string) => Promise<void>,
): Promise<void> {
  const { $client: server } = await openDatabase(
    withDatabaseName(databaseUrl, 'postgres'),
    createLogger('silent'),
  );
  try {
    await run(server, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await server.end();
  }
}
