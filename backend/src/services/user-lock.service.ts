import type { Transaction } from '../db/database';
import { Refusal } from '../errors/refusal';
import { getAccount, lockUser, type Account } from '../repositories/user.repository';

/** Puts one user's changes in a line, so that none slips in behind the account's deletion. */
export async function waitForTurn(transaction: Transaction, userId: string): Promise<void> {
  if (!(await lockUser(transaction, userId))) throw new Refusal('sign_in_needed');
}

export async function lockAccount(transaction: Transaction, userId: string): Promise<Account> {
  await waitForTurn(transaction, userId);
  // Read after the wait, so that a shop opened meanwhile is seen.
  return getAccount(transaction, userId);
}
