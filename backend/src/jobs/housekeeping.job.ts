import type { Dependencies } from '../dependencies';
import { daysBefore } from '../lib/time';
import { deleteKeysUsedBefore } from '../repositories/idempotency.repository';
import { deleteExpiredSessions } from '../repositories/session.repository';
import { deleteExpiredSignInAttempts } from '../repositories/sign-in.repository';

/** A phone may hold an unanswered request for as long as it stays without a network. */
const idempotencyDays = 90;

export async function clearExpiredRecords({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  await deleteExpiredSignInAttempts(database, now);
  await deleteKeysUsedBefore(database, daysBefore(now, idempotencyDays));
}
