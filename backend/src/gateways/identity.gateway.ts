/** All that Yedina takes from a social account. */
export interface Identity {
  subject: string;
  nonce: string;
  name: string | null;
  email: string | null;
  photoUrl: string | null;
}

interface AuthorizationRequest {
  redirectUrl: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

interface CodeExchange {
  redirectUrl: string;
  code: string;
  codeVerifier: string;
}

export interface IdentityProvider {
  authorizationUrl(request: AuthorizationRequest): string;
  /** Trades the code that the browser brought back for an ID token. */
  exchangeCode(exchange: CodeExchange): Promise<string>;
  /** Rejects unless the token's signature, issuer, audience and expiry all hold. */
  verifyIdToken(idToken: string, now: Date): Promise<Identity>;
  downloadPhoto(photoUrl: string): Promise<Buffer>;
}
