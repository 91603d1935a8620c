import { guest } from '@yedina/dev/scenarios/people';
import { pendingSeller } from '@yedina/dev/scenarios/shops';
import { launchAs } from '../support/app';
import { prepareProduct } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, tap } from '../support/user';

const server = startServer();

test('Unverified shop: publishing is blocked, and a message explains verification', async () => {
  await launchAs(await pendingSeller(server));
  await prepareProduct();

  await tap('Publish');

  await expectText(/^A moderator must first verify that your shop belongs to an association/);
  expect((await guest(server).get('/products')).body.items).toEqual([]);
});
