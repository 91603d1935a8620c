import { act, placeOrder, readOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { readProduct } from '@yedina/dev/scenarios/shops';
import { describe, expect, test } from 'vitest';
import { idsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');

test('the timeline says who did what, in order', async () => {
  const { order } = await saleAt(server, 'delivered');
  expect(order.events.map(({ kind, actor }) => `${kind} by ${actor}`)).toEqual([
    'placed by buyer',
    'paid by system',
    'accepted by seller',
    'shipped by seller',
    'delivered by buyer',
  ]);
});

describe('a move that is not allowed', () => {
  test('changes nothing', async () => {
    const { seller, buyer, order } = await saleAt(server, 'paid');
    await seller.api.post(`/orders/${order.id}/ship`).send({ carrier: 'hand' }).expect(422);
    expect(await readOrder(buyer, order)).toEqual(order);
  });

  test('includes a moderator acting on their own order', async () => {
    const { product } = await saleAt(server, 'paid');
    const own = await placeOrder(moderator, product, { method: 'transfer' });
    expect(
      await outcomeOf(
        moderator.api.post(`/orders/${own.id}/confirm-transfer`).send({ note: 'Trust me' }),
      ),
    ).toBe('403 not_allowed');
  });
});

describe('shipping', () => {
  test('takes a tracking number', async () => {
    const { seller, order } = await saleAt(server, 'accepted');
    const { body } = await seller.api
      .post(`/orders/${order.id}/ship`)
      .send({ carrier: 'aramex', trackingNo: ' ' });
    expect(body.error.fields).toEqual({ trackingNo: 'This is required.' });
  });

  test('by hand gets a delivery-note number', async () => {
    const { seller, order } = await saleAt(server, 'accepted');
    expect(await act(seller, order, 'ship', { carrier: 'hand' })).toMatchObject({
      trackingNo: `BL-${order.reference}`,
    });
  });
});

describe('rejecting', () => {
  test('takes a reason', async () => {
    const { seller, order } = await saleAt(server, 'paid');
    expect(await outcomeOf(seller.api.post(`/orders/${order.id}/reject`))).toBe(
      '422 explanation_needed',
    );
  });

  test('owes the whole total back', async () => {
    const { order } = await saleAt(server, 'rejected');
    expect(order.refunds).toMatchObject([
      { owedBy: 'platform', status: 'due', amountMillimes: 52_000 },
    ]);
  });

  test('three times at once returns the stock once', async () => {
    const { seller, product, order } = await saleAt(server, 'paid', { qty: 2 });
    await times(3, () => seller.api.post(`/orders/${order.id}/reject`).send({ reason: 'Broken' }));
    expect(await readProduct(seller, product)).toMatchObject({ stock: 5 });
  });
});

describe('cancelling', () => {
  test('an unpaid order returns no stock, since it took none', async () => {
    const { seller, product } = await saleAt(server, 'cancelled');
    expect(await readProduct(seller, product)).toMatchObject({ stock: 5 });
  });

  test('a paid order is refused to the buyer while the seller has time to answer', async () => {
    const { buyer, order } = await saleAt(server, 'paid');
    server.clock.advance({ days: 6.9 });
    expect(await outcomeOf(buyer.api.post(`/orders/${order.id}/cancel`))).toBe('422 wrong_status');
  });

  test('a paid order unanswered for 7 days refunds the buyer', async () => {
    const { buyer, order } = await saleAt(server, 'paid');
    server.clock.advance({ days: 7 });
    expect(await act(buyer, order, 'cancel')).toMatchObject({
      status: 'cancelled',
      refunds: [{ reason: 'cancelled' }],
    });
  });

  test('an accepted order by its seller refunds the buyer', async () => {
    const { seller, order } = await saleAt(server, 'accepted');
    expect(await act(seller, order, 'cancel', { reason: 'Kiln broke' })).toMatchObject({
      refunds: [{ amountMillimes: 52_000 }],
    });
  });
});

describe('finding orders', () => {
  test('a seller can list sales apart from purchases', async () => {
    const { seller, order: sold } = await saleAt(server, 'paid');
    const bought = await placeOrder(seller, (await saleAt(server, 'paid')).product);
    expect(await idsOf(seller.api.get('/orders?side=sold'))).toEqual([sold.id]);
    expect(await idsOf(seller.api.get('/orders?side=bought'))).toEqual([bought.id]);
  });

  test('a moderator finds one by its reference, however it is typed', async () => {
    const { order } = await saleAt(server, 'paid');
    const reference = ` ${order.reference.slice(0, 3)}-${order.reference.slice(3)}`.toLowerCase();
    expect(await idsOf(moderator.api.get('/moderation/orders').query({ reference }))).toEqual([
      order.id,
    ]);
  });
});
