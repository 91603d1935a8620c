import { act, readOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { readProduct } from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { describe, expect, test } from 'vitest';
import { idsOf, itemsOf, startTestServer } from './support/server';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');
const problemQueue = () => idsOf(moderator.api.get('/moderation/problems'));

async function reportedSale(status, terms) {
  const sale = await saleAt(server, status, terms);
  await act(sale.buyer, sale.order, 'report-problem', { reason: 'Nothing came' });
  return sale;
}

test('a report reaches the moderator’s queue', async () => {
  const { order } = await reportedSale('accepted');
  expect(await problemQueue()).toContain(order.id);
});

test('an open report pauses automatic delivery', async () => {
  const { buyer, order } = await reportedSale('shipped');
  await letTimePass(server, { days: 20 });
  expect(await readOrder(buyer, order)).toMatchObject({ status: 'shipped', deadline: null });
});

test('closing the report lets delivery go ahead', async () => {
  const { buyer, order } = await reportedSale('shipped');
  await act(moderator, order, 'close-problem', { note: 'The parcel was signed for' });
  await letTimePass(server, { days: 14 });
  expect(await readOrder(buyer, order)).toMatchObject({ status: 'delivered' });
});

test('closing a report after the 14 days delivers at once, before it can be reported again', async () => {
  const { order } = await reportedSale('shipped');
  await letTimePass(server, { days: 14 });
  expect(await act(moderator, order, 'close-problem', { note: 'Signed for' })).toMatchObject({
    status: 'delivered',
  });
});

test('a parcel refunded as lost stays cancelled, with no payout and no stock returned', async () => {
  const { buyer, seller, product, order } = await reportedSale('shipped');
  await act(moderator, order, 'cancel', { reason: 'Lost by the carrier' });
  await letTimePass(server, { days: 14 });

  expect(await readOrder(buyer, order)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountMillimes: 52_000 }],
  });
  expect(await itemsOf(seller.api.get('/payouts'))).toEqual([]);
  expect(await readProduct(seller, product)).toMatchObject({ stock: 4 });
});

test('a parcel that turns up closes its own report', async () => {
  const { buyer, order } = await reportedSale('shipped');
  await act(buyer, order, 'deliver');
  expect(await problemQueue()).not.toContain(order.id);
});

test('the report of a missing transfer outlives the order’s cancellation', async () => {
  const { order } = await reportedSale('awaiting_payment', { method: 'transfer' });
  await letTimePass(server, { days: 7 });
  expect(await problemQueue()).toContain(order.id);
});

test('confirming the missing transfer closes its report', async () => {
  const { seller, order } = await reportedSale('awaiting_payment', { method: 'transfer' });
  expect(await act(seller, order, 'confirm-transfer')).toMatchObject({ hasOpenProblem: false });
});

describe('a paid order that its seller leaves unanswered', () => {
  const unansweredQueue = () => idsOf(moderator.api.get('/moderation/unanswered-orders'));

  test('reaches the moderator after 7 days, and not before', async () => {
    const { order } = await saleAt(server, 'paid');
    await letTimePass(server, { days: 6 });
    expect(await unansweredQueue()).not.toContain(order.id);
    await letTimePass(server, { days: 1 });
    expect(await unansweredQueue()).toContain(order.id);
  });

  test('can then be refunded by the moderator', async () => {
    const { order } = await saleAt(server, 'paid');
    await letTimePass(server, { days: 7 });
    expect(await act(moderator, order, 'cancel', { reason: 'No answer' })).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountMillimes: 52_000 }],
    });
  });
});
