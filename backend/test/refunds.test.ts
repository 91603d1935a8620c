import { readOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { letTimePass, runSweeps } from '@yedina/dev/scenarios/time';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { idsOf, itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');
afterEach(() => vi.restoreAllMocks());

async function refundedSale(method = 'online') {
  // Clears whatever an earlier test left for the gateway.
  await letTimePass(server, { minutes: 30 });
  const sale = await saleAt(server, 'rejected', { method });
  return { ...sale, refund: sale.order.refunds[0] };
}

const refundSeenBy = async (person, { order }) => (await readOrder(person, order)).refunds[0];
const markSent = (person, { refund }, iban) =>
  person.api.post(`/refunds/${refund.id}/mark-sent`).send({ bankReference: 'VIR-77', iban });
const giveIban = ({ buyer, refund }, iban = '17000000000000000233') =>
  buyer.api.post(`/refunds/${refund.id}/give-iban`).send({ iban });

describe('online money', () => {
  test('goes back through the gateway', async () => {
    const sale = await refundedSale();
    await runSweeps(server);
    expect(await refundSeenBy(sale.buyer, sale)).toMatchObject({ status: 'sent' });
    expect(await server.gateway.readPayment(sale.order.paymentRef)).toMatchObject({
      status: 'refunded',
    });
  });

  test('stays due for as long as the gateway fails', async () => {
    const sale = await refundedSale();
    server.gateway.faults.refund = 'fails';
    await runSweeps(server);
    expect(await refundSeenBy(sale.buyer, sale)).toMatchObject({ status: 'due' });
  });

  test('is tried again later', async () => {
    const sale = await refundedSale();
    server.gateway.faults.outage = 'down';
    await runSweeps(server);
    server.gateway.faults = {};
    await letTimePass(server, { minutes: 30 });
    expect(await refundSeenBy(sale.buyer, sale)).toMatchObject({ status: 'sent' });
  });

  test('is not refunded again when the gateway’s answer was lost', async () => {
    const sale = await refundedSale();
    const refundPayment = vi.spyOn(server.gateway, 'refundPayment');
    server.gateway.faults.refund = 'loses-its-answer';
    await runSweeps(server);
    await letTimePass(server, { minutes: 30 });
    expect(refundPayment).toHaveBeenCalledOnce();
    expect(await refundSeenBy(sale.buyer, sale)).toMatchObject({ status: 'sent' });
  });

  test('is never handed to a moderator while the gateway may have refunded it', async () => {
    const { refund } = await refundedSale();
    server.gateway.faults.refund = 'loses-its-answer';
    await runSweeps(server);
    server.gateway.faults.outage = 'down';
    for (let sweep = 0; sweep < 8; sweep += 1) await letTimePass(server, { minutes: 30 });
    expect(await idsOf(moderator.api.get('/moderation/refunds'))).not.toContain(refund.id);
  });

  test('is refunded once by several workers at once', async () => {
    await refundedSale();
    const refundPayment = vi.spyOn(server.gateway, 'refundPayment');
    await times(3, () => runSweeps(server));
    expect(refundPayment).toHaveBeenCalledOnce();
  });

  test('cannot also be sent by hand while the gateway has it', async () => {
    expect(await outcomeOf(markSent(moderator, await refundedSale()))).toBe(
      '422 refund_is_automatic',
    );
  });

  test.each([
    [{ refund: 'unsupported' }, 1],
    [{ refund: 'fails' }, 7],
    [{ outage: 'down' }, 7],
  ])(
    'waits for a moderator when the gateway has the fault %j over %i sweeps',
    async (faults, sweeps) => {
      const { refund } = await refundedSale();
      server.gateway.faults = faults;
      for (let sweep = 0; sweep < sweeps; sweep += 1) await letTimePass(server, { minutes: 30 });
      expect(await idsOf(moderator.api.get('/moderation/refunds'))).toContain(refund.id);
    },
  );

  test('sent by hand keeps the buyer’s IBAN from the seller', async () => {
    const sale = await refundedSale();
    server.gateway.faults.refund = 'unsupported';
    await runSweeps(server);
    await giveIban(sale).expect(200);
    expect(await refundSeenBy(sale.seller, sale)).toMatchObject({ iban: null });
  });
});

describe('a transfer', () => {
  test('is listed for the shop that owes it', async () => {
    const { seller, order } = await refundedSale('transfer');
    expect(await itemsOf(seller.api.get('/refunds'))).toMatchObject([
      { orderId: order.id, owedBy: 'shop', status: 'due' },
    ]);
  });

  test('cannot be marked refunded before the buyer gives an account', async () => {
    const sale = await refundedSale('transfer');
    expect(await outcomeOf(markSent(sale.seller, sale))).toBe('422 refund_needs_iban');
  });

  test('shows the seller the account that the buyer gave', async () => {
    const sale = await refundedSale('transfer');
    await giveIban(sale);
    expect(await refundSeenBy(sale.seller, sale)).toMatchObject({
      iban: 'TN5917000000000000000233',
      actions: ['mark-sent'],
    });
  });

  test('shows the buyer the bank reference once the seller has sent it', async () => {
    const sale = await refundedSale('transfer');
    await giveIban(sale);
    await markSent(sale.seller, sale);
    expect(await refundSeenBy(sale.buyer, sale)).toMatchObject({
      status: 'sent',
      bankReference: 'VIR-77',
    });
  });

  test('hides the buyer’s account from the seller once it is sent', async () => {
    const sale = await refundedSale('transfer');
    await giveIban(sale);
    await markSent(sale.seller, sale);
    expect(await refundSeenBy(sale.seller, sale)).toMatchObject({ iban: null });
  });

  test('is asked of the seller once, though the buyer changes account', async () => {
    const sale = await refundedSale('transfer');
    await giveIban(sale);
    await giveIban(sale, '08000000000000000161');
    const kinds = (await itemsOf(sale.seller.api.get('/inbox'))).map(({ kind }) => kind);
    expect(kinds.slice(0, 2)).toEqual(['refund_account_changed', 'refund_to_send']);
  });

  test('records the account that the seller paid, though the buyer has changed it since', async () => {
    const sale = await refundedSale('transfer');
    await giveIban(sale, '08000000000000000161');
    await markSent(sale.seller, sale, 'TN5917000000000000000233');
    expect(await refundSeenBy(sale.buyer, sale)).toMatchObject({
      iban: 'TN5917000000000000000233',
    });
  });

  test('is marked refunded once', async () => {
    const sale = await refundedSale('transfer');
    await giveIban(sale);
    const outcomes = await times(2, () => outcomeOf(markSent(sale.seller, sale)));
    expect(outcomes.toSorted()).toEqual(['200', '422 already_sent']);
  });
});
