import { signUp } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { beforeEach, expect, test } from 'vitest';
import { idsOf, startTestServer } from './support/server';

const server = await startTestServer();
const seller = await verifiedSeller(server);
let shopper, product;
beforeEach(async () => {
  shopper = await signUp(server, 'shopper');
  product = await addProduct(seller);
  await shopper.api.put(`/me/favourites/${product.id}`);
});

test('a product chosen twice is one favourite', async () => {
  await shopper.api.put(`/me/favourites/${product.id}`);
  expect(await idsOf(shopper.api.get('/me/favourites'))).toEqual([product.id]);
});

test('a favourite can be taken back', async () => {
  await shopper.api.delete(`/me/favourites/${product.id}`);
  expect(await idsOf(shopper.api.get('/me/favourites'))).toEqual([]);
});

test('a favourite taken off sale is not shown', async () => {
  await seller.api.patch(`/products/${product.id}`).send({ status: 'hidden' });
  expect(await idsOf(shopper.api.get('/me/favourites'))).toEqual([]);
});

test('favourites are each user’s own', async () => {
  const other = await signUp(server, 'shopper');
  expect((await other.api.get(`/me/favourites/${product.id}`)).body).toEqual({
    isFavourite: false,
  });
});
