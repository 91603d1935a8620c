import { readdir } from 'node:fs/promises';
import { guest } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, uploadPhoto, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { expect, test } from 'vitest';
import { outcomeOf, startTestServer } from './support/server';

const server = await startTestServer();
const seller = await verifiedSeller(server);
const isOnDisk = async (key) =>
  (await readdir(server.environment.MEDIA_DIRECTORY, { recursive: true })).join().includes(key);

async function replacePhoto(owner, product) {
  const photoKeys = [await uploadPhoto(owner)];
  await owner.api.patch(`/products/${product.id}`).send({ photoKeys }).expect(200);
}

test('an upload never attached is removed after a week', async () => {
  const key = await uploadPhoto(seller);
  await letTimePass(server, { days: 6 });
  expect(await isOnDisk(key)).toBe(true);
  await letTimePass(server, { days: 1 });
  expect(await isOnDisk(key)).toBe(false);
});

test('a product’s photo stays', async () => {
  const { photoKeys } = await addProduct(seller);
  await letTimePass(server, { days: 30 });
  expect(await isOnDisk(photoKeys[0])).toBe(true);
});

test('a photo taken off its product stops being public', async () => {
  const product = await addProduct(seller);
  await replacePhoto(seller, product);
  expect(await outcomeOf(guest(server).get(`/media/${product.photoKeys[0]}`))).toBe(
    '404 not_found',
  );
});

test('a photo that an order shows outlives its place on the product', async () => {
  const sale = await saleAt(server, 'delivered');
  await replacePhoto(sale.seller, sale.product);
  await letTimePass(server, { days: 30 });
  expect(await outcomeOf(guest(server).get(`/media/${sale.order.items[0].photoKey}`))).toBe('200');
});
