import { payOnline, placeOrder } from '@yedina/dev/scenarios/orders';
import { personWith, signUp } from '@yedina/dev/scenarios/people';
import { namedBusiness } from '@yedina/dev/scenarios/projects';
import { addProduct, pendingSeller, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { describe, expect, test } from 'vitest';
import { makeModerator } from '../src/services/user.service';
import { outcomeOf, startTestServer } from './support/server';
import { signInThroughProvider } from './support/sign-in';

const server = await startTestServer();
const { database } = server.dependencies;

describe('choosing a role', () => {
  test('a user can change their mind', async () => {
    const user = await signUp(server, 'shopper');
    const { body } = await user.api.patch('/me').send({ role: 'artisan' });
    expect(body.role).toBe('artisan');
  });

  test('the owner of a shop cannot', async () => {
    const seller = await pendingSeller(server);
    expect(await outcomeOf(seller.api.patch('/me').send({ role: 'shopper' }))).toBe(
      '422 role_locked',
    );
  });

  test('nobody can choose to be a moderator', async () => {
    const user = await signUp(server, 'shopper');
    expect(await outcomeOf(user.api.patch('/me').send({ role: 'moderator' }))).toBe(
      '422 invalid_input',
    );
  });
});

describe('the command that makes a moderator', () => {
  test('finds a Google account by its e-mail, in any letter case', async () => {
    const session = await signInThroughProvider(server, 'google');
    await makeModerator(database, session.user.email.toUpperCase());
    const { body } = await personWith(server, session).api.get('/me');
    expect(body.role).toBe('moderator');
  });

  test('says so when nobody matches', async () => {
    await expect(makeModerator(database, 'nobody@example.com')).rejects.toThrow(
      /must sign in once/,
    );
  });

  test('refuses the owner of a shop', async () => {
    const seller = await pendingSeller(server);
    await expect(makeModerator(database, seller.id)).rejects.toThrow(/owns a shop/);
  });
});

test('a certificate fixes the role, even one changed before paying', async () => {
  const business = await namedBusiness(server);
  const order = await placeOrder(business, await addProduct(await verifiedSeller(server)));
  await business.api.patch('/me').send({ role: 'shopper' }).expect(200);
  await payOnline(business, order);
  expect(await outcomeOf(business.api.patch('/me').send({ role: 'artisan' }))).toBe(
    '422 role_locked',
  );
});
