import type { Provider } from '@yedina/contract/auth';
import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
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

/** False if the account has been deleted. */
export async function lockUser(transaction: Transaction, userId: string): Promise<boolean> {
  const locked = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .for('no key update');
  return locked.length > 0;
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
  ifNew: Pick<typeof users.$inferInsert, 'provider' | 'subject' | 'locale' | 'createdAt'>,
  details: Pick<UserRow, 'name'> & Partial<UserRow>,
): Promise<UserRow> {
  return onlyRow(
    await database
      .insert(users)
      .values({ ...ifNew, ...details })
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

/** Also makes anyone else who claims this token wait for the end of the transaction. */
export async function releasePushToken(transaction: Transaction, pushToken: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`);
  await transaction.update(users).set({ pushToken: null }).where(eq(users.pushToken, pushToken));
}
