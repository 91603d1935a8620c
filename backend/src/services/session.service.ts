import type { Session } from '@yedina/contract/auth';
import type { Dependencies } from '../dependencies';
import { hashSecret, randomSecret } from '../lib/secrets';
import { daysAfter } from '../lib/time';
import {
  deleteSession,
  findSessionAccount,
  insertSession,
} from '../repositories/session.repository';
import { getAccount, updateUser, type Account } from '../repositories/user.repository';
import { describeUser } from './user.service';

const sessionDays = 365;

export async function openSession(dependencies: Dependencies, userId: string): Promise<Session> {
  const { database, clock } = dependencies;
  const token = await issueToken(dependencies, userId, daysAfter(clock.now(), sessionDays));
  return { token, user: await describeUser(dependencies, await getAccount(database, userId)) };
}

export async function issueToken(
  { database }: Dependencies,
  userId: string,
  expiresAt: Date,
): Promise<string> {
  const token = randomSecret();
  await insertSession(database, { tokenHash: hashSecret(token), userId, expiresAt });
  return token;
}

export function findSessionUser(
  { database, clock }: Dependencies,
  token: string,
): Promise<Account | undefined> {
  return findSessionAccount(database, hashSecret(token), clock.now());
}

export async function closeSession(
  { database }: Dependencies,
  user: Account,
  token: string,
): Promise<void> {
  // The next person to hold this phone must not get this user's news.
  await updateUser(database, user.id, { pushToken: null });
  await deleteSession(database, hashSecret(token));
}
