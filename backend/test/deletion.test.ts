import { act, readOrder } from '@yedina/dev/scenarios/orders';
import { guest, personWith, signUp } from '@yedina/dev/scenarios/people';
import { projectAt } from '@yedina/dev/scenarios/projects';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { ruleOnShop, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { letTimePass, runSweeps } from '@yedina/dev/scenarios/time';
import { describe, expect, test } from 'vitest';
import { leave, personCalled, sell } from './support/leaving';
import { itemsOf, outcomeOf, startTestServer } from './support/server';
import { signInThroughProvider } from './support/sign-in';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');
const iban = 'TN5917000000000000000233';
const shopOf = async (seller) => (await moderator.api.get(`/shops/${seller.shop.id}`)).body;

describe('anyone who leaves', () => {
  test('is signed out everywhere', async () => {
    const [here, elsewhere] = [
      await signInThroughProvider(server, 'google', { login: 'shopper' }),
      await signInThroughProvider(server, 'google', { login: 'shopper' }),
    ];
    await leave(personWith(server, here));
    expect(await outcomeOf(personWith(server, elsewhere).api.get('/me'))).toBe(
      '401 sign_in_needed',
    );
  });

  test('gets a new account by signing in again', async () => {
    const before = await personCalled(server, 'Revenant', 'shopper');
    await leave(before);
    expect((await personCalled(server, 'Revenant', 'shopper')).id).not.toBe(before.id);
  });

  test('withdraws their open projects, and the other side is told', async () => {
    const { business, seller } = await projectAt(server, 'accepted');
    await leave(business);
    const [latest] = await itemsOf(seller.api.get('/inbox'));
    expect([latest.kind, await itemsOf(seller.api.get('/projects'))]).toEqual([
      'project_withdrawn',
      [],
    ]);
  });

  test('is first shown what is still open', async () => {
    const { seller, buyer } = await saleAt(server, 'awaiting_payment');
    for (const status of ['paid', 'accepted', 'shipped', 'delivered'])
      await sell(seller, buyer, status);
    expect((await seller.api.get('/me/open-matters')).body).toMatchObject({
      unpaidOrders: 1,
      salesToRefund: 2,
      owedMillimes: 104_000,
    });
  });
});

describe('a buyer who leaves', () => {
  test.each([
    ['awaiting_payment', 'cancelled'],
    ['paid', 'paid'],
  ])('leaves an order that was %s as %s, for the seller to open', async (before, status) => {
    const { buyer, seller, order } = await saleAt(server, before);
    await leave(buyer);
    expect(await readOrder(seller, order)).toMatchObject({ status, address: order.address });
  });

  test.each([
    ['en', 'Former user'],
    ['ar', 'مستخدم سابق'],
  ])('signs their reviews in %s as "%s"', async (locale, authorName) => {
    const { buyer, order, product } = await saleAt(server, 'delivered');
    await buyer.api.post(`/orders/${order.id}/reviews`).send({ productId: product.id, stars: 4 });
    await leave(buyer);
    expect(
      await itemsOf(
        guest(server).get(`/products/${product.id}/reviews`).set('Accept-Language', locale),
      ),
    ).toMatchObject([{ authorName, stars: 4 }]);
  });

  test('can leave the IBAN that a refund needs', async () => {
    const { buyer, seller, order } = await saleAt(server, 'rejected', { method: 'transfer' });
    await leave(buyer, { iban });
    expect((await readOrder(seller, order)).refunds).toMatchObject([
      { iban, actions: ['mark-sent'] },
    ]);
  });

  test('can leave an IBAN for a refund that is only owed later', async () => {
    const { buyer, seller, order } = await saleAt(server, 'paid', { method: 'transfer' });
    await leave(buyer, { iban });
    const { refunds } = await act(seller, order, 'reject', { reason: 'Broken' });
    expect(refunds).toMatchObject([{ iban, actions: ['mark-sent'] }]);
  });

  test('can still be refunded later, through a moderator', async () => {
    const { buyer, seller, order } = await saleAt(server, 'paid', { method: 'transfer' });
    await leave(buyer);
    const { refunds } = await act(seller, order, 'reject', { reason: 'Broken' });
    expect(
      await outcomeOf(moderator.api.post(`/refunds/${refunds[0].id}/give-iban`).send({ iban })),
    ).toBe('200');
  });
});

describe('a seller who leaves', () => {
  test.each([
    ['paid', 'cancelled', 1],
    ['accepted', 'cancelled', 1],
    ['shipped', 'shipped', 0],
  ])('leaves an order that was %s as %s, with %i refund', async (before, status, refundCount) => {
    const { buyer, seller, order } = await saleAt(server, before);
    await leave(seller);
    const after = await readOrder(buyer, order);
    expect([after.status, after.refunds.length]).toEqual([status, refundCount]);
  });

  test('takes the shop off the marketplace', async () => {
    const { seller } = await saleAt(server, 'paid');
    await leave(seller);
    expect(await outcomeOf(guest(server).get(`/shops/${seller.shop.id}`))).toBe('404 not_found');
  });

  test('keeps an IBAN and a contact until the last payout is sent, and no longer', async () => {
    const seller = await verifiedSeller(server, { iban, contact: 'still-owed@example.com' });
    await sell(seller, await signUp(server, 'shopper'), 'delivered');
    const [payout] = await itemsOf(seller.api.get('/payouts'));

    await leave(seller);
    expect(await shopOf(seller)).toMatchObject({ iban, contact: 'still-owed@example.com' });

    await moderator.api
      .post(`/payouts/${payout.id}/mark-sent`)
      .send({ bankReference: 'VIR-1' })
      .expect(200);
    await runSweeps(server);
    expect(await shopOf(seller)).toMatchObject({ iban: '', contact: null });
  });

  test('can be traced for 30 days while a transfer may be on its way', async () => {
    const { seller } = await saleAt(server, 'awaiting_payment', { method: 'transfer' });
    await leave(seller);
    await letTimePass(server, { days: 29 });
    expect(await shopOf(seller)).toMatchObject({ iban: seller.shop.iban });
    await letTimePass(server, { days: 1 });
    expect(await shopOf(seller)).toMatchObject({ iban: '' });
  });

  test('is paid into the new account that they had asked for, once it is approved', async () => {
    const { seller } = await saleAt(server, 'delivered');
    await seller.api.patch(`/shops/${seller.shop.id}`).send({ iban }).expect(200);
    await leave(seller);
    await moderator.api.post(`/shops/${seller.shop.id}/verify`).expect(200);
    expect(await shopOf(seller)).toMatchObject({ iban });
  });

  test('does not erase the reason for a suspension that holds their payouts', async () => {
    const { seller } = await saleAt(server, 'delivered');
    await ruleOnShop(seller, 'suspend', 'Counterfeits');
    await leave(seller);
    expect(await shopOf(seller)).toMatchObject({
      status: 'suspended',
      statusReason: 'Counterfeits',
    });
  });
});
