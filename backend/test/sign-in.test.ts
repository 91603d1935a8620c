import { guest, personWith, signUp } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { outcomeOf, queryRows, startTestServer } from './support/server';
import {
  chooseLogin,
  obtainTicket,
  signInThroughProvider,
  startAttempt,
  tokenWith,
} from './support/sign-in';

const server = await startTestServer();
const signIn = (body) => guest(server).post('/auth/social').send(body);
const exchange = (body) => guest(server).post('/auth/tickets').send(body);

describe('an account', () => {
  test('is made by the first sign-in, with no role yet', async () => {
    const { user } = await signInThroughProvider(server, 'google', {
      login: 'new',
      name: 'Amira Ben Salah',
    });
    expect(user).toMatchObject({
      name: 'Amira Ben Salah',
      role: null,
      email: expect.stringContaining('@'),
    });
  });

  test('is found again by the next sign-in', async () => {
    const first = await signInThroughProvider(server, 'google', { login: 'shopper' });
    const second = await signInThroughProvider(server, 'google', { login: 'shopper' });
    expect(second.user.id).toBe(first.user.id);
  });

  test('needs no e-mail: two Facebook users without one get an account each', async () => {
    const first = await signInThroughProvider(server, 'facebook');
    const second = await signInThroughProvider(server, 'facebook');
    expect([first.user.email, second.user.email]).toEqual([null, null]);
    expect(second.user.id).not.toBe(first.user.id);
  });

  test('is never merged with another provider’s that has the same e-mail', async () => {
    const claims = { sub: '42', email: 'same@example.com' };
    const onGoogle = await signIn(await tokenWith(server, claims, 'google'));
    const onFacebook = await signIn(await tokenWith(server, claims, 'facebook'));
    expect(onFacebook.body.user.id).not.toBe(onGoogle.body.user.id);
  });

  test('takes the settings chosen before sign-in', async () => {
    const { body } = await signIn({
      ...(await tokenWith(server)),
      preferences: { locale: 'ar', largeButtons: true },
    });
    expect(body.user).toMatchObject({ locale: 'ar', largeButtons: true, highContrast: false });
  });

  test('takes the phone’s language if none was chosen', async () => {
    const { body } = await signIn(await tokenWith(server)).set('Accept-Language', 'ar');
    expect(body.user.locale).toBe('ar');
  });

  test('gets a copy of the profile photo that only its owner can see', async () => {
    const { photoKeys } = await addProduct(await verifiedSeller(server));
    const { body } = await signIn(
      await tokenWith(server, { picture: `${server.url}/media/${photoKeys[0]}` }),
    );
    const copy = new URL(body.user.photoUrl).pathname;
    expect(await outcomeOf(personWith(server, body).api.get(copy))).toBe('200');
    expect(await outcomeOf(guest(server).get(copy))).toBe('404 not_found');
  });

  test('is made even when the profile photo cannot be had', async () => {
    const { body } = await signIn(await tokenWith(server, { picture: `${server.url}/gone.jpg` }));
    expect(body.user.photoUrl).toBeNull();
  });
});

describe('an ID token is refused', () => {
  test.each([
    ['from another issuer', { iss: 'https://issuer.example' }],
    ['meant for another app', { aud: 'another-app' }],
    ['once expired', { exp: 1_000_000 }],
    ['without an expiry', { exp: undefined }],
    ['with a nonce that we never issued', { nonce: 'invented' }],
    ['without a nonce', { nonce: undefined }],
  ])('%s', async (_when, claims) => {
    expect(await outcomeOf(signIn(await tokenWith(server, claims)))).toBe('401 sign_in_failed');
  });

  test('when signed with another key', async () => {
    const claims = decodeJwt((await tokenWith(server)).idToken);
    const { privateKey } = await generateKeyPair('RS256');
    const idToken = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
    expect(await outcomeOf(signIn({ provider: 'google', idToken }))).toBe('401 sign_in_failed');
  });

  test('when not signed', async () => {
    const idToken = new UnsecuredJWT(decodeJwt((await tokenWith(server)).idToken)).encode();
    expect(await outcomeOf(signIn({ provider: 'google', idToken }))).toBe('401 sign_in_failed');
  });

  test('the second time', async () => {
    const token = await tokenWith(server);
    await signIn(token).expect(200);
    expect(await outcomeOf(signIn(token))).toBe('401 sign_in_failed');
  });
});

describe('the ticket in the return link', () => {
  test('is useless without the phone’s verifier', async () => {
    const { ticket } = await obtainTicket(server);
    expect(await outcomeOf(exchange({ ticket, verifier: 'x'.repeat(40) }))).toBe(
      '401 sign_in_failed',
    );
  });

  test('works once', async () => {
    const ticket = await obtainTicket(server);
    await exchange(ticket).expect(200);
    expect(await outcomeOf(exchange(ticket))).toBe('401 sign_in_failed');
  });

  test('expires with its attempt', async () => {
    const ticket = await obtainTicket(server);
    server.clock.advance({ minutes: 21 });
    expect(await outcomeOf(exchange(ticket))).toBe('401 sign_in_failed');
  });

  test('is left out when the user says no to the provider', async () => {
    const link = await chooseLogin(await startAttempt(server), { login: 'refuse' });
    expect(link.href).toBe('yedina://sign-in');
  });
});

describe('a session', () => {
  test('ends on sign-out', async () => {
    const user = await signUp(server, 'shopper');
    await user.api.delete('/auth/session').expect(204);
    expect(await outcomeOf(user.api.get('/me'))).toBe('401 sign_in_needed');
  });

  test('ends after a year', async () => {
    const user = await signUp(server, 'shopper');
    server.clock.advance({ days: 366 });
    expect(await outcomeOf(user.api.get('/me'))).toBe('401 sign_in_needed');
  });

  test('leaves no usable token in the database', async () => {
    const { session } = await signUp(server, 'shopper');
    expect(JSON.stringify(await queryRows(server, 'select * from sessions'))).not.toContain(
      session.token,
    );
  });
});
