import type { Transaction } from '../db/database';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found } from '../errors/refusal';
import { claimKey, findCreatedIds, saveCreatedIds } from '../repositories/idempotency.repository';
import { onlyRow } from '../repositories/rows';
import type { Account } from '../repositories/user.repository';
import { waitForTurn } from './user-lock.service';

/** A user asking for something to be created, with the key that makes a retry harmless. */
export interface Creator {
  user: Account;
  idempotencyKey?: string;
}

/** Runs `create` in a transaction. The same key from the same user gets the first result back. */
export function createAllOnce(
  { database, clock }: Dependencies,
  { user, idempotencyKey }: Creator,
  operation: string,
  create: (transaction: Transaction) => Promise<string[]>,
): Promise<string[]> {
  return inTransaction(database, async (transaction) => {
    await waitForTurn(transaction, user.id);
    if (!idempotencyKey) return create(transaction);

    const use = { userId: user.id, operation, key: idempotencyKey };
    const isFirstUse = await claimKey(transaction, use, clock.now());
    if (!isFirstUse) return found(await findCreatedIds(transaction, use));

    const ids = await create(transaction);
    await saveCreatedIds(transaction, use, ids);
    return ids;
  });
}

export async function createOnce(
  dependencies: Dependencies,
  creator: Creator,
  operation: string,
  create: (transaction: Transaction) => Promise<string>,
): Promise<string> {
  return onlyRow(
    await createAllOnce(dependencies, creator, operation, async (transaction) => [
      await create(transaction),
    ]),
  );
}
