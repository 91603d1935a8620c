import type { Dependencies } from '../dependencies';
import { StartupFailure } from '../errors/startup-failure';
import type { IdentityProvider } from '../gateways/identity.gateway';
import { createOpenIdProvider } from '../gateways/open-id.gateway';
import type { Environment } from './environment';

/** A provider without an id is left out, and its button tells the user that it is unavailable. */
export function createIdentityProviders(
  environment: Environment,
): Dependencies['identityProviders'] {
  return { google: createGoogle(environment), facebook: createFacebook(environment) };
}

function createGoogle(environment: Environment): IdentityProvider | null {
  if (!environment.GOOGLE_CLIENT_ID) return null;
  return createOpenIdProvider({
    clientId: environment.GOOGLE_CLIENT_ID,
    clientSecret: requireSecret(environment, 'GOOGLE_CLIENT_SECRET'),
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    // Families share phones, so Google is told to ask which account is meant.
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth?prompt=select_account',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    scope: 'openid email profile',
  });
}

function createFacebook(environment: Environment): IdentityProvider | null {
  if (!environment.FACEBOOK_APP_ID) return null;
  const version = environment.FACEBOOK_GRAPH_VERSION;
  return createOpenIdProvider({
    clientId: environment.FACEBOOK_APP_ID,
    clientSecret: requireSecret(environment, 'FACEBOOK_APP_SECRET'),
    issuers: ['https://www.facebook.com'],
    authorizationUrl: `https://www.facebook.com/${version}/dialog/oauth`,
    tokenUrl: `https://graph.facebook.com/${version}/oauth/access_token`,
    keysUrl: 'https://www.facebook.com/.well-known/oauth/openid/jwks/',
    scope: 'openid email public_profile',
  });
}

function requireSecret(
  environment: Environment,
  name: 'GOOGLE_CLIENT_SECRET' | 'FACEBOOK_APP_SECRET',
): string {
  const secret = environment[name];
  if (!secret) throw new StartupFailure(`Set ${name}, or unset the id that goes with it.`);
  return secret;
}
