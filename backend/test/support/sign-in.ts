import { createHash, randomUUID } from 'node:crypto';
import { guest } from '@yedina/dev/scenarios/people';

export async function startAttempt(server, provider = 'google') {
  const verifier = randomUUID();
  const challenge = createHash('sha256').update(verifier).digest('hex');
  const { body } = await guest(server).post('/auth/attempts').send({ provider, challenge });
  return {
    verifier,
    authorizationUrl: body.authorizationUrl,
    nonce: new URL(body.authorizationUrl).searchParams.get('nonce'),
  };
}

/** Does the browser's part, and gives the link that leads back to the app. */
export async function chooseLogin(
  { authorizationUrl },
  form = { login: 'new', name: 'Amira Test' },
) {
  const page = await fetch(authorizationUrl, { method: 'POST', body: new URLSearchParams(form) });
  return new URL(/href="(yedina:[^"]+)"/.exec(await page.text())[1]);
}

export async function obtainTicket(server, provider, form) {
  const attempt = await startAttempt(server, provider);
  const link = await chooseLogin(attempt, form);
  return { ticket: link.searchParams.get('ticket'), verifier: attempt.verifier };
}

export async function signInThroughProvider(server, provider, form) {
  const token = await guest(server)
    .post('/auth/tickets')
    .send(await obtainTicket(server, provider, form));
  const session = await guest(server).post('/auth/social').send(token.body).expect(200);
  return session.body;
}

/** The body of `POST /auth/social`, with a token that is right but for these claims. */
export async function tokenWith(server, claims = {}, provider = 'google') {
  const { nonce } = await startAttempt(server, provider);
  return {
    provider,
    idToken: await server.identity.signIdToken(provider, {
      sub: randomUUID(),
      name: 'Amira Test',
      nonce,
      ...claims,
    }),
  };
}
