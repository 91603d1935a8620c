import { forkBeside } from '@yedina/dev/processes/fork';
import { act, openPaymentPage, payOnline, placeOrder } from '@yedina/dev/scenarios/orders';
import { personWith, signUp } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { runSweeps } from '@yedina/dev/scenarios/time';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { inTransaction } from '../src/db/transaction';
import { faultsInTheBooks, paymentsNeverHeardOf, piecesAccountedFor } from './support/books';
import { outcomeOf, queryRows, startTestServer, times } from './support/server';

const server = await startTestServer();

describe('after two APIs and two workers have traded through a crash and cut connections', () => {
  // Fewer pieces than orders, so that refunds are in play too.
  const stock = 70;
  const placed = [];
  const paid = [];
  let product;

  async function buyOnce(buyer) {
    const order = await placeOrder(buyer, product);
    placed.push(order.id);
    if ((await payOnline(buyer, order)).status === 'paid') paid.push(order.id);
  }

  async function keepBuying(apis, isOver) {
    const { session } = await signUp(server, 'shopper');
    // A call may fail, as it would for a buyer. What counts is what the others were told.
    for (let round = 0; round < 200 && !isOver(); round += 1)
      await Promise.allSettled(apis.map((api) => buyOnce(personWith(api, session))));
  }

  const untilPaid = (count) =>
    vi.waitUntil(() => paid.length >= count, { timeout: 100_000, interval: 5 });
  const cutConnections = () =>
    queryRows(
      server,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
    );

  beforeAll(async () => {
    product = await addProduct(await verifiedSeller(server), { stock });
    const apis = await times(2, () => forkBeside(server, 'api'));
    const workers = await times(2, () => forkBeside(server, 'sweeper'));
    let isOver = false;
    const load = times(6, () => keepBuying(apis, () => isOver));

    await untilPaid(15);
    for (const { child } of [apis[0], workers[0]]) child.kill('SIGKILL');
    await untilPaid(30);
    await cutConnections();
    await untilPaid(50);

    isOver = true;
    await load;
    for (const { child } of [apis[1], workers[1]]) child.kill('SIGKILL');
    await runSweeps(server);
  });

  const storedIds = async (condition) =>
    (await queryRows(server, `select id from orders where ${condition}`)).map(({ id }) => id);

  test('every order that was confirmed is there', async () => {
    expect(await storedIds('true')).toEqual(expect.arrayContaining(placed));
  });

  test('every order that was shown as paid is paid', async () => {
    expect(await storedIds(`status = 'paid'`)).toEqual(expect.arrayContaining(paid));
  });

  test('every payment has been heard of', async () => {
    expect(await paymentsNeverHeardOf(server)).toEqual([]);
  });

  test('the books balance', async () => {
    expect(await faultsInTheBooks(server)).toEqual([]);
  });

  test('the stock is conserved', async () => {
    expect(await piecesAccountedFor(server, product)).toBe(stock);
  });
});

test('a connection that is cut as a transaction begins is not lost to the pool', async () => {
  const { database } = server.dependencies;
  const pool = database.$client;
  pool.once('acquire', (connection) => void connection.end());
  await expect(inTransaction(database, async () => {})).rejects.toThrow();
  expect(pool.idleCount).toBe(pool.totalCount);
});

describe('while the gateway hangs', () => {
  async function startHangingCheck() {
    const buyer = await signUp(server, 'shopper');
    const order = await placeOrder(buyer, await addProduct(await verifiedSeller(server)));
    await openPaymentPage(buyer, order);
    server.gateway.faults.outage = 'hanging';
    const asking = vi.spyOn(server.gateway, 'readPayment').mockClear();
    const outcome = outcomeOf(buyer.api.post(`/orders/${order.id}/pay`));
    await vi.waitUntil(() => asking.mock.calls.length, 60_000);
    return { buyer, order, outcome };
  }

  test('the order it was asked about is not locked', async () => {
    const { buyer, order, outcome } = await startHangingCheck();
    const firstToEnd = await Promise.race([outcome, act(buyer, order, 'cancel')]);
    expect(firstToEnd).toMatchObject({ status: 'cancelled' });
  });

  test('the payer is told so in the end', async () => {
    const { outcome } = await startHangingCheck();
    expect(await outcome).toMatch(/gateway_unreachable$/);
  });
});
