import {
  act,
  checkoutOf,
  openPaymentPage,
  readOrder,
  submitPaymentPage,
} from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, ruleOnShop, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { expect, test } from 'vitest';
import { idsOf, itemsOf, outcomeOf, startTestServer } from './support/server';

const server = await startTestServer();
const listedIn = (seller) => idsOf(guest(server).get(`/products?shopId=${seller.shop.id}`));

test('a suspended shop’s products leave the catalogue', async () => {
  const seller = await verifiedSeller(server);
  await addProduct(seller);
  await ruleOnShop(seller, 'suspend');
  expect(await listedIn(seller)).toEqual([]);
});

test('reinstating brings back what was published, and nothing else', async () => {
  const seller = await verifiedSeller(server);
  const published = await addProduct(seller);
  await addProduct(seller, { status: 'hidden' });
  await ruleOnShop(seller, 'suspend');
  await ruleOnShop(seller, 'reinstate');
  expect(await listedIn(seller)).toEqual([published.id]);
});

test('a suspended shop takes no new order', async () => {
  const { seller, buyer, product } = await saleAt(server, 'paid');
  await ruleOnShop(seller, 'suspend');
  expect(await outcomeOf(buyer.api.post('/orders').send(checkoutOf(product)))).toBe(
    '422 cart_changed',
  );
});

test('its unpaid orders are cancelled', async () => {
  const { seller, buyer, order } = await saleAt(server, 'awaiting_payment', { method: 'transfer' });
  await ruleOnShop(seller, 'suspend');
  expect(await readOrder(buyer, order)).toMatchObject({ status: 'cancelled', refunds: [] });
});

test('a payment made on a page opened before the suspension is refunded', async () => {
  const { seller, buyer, order } = await saleAt(server, 'awaiting_payment');
  const page = await openPaymentPage(buyer, order);
  await ruleOnShop(seller, 'suspend');
  await submitPaymentPage(page);
  expect(await readOrder(buyer, order)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountMillimes: 52_000 }],
  });
});

test('its paid orders can still ship', async () => {
  const { seller, order } = await saleAt(server, 'accepted');
  await ruleOnShop(seller, 'suspend');
  expect(await act(seller, order, 'ship', { carrier: 'hand' })).toMatchObject({
    status: 'shipped',
  });
});

test('its payouts are held', async () => {
  const { seller } = await saleAt(server, 'delivered');
  await ruleOnShop(seller, 'suspend');
  const [payout] = await itemsOf(seller.api.get('/payouts'));
  const moderator = await signUp(server, 'moderator');
  const sending = moderator.api
    .post(`/payouts/${payout.id}/mark-sent`)
    .send({ bankReference: 'VIR-1' });
  expect([payout.isHeld, await outcomeOf(sending)]).toEqual([true, '422 shop_suspended']);
});
