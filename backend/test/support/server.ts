import { startTemporaryStack } from '@yedina/dev/temporary-stack';
import { afterAll, afterEach } from 'vitest';

/** The real server on a database of its own, for the tests of one file. */
export async function startTestServer(overrides = {}) {
  const server = await startTemporaryStack(overrides);
  afterEach(() => {
    server.gateway.faults = {};
  });
  afterAll(server.stop);
  return server;
}

/** "422 cart_changed", or "200" when nothing was refused. */
export async function outcomeOf(call) {
  const { status, body } = await call;
  return [status, body.error?.code].join(' ').trim();
}

export async function itemsOf(call) {
  const { body } = await call.expect(200);
  return body.items;
}

export async function idsOf(call) {
  return (await itemsOf(call)).map((item) => item.id);
}

export async function queryRows(server, statement, values = []) {
  const { rows } = await server.dependencies.database.$client.query(statement, values);
  return rows;
}

export function times(count, run) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export async function readToTheEnd(callFor, cursor) {
  const { body } = await callFor(cursor).expect(200);
  return [...body.items, ...(body.nextCursor ? await readToTheEnd(callFor, body.nextCursor) : [])];
}
