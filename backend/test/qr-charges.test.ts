import {
  openPaymentPage,
  payOnline,
  readOrder,
  submitPaymentPage,
} from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { openQrCharge, readQrCharge, scanQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { pendingSeller, ruleOnShop, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
let seller, payer, charge;
beforeEach(async () => {
  seller = await verifiedSeller(server, { name: 'Fils & <Cie>' });
  payer = await signUp(server, 'shopper');
  charge = await openQrCharge(seller, 20_000);
});

const scanOutcome = (person = payer) =>
  outcomeOf(person.api.post(`/qr-charges/${charge.id}/orders`));
const scanAndPay = async () => payOnline(payer, await scanQrCharge(payer, charge));

describe('a paid code', () => {
  test('makes an order of one line, with no address or shipping, delivered at once', async () => {
    expect(await scanAndPay()).toMatchObject({
      status: 'delivered',
      address: null,
      shippingMillimes: 0,
      items: [{ unitMillimes: 20_000 }],
    });
  });

  test('shows seller and payer the same receipt code, and nobody else', async () => {
    const { reference } = await scanAndPay();
    const views = await Promise.all(
      [seller, payer, await signUp(server, 'shopper')].map((person) =>
        readQrCharge(person, charge),
      ),
    );
    expect(views.map(({ receiptCode }) => receiptCode)).toEqual([reference, reference, null]);
  });

  test('answers "already paid" for ever', async () => {
    await scanAndPay();
    await letTimePass(server, { days: 30 });
    expect(await scanOutcome()).toBe('422 already_paid');
  });

  test('cannot be cancelled', async () => {
    await scanAndPay();
    expect(await outcomeOf(seller.api.post(`/qr-charges/${charge.id}/cancel`))).toBe(
      '422 already_paid',
    );
  });

  test('counts among today’s sales, and not tomorrow’s', async () => {
    await scanAndPay();
    expect((await seller.api.get('/me/qr-takings')).body).toEqual({
      count: 1,
      totalMillimes: 20_000,
    });
    server.clock.advance({ days: 1 });
    expect(await itemsOf(seller.api.get('/me/qr-sales'))).toEqual([]);
  });
});

describe('a code is expired', () => {
  test('after 10 minutes', async () => {
    server.clock.advance({ minutes: 10 });
    expect(await scanOutcome()).toBe('422 expired');
  });

  test('once its seller cancels it', async () => {
    await seller.api.post(`/qr-charges/${charge.id}/cancel`);
    expect(await scanOutcome()).toBe('422 expired');
  });

  test('once its shop is suspended', async () => {
    await ruleOnShop(seller, 'suspend');
    expect(await scanOutcome()).toBe('422 expired');
  });

  test('and stays so when a late payment arrives, which is refunded', async () => {
    const order = await scanQrCharge(payer, charge);
    const page = await openPaymentPage(payer, order);
    server.clock.advance({ minutes: 11 });
    await submitPaymentPage(page);
    expect(await readQrCharge(seller, charge)).toMatchObject({ status: 'expired' });
    expect(await readOrder(payer, order)).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountMillimes: 20_000 }],
    });
  });
});

describe('scanning', () => {
  test('twice gives the payer one order', async () => {
    const [first, second] = await times(2, () => scanQrCharge(payer, charge));
    expect(second.id).toBe(first.id);
  });

  test('without paying puts nothing in the seller’s orders', async () => {
    await scanQrCharge(payer, charge);
    expect(await itemsOf(seller.api.get('/orders'))).toEqual([]);
  });

  test('without paying leaves an order that ends with the code', async () => {
    const order = await scanQrCharge(payer, charge);
    await letTimePass(server, { minutes: 10 });
    expect(await readOrder(payer, order)).toMatchObject({ status: 'cancelled' });
  });

  test('one’s own code is refused', async () => {
    expect(await scanOutcome(seller)).toBe('422 own_shop');
  });
});

test('20 people paying one code at once give one sale, one payout and 19 refunds', async () => {
  const payers = await times(20, async () => {
    const person = await signUp(server, 'shopper');
    const order = await scanQrCharge(person, charge);
    return { person, order, page: await openPaymentPage(person, order) };
  });

  await Promise.all(payers.map(({ page }) => submitPaymentPage(page)));

  const orders = await Promise.all(payers.map(({ person, order }) => readOrder(person, order)));
  const endings = orders
    .map(({ status, refunds }) => `${status} with ${refunds.length} refund`)
    .toSorted();
  expect(endings).toEqual([
    ...Array(19).fill('cancelled with 1 refund'),
    'delivered with 0 refund',
  ]);
  expect(await itemsOf(seller.api.get('/payouts'))).toMatchObject([{ amountMillimes: 20_000 }]);
});

test('the seller’s poll does not depend on the gateway', async () => {
  await openPaymentPage(payer, await scanQrCharge(payer, charge));
  server.gateway.faults.outage = 'down';
  expect(await readQrCharge(seller, charge)).toMatchObject({ status: 'open' });
});

test('a code for less than 0.5 TND is refused', async () => {
  expect(await outcomeOf(seller.api.post('/qr-charges').send({ amountMillimes: 499 }))).toBe(
    '422 invalid_input',
  );
});

test('a shop that is not verified cannot show a code', async () => {
  const { api } = await pendingSeller(server);
  expect(await outcomeOf(api.post('/qr-charges').send({ amountMillimes: 5000 }))).toBe(
    '422 shop_not_verified',
  );
});

describe('the page behind the code', () => {
  const page = async () => (await guest(server).get(new URL(charge.link).pathname)).text;

  test('leads to the app', async () => {
    expect(await page()).toContain(`href="yedina://qr/${charge.id}">Open in Yedina`);
  });

  test('shows the shop’s name as text', async () => {
    expect(await page()).toContain('<bdi>Fils &amp; &lt;Cie&gt;</bdi>');
  });

  test('says so once the code has expired', async () => {
    server.clock.advance({ minutes: 11 });
    expect(await page()).toContain('This code has expired');
  });
});

test('the gateway is asked to stop taking money when the code expires', async () => {
  const createPayment = vi.spyOn(server.gateway, 'createPayment');
  await openPaymentPage(payer, await scanQrCharge(payer, charge));
  expect(createPayment.mock.lastCall[0].expiresAt).toEqual(new Date(charge.expiresAt));
});
