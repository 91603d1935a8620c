import { orderStatuses } from '@yedina/contract/order-moves';
import { projectStatuses } from '@yedina/contract/project-moves';
import { afterAll, expect, test } from 'vitest';
import { seedDemoOnce } from '../demo/seed';
import { startTemporaryStack } from '../temporary-stack';

const stack = await startTemporaryStack();
afterAll(stack.stop);
await seedDemoOnce(stack);

async function column(statement) {
  const { rows } = await stack.dependencies.database.$client.query({
    text: statement,
    rowMode: 'array',
  });
  return rows.flat();
}

test('the demo has an order in every status', async () => {
  expect(new Set(await column('select status from orders'))).toEqual(new Set(orderStatuses));
});

test('the demo has a project at each stage', async () => {
  expect(new Set(await column('select status from projects'))).toEqual(new Set(projectStatuses));
});

test('a second start adds nothing to the demo', async () => {
  const before = await column('select id from products order by id');
  await seedDemoOnce(stack);
  expect(await column('select id from products order by id')).toEqual(before);
});
