import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { queryCacheOptions } from '../../src/storage/query-cache';
import { createPhone } from '../support/phone';

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function afterRestart(before, nextUserId = 'amira') {
  const { storage } = createPhone();
  await persistQueryClientSave(queryCacheOptions(storage, before, () => 'amira'));
  const after = newClient();
  await persistQueryClientRestore(queryCacheOptions(storage, after, () => nextUserId));
  return after;
}

let client;
beforeEach(() => {
  client = newClient();
  client.setQueryData(['order', 1], { reference: 'K7M2QX' });
});

describe('after 1,500 long products were browsed', () => {
  const product = { description: 'ض'.repeat(2000) };
  beforeEach(() => {
    const pages = Array(75).fill({ items: Array(20).fill(product) });
    for (let id = 0; id < 1500; id += 1)
      client.setQueryData(['product', id], product, { updatedAt: id + 2 });
    client.setQueryData(
      ['catalogue', {}],
      { pages, pageParams: pages.map(String) },
      { updatedAt: 1 },
    );
  });

  test('the orders survive on a phone that cannot read back over 2 MB', async () => {
    expect((await afterRestart(client)).getQueryData(['order', 1])).toEqual({
      reference: 'K7M2QX',
    });
  });

  test('the latest products are kept, and the earliest dropped', async () => {
    const restored = await afterRestart(client);
    expect([1499, 0].map((id) => restored.getQueryData(['product', id]))).toEqual([
      product,
      undefined,
    ]);
  });

  test('Home still has its first page', async () => {
    expect(
      (await afterRestart(client)).getQueryData(['catalogue', {}]).pages[0].items,
    ).toHaveLength(20);
  });
});

test('one user’s cache is not restored for another', async () => {
  expect((await afterRestart(client, 'karim')).getQueryData(['order', 1])).toBeUndefined();
});

test('a moderator’s queues, which hold other people’s accounts, are never stored', async () => {
  client.setQueryData(['queue', 'payouts'], { iban: 'TN59' });
  expect((await afterRestart(client)).getQueryData(['queue', 'payouts'])).toBeUndefined();
});

test('an order whose last refresh failed is still stored', async () => {
  await client.prefetchQuery({
    queryKey: ['order', 1],
    queryFn: () => Promise.reject(new Error('offline')),
  });
  expect((await afterRestart(client)).getQueryData(['order', 1])).toEqual({ reference: 'K7M2QX' });
});
