import { saleAt } from '@yedina/dev/scenarios/sales';
import { launchAs } from '../support/app';
import { startServer } from '../support/server';
import { expectText, tap } from '../support/user';

const server = startServer();

test('Deletion: the account is removed, and its reviews show "Former user"', async () => {
  const { buyer, order, product } = await saleAt(server, 'delivered');
  await buyer.api.post(`/orders/${order.id}/reviews`).send({ productId: product.id, stars: 4 });
  await launchAs(buyer);

  await tap('Settings', 'Delete my data', 'Delete my account', 'Delete for good');

  await tap('Look around first', /^Tapis margoum/);
  await expectText('Former user');
  expect((await buyer.api.get('/me')).status).toBe(401);
});
