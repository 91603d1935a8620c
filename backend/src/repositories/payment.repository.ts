import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { paymentAttempts as attempts, type PaymentAttemptRow } from '../db/payment.schema';

const isUndecided = inArray(attempts.status, ['open', 'abandoned']);

/** Gives nothing if the order already has an open attempt. */
export async function insertAttempt(
  database: Queryable,
  attempt: typeof attempts.$inferInsert,
): Promise<PaymentAttemptRow | undefined> {
  const [row] = await database.insert(attempts).values(attempt).onConflictDoNothing().returning();
  return row;
}

export function findAttempt(
  database: Queryable,
  attemptId: string,
): Promise<PaymentAttemptRow | undefined> {
  return findAttemptWhere(database, eq(attempts.id, attemptId));
}

export function findAttemptByRef(
  database: Queryable,
  paymentRef: string,
): Promise<PaymentAttemptRow | undefined> {
  return findAttemptWhere(database, eq(attempts.paymentRef, paymentRef));
}

export function findOpenAttempt(
  database: Queryable,
  orderId: string,
): Promise<PaymentAttemptRow | undefined> {
  return findAttemptWhere(
    database,
    and(eq(attempts.orderId, orderId), eq(attempts.status, 'open')),
  );
}

async function findAttemptWhere(
  database: Queryable,
  filter: SQL | undefined,
): Promise<PaymentAttemptRow | undefined> {
  const [attempt] = await database.select().from(attempts).where(filter);
  return attempt;
}

/** Those whose page may still take money: of one order, or of all. */
export function findUndecidedAttempts(
  database: Queryable,
  orderId?: string,
): Promise<PaymentAttemptRow[]> {
  return database
    .select()
    .from(attempts)
    .where(and(isUndecided, orderId ? eq(attempts.orderId, orderId) : undefined))
    .orderBy(attempts.createdAt);
}

export async function closeAttempt(
  database: Queryable,
  attemptId: string,
  status: 'abandoned' | 'expired',
): Promise<void> {
  await database
    .update(attempts)
    .set({ status })
    .where(and(eq(attempts.id, attemptId), isUndecided));
}

/** True the first time only, however often the news of one payment arrives. */
export async function markAttemptPaid(
  transaction: Transaction,
  attemptId: string,
  capturedMillimes: number,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(attempts)
    .set({ status: 'paid', capturedMillimes })
    .where(and(eq(attempts.id, attemptId), ne(attempts.status, 'paid')));
  return rowCount === 1;
}
