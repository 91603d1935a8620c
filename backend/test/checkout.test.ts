import { address, checkoutOf, payOnline, placeOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { addProduct, readProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { beforeEach, describe, expect, test } from 'vitest';
import { idsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const seller = await verifiedSeller(server, { shippingMillimes: 7000 });
const otherSeller = await verifiedSeller(server, { shippingMillimes: 0 });
let buyer;
beforeEach(async () => {
  buyer = await signUp(server, 'shopper');
});

const line = (product, qty = 1) => ({ productId: product.id, qty });
const checkOut = (lines, expectedTotalMillimes) =>
  buyer.api.post('/orders').send({ lines, method: 'online', address, expectedTotalMillimes });

describe('the orders made', () => {
  test('are one for each shop, each with its own shipping', async () => {
    const rug = await addProduct(seller, { priceMillimes: 45_000 });
    const bowl = await addProduct(otherSeller, { priceMillimes: 10_000 });
    const { body } = await checkOut([line(rug), line(bowl, 2)], 72_000);
    expect(body.orders).toMatchObject([
      {
        shopId: seller.shop.id,
        subtotalMillimes: 45_000,
        shippingMillimes: 7000,
        totalMillimes: 52_000,
      },
      {
        shopId: otherSeller.shop.id,
        subtotalMillimes: 20_000,
        shippingMillimes: 0,
        totalMillimes: 20_000,
      },
    ]);
  });

  test('sum two lines of one product', async () => {
    const rug = await addProduct(seller, { priceMillimes: 1000 });
    const { body } = await checkOut([line(rug, 1), line(rug, 2)], 10_000);
    expect(body.orders[0].items).toMatchObject([{ qty: 3 }]);
  });

  test('take no stock until they are paid', async () => {
    const rug = await addProduct(seller, { stock: 5 });
    await placeOrder(buyer, rug);
    expect(await readProduct(buyer, rug)).toMatchObject({ stock: 5 });
  });

  test('keep their title and price when the product changes', async () => {
    const rug = await addProduct(seller, { title: 'Tapis', priceMillimes: 45_000 });
    const order = await placeOrder(buyer, rug);
    await seller.api
      .patch(`/products/${rug.id}`)
      .send({ title: 'Grand tapis', priceMillimes: 50_000 });
    expect(await payOnline(buyer, order)).toMatchObject({
      status: 'paid',
      items: [{ title: 'Tapis', unitMillimes: 45_000 }],
    });
  });

  test('have a short reference without look-alike characters', async () => {
    const order = await placeOrder(buyer, await addProduct(seller));
    expect(order.reference).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  });
});

describe('a checkout is refused', () => {
  test('with the new price when one has changed', async () => {
    const rug = await addProduct(seller, { title: 'Tapis', priceMillimes: 50_000 });
    const { body } = await checkOut([line(rug)], 52_000).expect(422);
    expect(body.error.fields).toEqual({
      'lines.0': 'Tapis: 50.000\u00A0TND, shipping 7.000\u00A0TND.',
    });
  });

  test('naming each line that cannot be had', async () => {
    const products = [
      await addProduct(seller, { stock: 9 }),
      await addProduct(seller, { title: 'Bol', stock: 1 }),
      await addProduct(seller, { title: 'Sac', stock: 0 }),
      await addProduct(seller, { title: 'Secret', status: 'draft' }),
    ];
    const { body } = await checkOut(
      products.map((product) => line(product, 2)),
      367_000,
    );
    expect(body.error.fields).toEqual({
      'lines.1': 'Bol: only 1 left.',
      'lines.2': 'Sac: sold out.',
      'lines.3': 'An item is no longer for sale.',
    });
  });

  test('as a whole when one of its shops is the buyer’s own', async () => {
    buyer = await verifiedSeller(server);
    const lines = [line(await addProduct(seller)), line(await addProduct(buyer))];
    expect(await outcomeOf(checkOut(lines, 104_000))).toBe('422 own_shop');
    expect(await idsOf(buyer.api.get('/orders'))).toEqual([]);
  });

  test('past a million dinars', async () => {
    const treasure = await addProduct(seller, { priceMillimes: 1_000_000_000, stock: 100_000 });
    expect(await outcomeOf(checkOut([line(treasure, 100_000)], 1))).toBe('422 total_too_large');
  });

  test('to a business that has not given its name', async () => {
    const business = await signUp(server, 'business');
    expect(
      await outcomeOf(business.api.post('/orders').send(checkoutOf(await addProduct(seller)))),
    ).toBe('422 company_name_needed');
  });
});

describe('an idempotency key', () => {
  const send = (sender, product) =>
    sender.api.post('/orders').set('Idempotency-Key', 'cart-1').send(checkoutOf(product));

  test('makes one order of five copies sent at once', async () => {
    const rug = await addProduct(seller);
    await times(5, () => send(buyer, rug).expect(201));
    expect(await idsOf(buyer.api.get('/orders'))).toHaveLength(1);
  });

  test('returns the first order even after the price has changed', async () => {
    const rug = await addProduct(seller);
    const first = await send(buyer, rug);
    await seller.api.patch(`/products/${rug.id}`).send({ priceMillimes: 99_000 });
    expect((await send(buyer, rug)).body).toEqual(first.body);
  });

  test('is not spent by a refusal', async () => {
    const rug = await addProduct(seller);
    await send(buyer, { ...rug, priceMillimes: 1 }).expect(422);
    expect(await outcomeOf(send(buyer, rug))).toBe('201');
  });

  test('means nothing to another user', async () => {
    const rug = await addProduct(seller);
    const other = await signUp(server, 'shopper');
    await send(buyer, rug);
    expect((await send(other, rug)).body.orders).toMatchObject([{ buyerId: other.id }]);
  });
});
