import { guest, signUp } from '@yedina/dev/scenarios/people';
import { expect, test } from 'vitest';
import { outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer({ REQUESTS_PER_MINUTE: 3 });

async function exhaustedUser() {
  const user = await signUp(server, 'shopper');
  await times(3, () => user.api.get('/me').expect(200));
  return user;
}

test('a user past the limit is told to wait', async () => {
  expect(await outcomeOf((await exhaustedUser()).api.get('/me'))).toBe('429 too_many_requests');
});

test('another user behind the same address is not held up', async () => {
  await exhaustedUser();
  expect(await outcomeOf((await signUp(server, 'shopper')).api.get('/me'))).toBe('200');
});

test('guests behind one address share ten users’ allowance', async () => {
  const outcomes = await times(31, () => outcomeOf(guest(server).get('/products')));
  expect(outcomes.filter((outcome) => outcome === '200')).toHaveLength(30);
});
