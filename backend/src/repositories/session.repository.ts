import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { sessions } from '../db/session.schema';
import { shops } from '../db/shop.schema';
import { users } from '../db/user.schema';
import { builtOnce } from './built-once';
import { accountColumns, type Account } from './user.repository';

export async function insertSession(
  database: Queryable,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await database.insert(sessions).values(session);
}

export async function findSessionAccount(
  database: Queryable,
  tokenHash: string,
  now: Date,
): Promise<Account | undefined> {
  const [account] = await builtOnce(database, 'session', () =>
    database
      .select(accountColumns)
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(shops, eq(shops.ownerId, users.id))
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder('tokenHash')),
          gt(sessions.expiresAt, sql.placeholder('now')),
        ),
      ),
  ).execute({ tokenHash, now });
  return account;
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
}
