import { act, readOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { bringTo, saleAt } from '@yedina/dev/scenarios/sales';
import { readProduct } from '@yedina/dev/scenarios/shops';
import { beforeEach, describe, expect, test } from 'vitest';
import { itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');
let buyer, seller, product, order;
beforeEach(async () => {
  ({ buyer, seller, product, order } = await saleAt(server, 'awaiting_payment', {
    method: 'transfer',
  }));
});

test('a transfer order gives the shop’s IBAN, a reference and seven days', () => {
  const deadline = new Date(Date.parse(order.createdAt) + 7 * 86_400_000).toISOString();
  expect(order).toMatchObject({ iban: seller.shop.iban, transferRef: order.reference, deadline });
});

test('a transfer order cannot be paid online', async () => {
  expect(await outcomeOf(buyer.api.post(`/orders/${order.id}/pay`))).toBe('422 wrong_status');
});

test('a delivered transfer order has no payout', async () => {
  await bringTo('delivered', { buyer, seller, order });
  expect(await itemsOf(seller.api.get('/payouts'))).toEqual([]);
});

describe('confirming a transfer', () => {
  const confirm = (person, body) =>
    person.api.post(`/orders/${order.id}/confirm-transfer`).send(body);

  test('marks the order paid, and keeps the note', async () => {
    const { events } = await act(seller, order, 'confirm-transfer', { note: 'Tax withheld' });
    expect(events.at(-1)).toMatchObject({ status: 'paid', actor: 'seller', note: 'Tax withheld' });
  });

  test('twice at once takes the stock once', async () => {
    await times(2, () => confirm(seller));
    expect(await readProduct(buyer, product)).toMatchObject({ stock: 4 });
  });

  test('is not for the buyer to do', async () => {
    expect(await outcomeOf(confirm(buyer))).toBe('403 not_allowed');
  });

  test('takes a note from a moderator', async () => {
    expect(await outcomeOf(confirm(moderator, { note: ' ' }))).toBe('422 explanation_needed');
    expect(await outcomeOf(confirm(moderator, { note: 'Statement seen' }))).toBe('200');
  });
});

describe('when the stock has gone meanwhile', () => {
  beforeEach(async () => {
    await seller.api.patch(`/products/${product.id}`).send({ stock: 0 });
  });

  test('the seller is warned beforehand', async () => {
    expect(await readOrder(seller, order)).toMatchObject({ isStockShort: true });
  });

  test('confirming cancels the order, and the shop owes the money back', async () => {
    expect(await act(seller, order, 'confirm-transfer')).toMatchObject({
      status: 'cancelled',
      actions: [],
      refunds: [{ owedBy: 'shop', reason: 'out_of_stock', amountMillimes: 52_000 }],
    });
  });
});

describe('a transfer that arrives after cancellation', () => {
  beforeEach(async () => {
    await act(buyer, order, 'cancel');
  });

  test('becomes the shop’s refund and revives nothing', async () => {
    expect(await act(seller, order, 'record-late-transfer')).toMatchObject({
      status: 'cancelled',
      refunds: [{ owedBy: 'shop', reason: 'paid_too_late' }],
    });
  });

  test('is recorded once', async () => {
    await act(seller, order, 'record-late-transfer');
    expect(await outcomeOf(seller.api.post(`/orders/${order.id}/record-late-transfer`))).toBe(
      '422 wrong_status',
    );
  });
});
