import type {
  Provider,
  ProviderToken,
  Session,
  SignInAttempt,
  SignInStart,
  SocialSignIn,
  TicketExchange,
} from '@yedina/contract/auth';
import type { Locale } from '@yedina/contract/locale';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../errors/refusal';
import type { Identity, IdentityProvider } from '../gateways/identity.gateway';
import { hashSecret, randomSecret } from '../lib/secrets';
import { minutesAfter } from '../lib/time';
import {
  insertSignInAttempt,
  saveAuthorizationCode,
  spendNonce,
  spendTicket,
} from '../repositories/sign-in.repository';
import { findAccountByIdentity } from '../repositories/user.repository';
import { issueToken, openSession } from './session.service';
import { enrolIdentity } from './user.service';

// Long enough to type a password and a second factor with a screen reader.
const attemptMinutes = 20;

/** First step: the phone asks where to send its browser. */
export async function startSignIn(
  dependencies: Dependencies,
  { provider, challenge }: SignInStart,
  returnUrl?: string,
): Promise<SignInAttempt> {
  const identityProvider = requireProvider(dependencies, provider);
  const secrets = { state: randomSecret(), nonce: randomSecret(), codeVerifier: randomSecret() };
  await insertSignInAttempt(dependencies.database, {
    ...secrets,
    provider,
    returnUrl,
    phoneChallenge: challenge,
    expiresAt: minutesAfter(dependencies.clock.now(), attemptMinutes),
  });
  const redirectUrl = callbackUrl(dependencies, provider);
  return { authorizationUrl: identityProvider.authorizationUrl({ ...secrets, redirectUrl }) };
}

/** Second step: the browser brings the provider's code, and takes a ticket back to the app. */
export async function issueTicket(
  { database, clock }: Dependencies,
  answer: { provider: Provider; state: string; code?: string },
): Promise<{ ticket: string | null; returnUrl: string | null } | undefined> {
  const ticket = answer.code ? randomSecret() : null;
  const saved = {
    authorizationCode: answer.code ?? null,
    ticketHash: ticket && hashSecret(ticket),
  };
  const attempt = await saveAuthorizationCode(database, answer, saved, clock.now());
  return attempt && { ticket, returnUrl: attempt.returnUrl };
}

/** Third step. Any app can catch the link, so a ticket is worthless without the verifier. */
export async function exchangeTicket(
  dependencies: Dependencies,
  { ticket, verifier }: TicketExchange,
): Promise<ProviderToken> {
  const proof = { ticketHash: hashSecret(ticket), phoneChallenge: hashSecret(verifier) };
  const attempt = await spendTicket(dependencies.database, proof, dependencies.clock.now());
  if (!attempt?.authorizationCode) throw new Refusal('sign_in_failed');

  const { provider, authorizationCode: code, codeVerifier } = attempt;
  const idToken = await requireProvider(dependencies, provider)
    .exchangeCode({ code, codeVerifier, redirectUrl: callbackUrl(dependencies, provider) })
    .catch((error: unknown) => refuseSignIn(dependencies, error));
  return { provider, idToken };
}

/** An ID token proves who someone is if it verifies, and its nonce is ours and unused. */
async function proveIdentity(
  dependencies: Dependencies,
  { provider, idToken }: ProviderToken,
): Promise<Identity> {
  const now = dependencies.clock.now();
  const identity = await requireProvider(dependencies, provider)
    .verifyIdToken(idToken, now)
    .catch((error: unknown) => refuseSignIn(dependencies, error));
  const isFresh = await spendNonce(dependencies.database, { provider, nonce: identity.nonce }, now);
  if (!isFresh) throw new Refusal('sign_in_failed');

  return identity;
}

/** Last step: the phone hands the ID token in, and gets a session. */
export async function signInWithIdToken(
  dependencies: Dependencies,
  { provider, idToken, preferences }: SocialSignIn,
  phoneLocale: Locale,
): Promise<Session> {
  const identity = await proveIdentity(dependencies, { provider, idToken });
  const identityProvider = requireProvider(dependencies, provider);
  const userId = await enrolIdentity(dependencies, {
    provider,
    identityProvider,
    identity,
    preferences,
    phoneLocale,
  });
  return openSession(dependencies, userId);
}

/** The last two steps, for a web page: a token good for minutes, or null. It makes no account. */
export async function signInBriefly(
  dependencies: Dependencies,
  exchange: TicketExchange,
): Promise<string | null> {
  const providerToken = await exchangeTicket(dependencies, exchange);
  const { subject } = await proveIdentity(dependencies, providerToken);
  const account = await findAccountByIdentity(
    dependencies.database,
    providerToken.provider,
    subject,
  );
  if (!account) return null;
  return issueToken(
    dependencies,
    account.id,
    minutesAfter(dependencies.clock.now(), attemptMinutes),
  );
}

function requireProvider(
  { identityProviders }: Dependencies,
  provider: Provider,
): IdentityProvider {
  const identityProvider = identityProviders[provider];
  if (!identityProvider) throw new Refusal('provider_unavailable');
  return identityProvider;
}

function callbackUrl({ settings }: Dependencies, provider: Provider): string {
  return `${settings.publicUrl}/auth/callback/${provider}`;
}

function refuseSignIn({ logger }: Dependencies, cause: unknown): never {
  logger.warn({ err: cause }, 'A sign-in was refused');
  throw new Refusal('sign_in_failed');
}
