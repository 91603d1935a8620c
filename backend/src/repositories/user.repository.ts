import type { Provider } from '@yedina/contract/auth';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { certificates } from '../db/certificate.schema';
import type { Queryable, Transaction } from '../db/database';
import { projects } from '../db/project.schema';
import { shops } from '../db/shop.schema';
import { users, type UserRow } from '../db/user.schema';
import { onlyRow } from './rows';

/** A user, with the shop they own. */
export type Account = UserRow & { shopId: string | null };

export const accountColumns = { ...getTableColumns(users), shopId: shops.id };

export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  return onlyRow(
    await database
      .select(accountColumns)
      .from(users)
      .leftJoin(shops, eq(shops.ownerId, users.id))
      .where(eq(users.id, userId)),
  );
}

export async function lockAccount(transaction: Transaction, userId: string): Promise<Account> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  // Read after the wait, so that a shop opened meanwhile is seen.
  return getAccount(transaction, userId);
}

export async function findAccountByIdentity(
  database: Queryable,
  provider: Provider,
  subject: string,
): Promise<Account | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.provider, provider), eq(users.subject, subject)));
  return user && getAccount(database, user.id);
}

export async function hasBusinessRecords(database: Queryable, userId: string): Promise<boolean> {
  const records = await database
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.buyerId, userId))
    .unionAll(
      database
        .select({ id: certificates.id })
        .from(certificates)
        .where(eq(certificates.businessId, userId)),
    )
    .limit(1);
  return records.length > 0;
}

export function findUsersByEmailOrId(database: Queryable, emailOrId: string): Promise<UserRow[]> {
  const wanted = emailOrId.trim().toLowerCase();
  return database
    .select()
    .from(users)
    .where(or(eq(sql`lower(${users.email})`, wanted), eq(sql`${users.id}::text`, wanted)));
}

/** Makes the account of a social identity, or brings the existing one up to date. */
export async function upsertUser(
  database: Queryable,
  identity: { provider: Provider; subject: string; createdAt: Date },
  details: Pick<UserRow, 'name'> & Partial<UserRow>,
): Promise<UserRow> {
  return onlyRow(
    await database
      .insert(users)
      .values({ ...identity, ...details })
      .onConflictDoUpdate({ target: [users.provider, users.subject], set: details })
      .returning(),
  );
}

export async function updateUser(
  database: Queryable,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database.update(users).set(changes).where(eq(users.id, userId));
}

export async function releasePushToken(database: Queryable, pushToken: string): Promise<void> {
  await database.update(users).set({ pushToken: null }).where(eq(users.pushToken, pushToken));
}
