import { placeOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { bringTo, saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { describe, expect, test } from 'vitest';
import { itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');

async function sendLatestPayout(seller) {
  const [payout] = await itemsOf(seller.api.get('/payouts'));
  return outcomeOf(
    moderator.api.post(`/payouts/${payout.id}/mark-sent`).send({ bankReference: 'VIR-1' }),
  );
}

describe('a payout', () => {
  test('does not exist before delivery', async () => {
    const { seller } = await saleAt(server, 'shipped');
    expect(await itemsOf(seller.api.get('/payouts'))).toEqual([]);
  });

  test('is the whole total, shipping included', async () => {
    const { seller, order } = await saleAt(server, 'delivered');
    expect(await itemsOf(seller.api.get('/payouts'))).toMatchObject([
      { orderId: order.id, amountMillimes: 52_000, status: 'pending' },
    ]);
  });

  test('is marked sent once', async () => {
    const { seller } = await saleAt(server, 'delivered');
    const outcomes = await times(2, () => sendLatestPayout(seller));
    expect(outcomes.toSorted()).toEqual(['200', '422 already_sent']);
  });

  test('is not for the moderator who bought the order to send', async () => {
    const { seller, product } = await saleAt(server, 'paid');
    await bringTo('delivered', {
      seller,
      buyer: moderator,
      order: await placeOrder(moderator, product),
    });
    expect(await sendLatestPayout(seller)).toBe('403 not_allowed');
  });
});

describe('the seller’s dashboard', async () => {
  const seller = await verifiedSeller(server, { shippingMillimes: 0 });
  const buyer = await signUp(server, 'shopper');
  async function sell(priceMillimes, method, status) {
    const order = await placeOrder(buyer, await addProduct(seller, { priceMillimes }), { method });
    await bringTo(status, { buyer, seller, order });
  }
  await sell(1000, 'online', 'delivered');
  await sendLatestPayout(seller);
  await sell(2000, 'online', 'delivered');
  await sell(4000, 'online', 'paid');
  await sell(8000, 'online', 'accepted');
  await sell(16_000, 'transfer', 'accepted');
  await sell(32_000, 'transfer', 'awaiting_payment');
  await sell(64_000, 'transfer', 'rejected');
  await sell(128_000, 'online', 'rejected');
  const { body: dashboard } = await seller.api.get('/me/dashboard');

  test('says what there is to do', () => {
    expect(dashboard.tasks).toEqual({
      ordersToAnswer: 1,
      ordersToShip: 2,
      transfersToConfirm: 1,
      refundsToSend: 1,
      openProjects: 0,
    });
  });

  test('says where the money is', () => {
    expect(dashboard.earnings).toEqual({
      sentMillimes: 1000,
      pendingMillimes: 2000,
      heldMillimes: 12_000,
      directMillimes: 16_000,
    });
  });

  test('counts the shop’s products', () => {
    expect(dashboard.productCount).toBe(8);
  });
});

test('the moderator’s counts are the lengths of the queues', async () => {
  const { body: counts } = await moderator.api.get('/moderation/counts').expect(200);
  for (const [queue, count] of Object.entries(counts)) {
    expect(await itemsOf(moderator.api.get(`/moderation/${queue}`))).toHaveLength(count);
  }
});
