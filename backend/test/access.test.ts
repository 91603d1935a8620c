import { verifiedSeller } from '@yedina/dev/scenarios/shops';
import { expect, test } from 'vitest';
import { admitted, anyone, registeredRoutes } from './support/route-table';
import { buildWorld, call } from './support/route-world';
import { itemsOf, startTestServer } from './support/server';

const server = await startTestServer();
const sharedWorld = await buildWorld(server);
const turnedAway = [401, 403, 404];

test('the table names every route, and no other', () => {
  expect(Object.keys(admitted).toSorted()).toEqual(registeredRoutes(server).toSorted());
});

test.each(Object.entries(admitted))('%s lets in %j alone', async (route, expected) => {
  const world = /^DELETE \/(me|auth\/session)$/.test(route)
    ? await buildWorld(server)
    : sharedWorld;
  const letIn = [];
  for (const caller of anyone) {
    const { status } = await call(world, route, caller);
    expect(status).toBeLessThan(500);
    if (!turnedAway.includes(status)) letIn.push(caller);
  }
  expect(letIn).toEqual(expected);
});

test.each(['/orders', '/projects', '/certificates', '/refunds', '/payouts', '/me/products'])(
  '%s holds nothing of other people’s',
  async (path) => {
    const { api } = await verifiedSeller(server);
    expect(await itemsOf(api.get(path))).toEqual([]);
  },
);
