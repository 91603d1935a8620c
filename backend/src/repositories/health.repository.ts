import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.execute(sql`select 1`);
}
