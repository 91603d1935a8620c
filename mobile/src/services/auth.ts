import {
  providerTokenSchema,
  sessionSchema,
  signInAttemptSchema,
  type Session,
  type SignInAttempt,
  type SignInStart,
  type TicketExchange,
} from '@yedina/contract/auth';
import type { Preferences } from '@yedina/contract/user';
import { noAnswer, type Api } from './api';

export function startSignIn(api: Api, start: SignInStart): Promise<SignInAttempt> {
  return api.post(signInAttemptSchema, '/auth/attempts', start);
}

export async function signInWithTicket(
  api: Api,
  exchange: TicketExchange,
  preferences: Partial<Preferences>,
): Promise<Session> {
  const providerToken = await api.post(providerTokenSchema, '/auth/tickets', exchange);
  return api.post(sessionSchema, '/auth/social', { ...providerToken, preferences });
}

export function endSession(api: Api): Promise<void> {
  return api.send(noAnswer, { method: 'delete', url: '/auth/session' });
}
