import { createHash } from 'node:crypto';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Identity, IdentityProvider } from './identity.gateway';

export interface OpenIdSettings {
  clientId: string;
  clientSecret: string;
  issuers: string[];
  authorizationUrl: string;
  tokenUrl: string;
  keysUrl: string;
  scope: string;
}

const tokenAnswerSchema = z.object({ id_token: z.string() });

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  name: z.string().nullish(),
  email: z.string().nullish(),
  picture: z.string().nullish(),
});

/** OpenID Connect's code flow with PKCE, which Google and Facebook both speak. */
export function createOpenIdProvider(settings: OpenIdSettings): IdentityProvider {
  const keys = createRemoteJWKSet(new URL(settings.keysUrl));
  return {
    authorizationUrl: ({ redirectUrl, state, nonce, codeVerifier }) =>
      withQuery(settings.authorizationUrl, {
        response_type: 'code',
        client_id: settings.clientId,
        redirect_uri: redirectUrl,
        scope: settings.scope,
        state,
        nonce,
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
      }),
    exchangeCode: ({ redirectUrl, code, codeVerifier }) =>
      requestIdToken(settings.tokenUrl, {
        grant_type: 'authorization_code',
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        redirect_uri: redirectUrl,
        code,
        code_verifier: codeVerifier,
      }),
    verifyIdToken: (idToken, now) => verifyIdToken(settings, keys, idToken, now),
    downloadPhoto,
  };
}

function withQuery(address: string, query: Record<string, string>): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

async function requestIdToken(tokenUrl: string, form: Record<string, string>): Promise<string> {
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams(form),
    signal: AbortSignal.timeout(10_000),
  });
  if (!response.ok) throw new Error(`The token endpoint answered ${response.status}`);
  return tokenAnswerSchema.parse(await response.json()).id_token;
}

async function verifyIdToken(
  settings: OpenIdSettings,
  keys: JWTVerifyGetKey,
  idToken: string,
  now: Date,
): Promise<Identity> {
  const { payload } = await jwtVerify(idToken, keys, {
    algorithms: ['RS256'],
    issuer: settings.issuers,
    audience: settings.clientId,
    requiredClaims: ['exp'],
    currentDate: now,
    clockTolerance: '1 minute',
  });
  const claims = claimsSchema.parse(payload);
  return {
    subject: claims.sub,
    nonce: claims.nonce,
    name: claims.name?.trim() || null,
    email: claims.email || null,
    photoUrl: claims.picture || null,
  };
}

async function downloadPhoto(photoUrl: string): Promise<Buffer> {
  const response = await fetch(photoUrl, { signal: AbortSignal.timeout(3000) });
  if (!response.ok) throw new Error(`The profile photo's address answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
