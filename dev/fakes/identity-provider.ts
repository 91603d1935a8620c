import { createHash, randomUUID } from 'node:crypto';
import type { Dependencies } from '@yedina/backend/dependencies';
import type { OpenIdSettings } from '@yedina/backend/gateways/open-id.gateway';
import { localeOf } from '@yedina/backend/routes/request';
import { providers, type Provider } from '@yedina/contract/auth';
import type { Locale } from '@yedina/contract/locale';
import { roles } from '@yedina/contract/user';
import { Router, urlencoded } from 'express';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { loginPage } from './login-page';
import { ensureTestUser, testLogins, testSubject } from './test-logins';

export interface FakeIdentityProvider {
  routes: Router;
  settingsFor(provider: Provider): OpenIdSettings;
  /** A token as the provider would sign it, with these claims in place of the right ones. */
  signIdToken(provider: Provider, claims: JWTPayload): Promise<string>;
}

const authorizationSchema = z.object({
  redirect_uri: z.url(),
  state: z.string(),
  nonce: z.string(),
  code_challenge: z.string(),
});
const choiceSchema = z.object({
  login: z.enum([...roles, 'new', 'refuse']),
  name: z.string().optional(),
});
const exchangeSchema = z.object({
  code: z.string(),
  code_verifier: z.string(),
  client_secret: z.string(),
});

/** What each code that is still unused stands for. */
type Grants = Map<string, { challenge: string; claims: JWTPayload }>;

/** An OpenID provider that signs real tokens, so that development runs the real verification. */
export async function createFakeIdentityProvider(
  dependencies: Dependencies,
): Promise<FakeIdentityProvider> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [await exportJWK(publicKey)];
  const fake: FakeIdentityProvider = {
    routes: Router().get('/identity/keys', (_request, response) => response.json({ keys })),
    settingsFor: (provider) =>
      settingsAt(`${dependencies.settings.publicUrl}/dev/identity`, provider),
    signIdToken(provider, claims): Promise<string> {
      const { issuers, clientId } = fake.settingsFor(provider);
      const exp = Math.floor(dependencies.clock.now().getTime() / 1000) + 3600;
      return new SignJWT({ iss: issuers[0], aud: clientId, exp, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
  for (const provider of providers) {
    const grants: Grants = new Map();
    fake.routes.use(
      `/identity/${provider}`,
      urlencoded(),
      loginRoutes(dependencies, provider, grants),
      tokenRoute(fake, provider, grants),
    );
  }
  return fake;
}

function settingsAt(baseUrl: string, provider: Provider): OpenIdSettings {
  return {
    clientId: `yedina-on-${provider}`,
    clientSecret: 'test-secret',
    issuers: [`${baseUrl}/${provider}`],
    authorizationUrl: `${baseUrl}/${provider}/authorize`,
    tokenUrl: `${baseUrl}/${provider}/token`,
    keysUrl: `${baseUrl}/keys`,
    scope: 'openid email profile',
  };
}

function loginRoutes(dependencies: Dependencies, provider: Provider, grants: Grants): Router {
  return Router()
    .get('/authorize', (request, response) => {
      response.send(
        loginPage(provider, `${dependencies.settings.publicUrl}${request.originalUrl}`),
      );
    })
    .post('/authorize', async (request, response) => {
      const {
        redirect_uri: redirectUrl,
        state,
        nonce,
        code_challenge: challenge,
      } = authorizationSchema.parse(request.query);
      const person = await chosenPerson(
        dependencies,
        provider,
        choiceSchema.parse(request.body),
        request.get('Accept-Language') ? localeOf(request) : undefined,
      );
      const code = randomUUID();
      if (person) grants.set(code, { challenge, claims: { ...person, nonce } });
      const answer = new URLSearchParams(
        person ? { state, code } : { state, error: 'access_denied' },
      );
      response.redirect(303, `${redirectUrl}?${answer.toString()}`);
    });
}

async function chosenPerson(
  dependencies: Dependencies,
  provider: Provider,
  { login, name }: z.infer<typeof choiceSchema>,
  browserLocale?: Locale,
): Promise<JWTPayload | null> {
  if (login === 'refuse') return null;
  const sub = login === 'new' ? randomUUID() : testSubject(login);
  // Like a Facebook account opened with a phone number, ours give no e-mail.
  const email = provider === 'google' ? `${sub}@example.com` : undefined;
  if (login === 'new') return { sub, email, name };
  await ensureTestUser(dependencies, provider, login, browserLocale);
  return { sub, email, name: testLogins[provider][login] };
}

function tokenRoute(fake: FakeIdentityProvider, provider: Provider, grants: Grants): Router {
  return Router().post('/token', async (request, response) => {
    const {
      code,
      code_verifier: verifier,
      client_secret: secret,
    } = exchangeSchema.parse(request.body);
    const grant = grants.get(code);
    grants.delete(code);
    const isProven = grant?.challenge === createHash('sha256').update(verifier).digest('base64url');
    if (!isProven || secret !== fake.settingsFor(provider).clientSecret) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    response.json({ id_token: await fake.signIdToken(provider, grant.claims) });
  });
}
