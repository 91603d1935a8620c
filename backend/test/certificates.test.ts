import {
  act,
  openPaymentPage,
  payOnline,
  placeOrder,
  submitPaymentPage,
} from '@yedina/dev/scenarios/orders';
import { guest } from '@yedina/dev/scenarios/people';
import { namedBusiness, projectAt } from '@yedina/dev/scenarios/projects';
import { openQrCharge, scanQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { bringTo, saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { beforeEach, describe, expect, test } from 'vitest';
import { itemsOf, startTestServer } from './support/server';

const server = await startTestServer();
let business, seller, product;
beforeEach(async () => {
  business = await namedBusiness(server, 'Fils & Cie');
  seller = await verifiedSeller(server, { associationName: 'جمعية الأمل' });
  product = await addProduct(seller, { priceMillimes: 45_000, stock: 20 });
});

const certificatesOf = (person = business) => itemsOf(person.api.get('/certificates'));
const buy = async (status, terms) =>
  bringTo(status, { buyer: business, seller, order: await placeOrder(business, product, terms) });

async function publicPage() {
  const [{ verificationUrl }] = await certificatesOf();
  return (await guest(server).get(new URL(verificationUrl).pathname)).text;
}

describe('a certificate is issued', () => {
  test.each(['online', 'transfer'])('when a business’s %s order is paid', async (method) => {
    const order = await buy('paid', { qty: 3, method });
    expect(await certificatesOf()).toMatchObject([
      {
        orderId: order.id,
        companyName: 'Fils & Cie',
        associationName: 'جمعية الأمل',
        amountMillimes: 142_000,
        itemsCount: 3,
      },
    ]);
  });

  test('for a project, counting its whole quantity', async () => {
    const commission = await projectAt(server, 'paid');
    expect(await certificatesOf(commission.business)).toMatchObject([
      { amountMillimes: 900_000, itemsCount: 50 },
    ]);
  });

  test('for a purchase by QR', async () => {
    await payOnline(business, await scanQrCharge(business, await openQrCharge(seller, 32_569)));
    expect(await certificatesOf()).toMatchObject([{ amountMillimes: 32_569, method: 'qr' }]);
  });

  test('once, however many notifications and payments arrive', async () => {
    const order = await buy('awaiting_payment');
    const firstPage = await openPaymentPage(business, order);
    await submitPaymentPage(firstPage, { outcome: 'decline' });
    await payOnline(business, order, { notify: 'twice' });
    await submitPaymentPage(firstPage);
    expect(await certificatesOf()).toMatchObject([{ isVoid: false }]);
  });

  test('not before payment', async () => {
    await buy('awaiting_payment');
    expect(await certificatesOf()).toEqual([]);
  });

  test('not to a shopper', async () => {
    expect(await certificatesOf((await saleAt(server, 'paid')).buyer)).toEqual([]);
  });
});

test('a certificate is unchanged when the company and the shop are renamed', async () => {
  await buy('paid');
  const before = await certificatesOf();
  await business.api.patch('/me').send({ companyName: 'Nouveau nom' });
  await seller.api.patch(`/shops/${seller.shop.id}`).send({ name: 'Autre nom' });
  expect(await certificatesOf()).toEqual(before);
});

describe('the public page', () => {
  test('says that a certificate is valid, with the names as text', async () => {
    await buy('paid');
    expect(await publicPage()).toMatch(/is valid.*Fils &amp; Cie/s);
  });

  test('says that it is void once the order is cancelled', async () => {
    await act(seller, await buy('accepted'), 'cancel', { reason: 'Kiln broke' });
    expect(await publicPage()).toContain('is void');
  });

  test('cannot be reached from the certificate’s id', async () => {
    await buy('paid');
    const [{ id }] = await certificatesOf();
    expect((await guest(server).get(`/verify/${id}`)).status).toBe(404);
  });
});

describe('the year’s totals', () => {
  const totals = async () => (await business.api.get('/me/impact')).body;

  test('leave out void certificates, and count a workshop once', async () => {
    await buy('paid', { qty: 1 });
    await buy('delivered', { qty: 2 });
    await buy('rejected', { qty: 4 });
    expect(await totals()).toMatchObject({
      amountMillimes: 149_000,
      itemsCount: 3,
      workshopCount: 1,
    });
  });

  test('start again at midnight in Tunis on New Year’s Eve', async () => {
    await buy('paid');
    const { year } = await totals();
    server.clock.advance({
      seconds: (Date.parse(`${year}-12-31T23:00:01Z`) - server.clock.now()) / 1000,
    });
    expect(await totals()).toEqual({
      year: year + 1,
      amountMillimes: 0,
      itemsCount: 0,
      workshopCount: 0,
    });
  });
});
