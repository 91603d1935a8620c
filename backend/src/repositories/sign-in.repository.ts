import type { Provider } from '@yedina/contract/auth';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { signInAttempts as attempts, type SignInAttemptRow } from '../db/session.schema';

export async function insertSignInAttempt(
  database: Queryable,
  attempt: typeof attempts.$inferInsert,
): Promise<void> {
  await database.insert(attempts).values(attempt);
}

/** Gives nothing if no live attempt waits for a code under this state. */
export async function saveAuthorizationCode(
  database: Queryable,
  { provider, state }: { provider: Provider; state: string },
  answer: Pick<SignInAttemptRow, 'authorizationCode' | 'ticketHash'>,
  now: Date,
): Promise<SignInAttemptRow | undefined> {
  const [attempt] = await database
    .update(attempts)
    .set(answer)
    .where(
      and(
        eq(attempts.state, state),
        eq(attempts.provider, provider),
        isNull(attempts.authorizationCode),
        gt(attempts.expiresAt, now),
      ),
    )
    .returning();
  return attempt;
}

export async function spendTicket(
  database: Queryable,
  { ticketHash, phoneChallenge }: { ticketHash: string; phoneChallenge: string },
  now: Date,
): Promise<SignInAttemptRow | undefined> {
  const [attempt] = await database
    .update(attempts)
    .set({ ticketHash: null })
    .where(
      and(
        eq(attempts.ticketHash, ticketHash),
        eq(attempts.phoneChallenge, phoneChallenge),
        gt(attempts.expiresAt, now),
      ),
    )
    .returning();
  return attempt;
}

/** False unless we issued this nonce and nobody has used it yet. */
export async function spendNonce(
  database: Queryable,
  { provider, nonce }: { provider: Provider; nonce: string },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(attempts)
    .where(
      and(eq(attempts.nonce, nonce), eq(attempts.provider, provider), gt(attempts.expiresAt, now)),
    );
  return rowCount === 1;
}

export async function deleteExpiredSignInAttempts(database: Queryable, now: Date): Promise<void> {
  await database.delete(attempts).where(lte(attempts.expiresAt, now));
}
