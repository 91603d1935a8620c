import { recordKeepingYears } from '@yedina/contract/deletion';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { daysBefore } from '../lib/time';
import {
  eraseOrphanedInboxItems,
  eraseSettledShops,
  purgeOrdersOfDeletedUsers,
} from '../repositories/erasure.repository';
import { deleteKeysUsedBefore } from '../repositories/idempotency.repository';
import { deleteExpiredSessions } from '../repositories/session.repository';
import { deleteExpiredSignInAttempts } from '../repositories/sign-in.repository';
import { forgetUnusedWords } from '../repositories/vocabulary.repository';
import { removeUnusedPhotos } from '../services/media.service';

/** A phone may hold an unanswered request for as long as it stays without a network. */
const idempotencyDays = 90;

export async function clearExpiredRecords(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  await deleteExpiredSignInAttempts(database, now);
  await deleteKeysUsedBefore(database, daysBefore(now, idempotencyDays));
  await inTransaction(database, (transaction) => eraseSettledShops(transaction, now));
  await purgeOrdersOfDeletedUsers(
    database,
    daysBefore(now, Math.ceil(recordKeepingYears * 365.25)),
  );
  await eraseOrphanedInboxItems(database);
  await forgetUnusedWords(database);
  await removeUnusedPhotos(dependencies);
}
