import {
  act,
  openPaymentPage,
  payOnline,
  placeOrder,
  readOrder,
  submitPaymentPage,
} from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { bringTo, saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, readProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { letTimePass, runSweeps } from '@yedina/dev/scenarios/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { itemsOf, outcomeOf, queryRows, startTestServer, times } from './support/server';

const server = await startTestServer();
let buyer, seller, product, order;
beforeEach(async () => {
  ({ buyer, seller, product, order } = await saleAt(server, 'awaiting_payment'));
});

const notifyAbout = (page) =>
  guest(server).post(`/payments/notification?payment_ref=${page.split('/').at(-1)}`);
const statusNow = async () => (await readOrder(buyer, order)).status;

describe('paying online', () => {
  test('a confirmed payment marks the order paid', async () => {
    expect(await payOnline(buyer, order)).toMatchObject({
      status: 'paid',
      paymentRef: expect.any(String),
    });
  });

  test('a confirmed payment takes the stock', async () => {
    await payOnline(buyer, order);
    expect(await readProduct(buyer, product)).toMatchObject({ stock: 4 });
  });

  test('a declined card leaves the order waiting', async () => {
    expect(await payOnline(buyer, order, { outcome: 'decline' })).toMatchObject({
      status: 'awaiting_payment',
    });
  });

  test('asking to pay several times at once gives one page', async () => {
    expect(new Set(await times(4, () => openPaymentPage(buyer, order))).size).toBe(1);
  });

  test('a page about to expire is not offered again', async () => {
    const first = await openPaymentPage(buyer, order);
    server.clock.advance({ minutes: 25 });
    expect(await openPaymentPage(buyer, order)).not.toBe(first);
  });

  test('a gateway that is down is named as the cause', async () => {
    server.gateway.faults.outage = 'down';
    expect(await outcomeOf(buyer.api.post(`/orders/${order.id}/pay`))).toBe(
      '502 gateway_unreachable',
    );
  });
});

describe('a hint alone pays nothing', () => {
  test('not a notification', async () => {
    await notifyAbout(await openPaymentPage(buyer, order)).expect(200);
    expect(await statusNow()).toBe('awaiting_payment');
  });

  test('nor the payer’s return', async () => {
    await fetch(
      await submitPaymentPage(await openPaymentPage(buyer, order), { outcome: 'decline' }),
    );
    expect(await statusNow()).toBe('awaiting_payment');
  });
});

describe('a payment whose notification never comes', () => {
  let returnUrl;
  beforeEach(async () => {
    returnUrl = await submitPaymentPage(await openPaymentPage(buyer, order), { notify: 'never' });
  });

  test('is found when the payer returns', async () => {
    await fetch(returnUrl);
    expect(await statusNow()).toBe('paid');
  });

  test('is found when the app asks', async () => {
    const { body } = await buyer.api.post(`/orders/${order.id}/check-payment`);
    expect(body.status).toBe('paid');
  });

  test('is found by the sweep', async () => {
    await runSweeps(server);
    expect(await statusNow()).toBe('paid');
  });

  test('is found by a sweep that comes days late', async () => {
    await letTimePass(server, { days: 3 });
    expect(await statusNow()).toBe('paid');
  });

  test('is not asked for a second time', async () => {
    expect(await outcomeOf(buyer.api.post(`/orders/${order.id}/pay`))).toBe('422 wrong_status');
  });
});

test('one notification arriving three times, two of them together, counts once', async () => {
  const page = await openPaymentPage(buyer, order);
  await submitPaymentPage(page, { notify: 'twice' });
  await notifyAbout(page);

  const inbox = await itemsOf(seller.api.get('/inbox'));
  expect(inbox.filter((item) => item.orderId === order.id)).toHaveLength(1);
  expect(await readProduct(buyer, product)).toMatchObject({ stock: 4 });
  expect(await readOrder(buyer, order)).toMatchObject({ refunds: [] });
});

describe('money that cannot be applied is refunded', () => {
  test('when the order was cancelled while its page was open', async () => {
    const page = await openPaymentPage(buyer, order);
    await act(buyer, order, 'cancel');
    await submitPaymentPage(page);
    expect(await readOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      refunds: [{ reason: 'paid_too_late', amountMillimes: 52_000 }],
    });
  });

  test('for what was captured, when that is the wrong amount', async () => {
    expect(await payOnline(buyer, order, { amountMillimes: 5200 })).toMatchObject({
      status: 'awaiting_payment',
      refunds: [{ reason: 'wrong_amount', amountMillimes: 5200 }],
    });
  });

  test('when a second page is paid, while the order and its payout stand', async () => {
    const firstPage = await openPaymentPage(buyer, order);
    await submitPaymentPage(firstPage, { outcome: 'decline' });
    await bringTo('delivered', { buyer, seller, order });
    await submitPaymentPage(firstPage);

    expect(await readOrder(buyer, order)).toMatchObject({
      status: 'delivered',
      refunds: [{ reason: 'paid_twice' }],
    });
    expect(await itemsOf(seller.api.get('/payouts'))).toMatchObject([{ amountMillimes: 52_000 }]);
  });
});

describe('stock under pressure', () => {
  test('50 buyers paying at once for a stock of 5 give 5 paid orders and 45 refunds', async () => {
    const rug = await addProduct(seller, { stock: 5 });
    const payers = await times(50, async () => {
      const payer = await signUp(server, 'shopper');
      const placed = await placeOrder(payer, rug);
      return { payer, placed, page: await openPaymentPage(payer, placed) };
    });

    await Promise.all(payers.map(({ page }) => submitPaymentPage(page)));

    const orders = await Promise.all(payers.map(({ payer, placed }) => readOrder(payer, placed)));
    const endings = orders
      .map(({ status, refunds }) => `${status} with ${refunds.length} refund`)
      .toSorted();
    expect(endings).toEqual([
      ...Array(45).fill('cancelled with 1 refund'),
      ...Array(5).fill('paid with 0 refund'),
    ]);
    expect(await readProduct(seller, rug)).toMatchObject({ stock: 0 });
  });

  async function orderBoth(first, second) {
    const lines = [first, second].map(({ id }) => ({ productId: id, qty: 1 }));
    const { body } = await buyer.api
      .post('/orders')
      .send({ lines, method: 'online', address: order.address, expectedTotalMillimes: 97_000 });
    return body.orders[0];
  }

  test('an order with one line short takes none of its other lines', async () => {
    const [plenty, scarce] = [
      await addProduct(seller, { stock: 5 }),
      await addProduct(seller, { stock: 1 }),
    ];
    const placed = await orderBoth(plenty, scarce);
    await seller.api.patch(`/products/${scarce.id}`).send({ stock: 0 });
    await payOnline(buyer, placed);
    expect(await readProduct(seller, plenty)).toMatchObject({ stock: 5 });
  });

  test('orders that list the same products in opposite order all go through', async () => {
    const shop = await verifiedSeller(server);
    const [rug, bowl] = await times(2, () => addProduct(shop, { stock: 20 }));
    const placed = await times(20, (index) =>
      index % 2 ? orderBoth(rug, bowl) : orderBoth(bowl, rug),
    );
    const paid = await Promise.all(placed.map((each) => payOnline(buyer, each)));
    expect(paid.map(({ status }) => status)).toEqual(Array(20).fill('paid'));
  });
});

test('a page that the gateway has long forgotten does not block the order', async () => {
  await openPaymentPage(buyer, order);
  await queryRows(server, "delete from fake_gateway.payments where status = 'pending'");
  await letTimePass(server, { days: 1 });
  expect(await payOnline(buyer, order)).toMatchObject({ status: 'paid' });
});
