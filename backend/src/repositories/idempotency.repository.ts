import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { idempotencyKeys } from '../db/idempotency.schema';

interface KeyUse {
  userId: string;
  operation: string;
  key: string;
}

function matches({ userId, operation, key }: KeyUse): SQL | undefined {
  return and(
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.operation, operation),
    eq(idempotencyKeys.key, key),
  );
}

/** False if the key is already used. While another transaction holds it, this waits. */
export async function claimKey(transaction: Transaction, use: KeyUse, now: Date): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(idempotencyKeys)
    .values({ ...use, createdAt: now })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function saveCreatedIds(
  transaction: Transaction,
  use: KeyUse,
  createdIds: string[],
): Promise<void> {
  await transaction.update(idempotencyKeys).set({ createdIds }).where(matches(use));
}

export async function findCreatedIds(
  database: Queryable,
  use: KeyUse,
): Promise<string[] | undefined> {
  const [row] = await database.select().from(idempotencyKeys).where(matches(use));
  return row?.createdIds;
}

export async function deleteKeysUsedBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(idempotencyKeys).where(lte(idempotencyKeys.createdAt, cutoff));
}
