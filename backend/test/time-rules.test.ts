import { readOrder } from '@yedina/dev/scenarios/orders';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { letTimePass, runSweeps } from '@yedina/dev/scenarios/time';
import { expect, onTestFinished, test } from 'vitest';
import { startScheduler } from '../src/jobs/scheduler';
import { itemsOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const historyOf = async ({ buyer, order }) =>
  (await readOrder(buyer, order)).events.map(({ kind }) => kind);
const unpaidTransfer = () => saleAt(server, 'awaiting_payment', { method: 'transfer' });

test('nothing happens to an unpaid transfer before day 5', async () => {
  const sale = await unpaidTransfer();
  await letTimePass(server, { days: 4.9 });
  expect(await historyOf(sale)).toEqual(['placed']);
});

test('an unpaid transfer gets one reminder, however many sweeps run before day 7', async () => {
  const sale = await unpaidTransfer();
  await letTimePass(server, { days: 5 });
  await letTimePass(server, { days: 1.9 });
  expect(await historyOf(sale)).toEqual(['placed', 'reminded']);
});

test.each(['transfer', 'online'])(
  'an unpaid %s order is cancelled on day 7, with no late reminder',
  async (method) => {
    const sale = await saleAt(server, 'awaiting_payment', { method });
    await letTimePass(server, { days: 7 });
    expect(await historyOf(sale)).toEqual(['placed', 'lapsed']);
  },
);

test.each([
  [13.9, 'shipped'],
  [14, 'delivered'],
])('%d days after shipping, an order is %s', async (days, status) => {
  const { buyer, order } = await saleAt(server, 'shipped');
  await letTimePass(server, { days });
  expect(await readOrder(buyer, order)).toMatchObject({ status });
});

test('several workers sweeping at once deliver an order once', async () => {
  const sale = await saleAt(server, 'shipped');
  server.clock.advance({ days: 14 });
  await times(3, () => runSweeps(server));
  expect((await historyOf(sale)).filter((kind) => kind === 'delivered')).toHaveLength(1);
  expect(await itemsOf(sale.seller.api.get('/payouts'))).toHaveLength(1);
});

test('the worker applies the time rules when their scheduled job comes up', async () => {
  const sale = await unpaidTransfer();
  server.clock.advance({ days: 7 });
  const scheduler = await startScheduler(server.dependencies, server.environment.DATABASE_URL);
  onTestFinished(() => scheduler.stop());

  for (const { name } of await scheduler.getSchedules()) await scheduler.send(name);

  await expect.poll(() => historyOf(sale), { timeout: 60_000 }).toContain('lapsed');
});
