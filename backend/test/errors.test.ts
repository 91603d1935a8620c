import { guest, signUp } from '@yedina/dev/scenarios/people';
import { expect, test } from 'vitest';
import { createLogger } from '../src/config/logger';
import { updateUser } from '../src/repositories/user.repository';
import { outcomeOf, startTestServer } from './support/server';

const server = await startTestServer();
const user = await signUp(server, 'shopper');

test.each([
  ['ar-TN,fr;q=0.8', 'يرجى تسجيل الدخول للمواصلة.'],
  ['en-GB', 'Sign in to continue.'],
  ['de', 'Connectez-vous pour continuer.'],
])('Accept-Language %s gets "%s"', async (languages, message) => {
  const { body } = await guest(server).get('/me').set('Accept-Language', languages);
  expect(body).toEqual({ error: { code: 'sign_in_needed', message } });
});

test('an unknown address answers in the same shape', async () => {
  expect(await outcomeOf(guest(server).get('/nowhere'))).toBe('404 not_found');
});

test('broken JSON is the caller’s fault', async () => {
  expect(await outcomeOf(user.api.patch('/me').type('json').send('{"locale":'))).toBe(
    '422 unreadable_request',
  );
});

test('a body past the limit is refused with that limit', async () => {
  const { body } = await user.api
    .patch('/me')
    .send({ companyName: 'a'.repeat(100_000) })
    .expect(413);
  expect(body.error.message).toBe('The request is larger than 100 kB.');
});

test('the log of a failed query holds none of its values', async () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  await updateUser(server.dependencies.database, user.id, {
    name: null,
    email: 'private@example.com',
  }).catch((error) => logger.error({ err: error }, 'A request failed'));
  expect(lines).toEqual([expect.stringContaining('not-null')]);
  expect(lines[0]).not.toContain('private@example.com');
});
