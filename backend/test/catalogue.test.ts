import { guest } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { expect, test } from 'vitest';
import {
  idsOf,
  outcomeOf,
  queryRows,
  readToTheEnd,
  startTestServer,
  times,
} from './support/server';

const server = await startTestServer();
const browse = (query) => guest(server).get('/products').query(query);

test('a category lists its own published products, newest first', async () => {
  const seller = await verifiedSeller(server);
  const older = await addProduct(seller, { category: 'pottery' });
  await addProduct(seller, { category: 'bags' });
  await addProduct(seller, { category: 'pottery', status: 'draft' });
  const newer = await addProduct(seller, { category: 'pottery' });
  expect(await idsOf(browse({ category: 'pottery' }))).toEqual([newer.id, older.id]);
});

test('paging gives each product once, even those published in the same millisecond', async () => {
  const seller = await verifiedSeller(server);
  const products = await times(7, () => addProduct(seller));
  await queryRows(server, 'update products set published_at = now() where shop_id = $1', [
    seller.shop.id,
  ]);
  const listed = await readToTheEnd((cursor) =>
    browse({ shopId: seller.shop.id, limit: 3, cursor }),
  );
  expect(listed.map(({ id }) => id).toSorted()).toEqual(products.map(({ id }) => id).toSorted());
});

test('a product published between two pages repeats nothing on the second', async () => {
  const seller = await verifiedSeller(server);
  const oldest = await addProduct(seller);
  await addProduct(seller);
  const query = { shopId: seller.shop.id, limit: 1 };
  const { body: firstPage } = await browse(query);
  await addProduct(seller);
  expect(await idsOf(browse({ ...query, cursor: firstPage.nextCursor }))).toEqual([oldest.id]);
});

test.each([{ cursor: 'nonsense' }, { limit: 51 }, { category: 'cars' }, { shopId: '1' }])(
  '%j is refused',
  async (query) => {
    expect(await outcomeOf(browse(query))).toBe('422 invalid_input');
  },
);

test('a filter left blank counts as left out', async () => {
  expect(await idsOf(guest(server).get('/products?q=&category=&shopId=&sort=&cursor='))).toEqual(
    await idsOf(guest(server).get('/products')),
  );
});
