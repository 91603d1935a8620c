import { describe, expect, test } from 'vitest';
import { admitted } from './support/route-table';
import { buildWorld, call } from './support/route-world';
import { outcomeOf, startTestServer } from './support/server';

const server = await startTestServer();
const world = await buildWorld(server);

// Sign-out would end the session that the rest need. Deletion gets a refusal of its own below.
const routes = Object.keys(admitted).filter(
  (route) => !/^DELETE \/(me|auth\/session)$/.test(route),
);
const callerOf = (route) =>
  ['seller', 'buyer', 'moderator'].find((caller) => admitted[route].includes(caller)) ?? 'guest';
const send = (route, parts) => call(world, route, callerOf(route), parts);

const badValues = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  '',
  'a\u0000b',
  '\uD83D',
  '0000-01-01',
  'x'.repeat(3000),
  [[]],
  { a: {} },
];
const badQueryValues = [
  '\u0000',
  '-1',
  '1e999',
  '9'.repeat(40),
  `${'9'.repeat(13)}_${world.ids.products}`,
  'typed.rest.x',
  ['a', 'b'],
];
const queryNames = [
  'cursor',
  'limit',
  'q',
  'category',
  'sort',
  'shopId',
  'side',
  'status',
  'lat',
  'radius',
  'width',
  'reference',
  'payment_ref',
  'state',
  'ticket',
  'lang',
];
const bodyNames = [
  ...Object.keys(world.body),
  'role',
  'locale',
  'pushToken',
  'phrase',
  'provider',
  'challenge',
  'ticket',
  'idToken',
  'registrationNumber',
];

async function inputsThatFault(route, inputs) {
  const answers = await Promise.all(inputs.map((parts) => send(route, parts)));
  return inputs.filter((_, index) => answers[index].status >= 500);
}

/** The fields that a route reads are those it complains of when every one is wrong. */
async function fieldsReadBy(route, part, names) {
  const { body } = await send(route, {
    [part]: Object.fromEntries(names.map((name) => [name, [['a'], 'b']])),
  });
  return [...new Set(Object.keys(body.error?.fields ?? {}).map((path) => path.split('.')[0]))];
}

describe.each(routes)('%s', (route) => {
  test('survives any value in any field that it reads', async () => {
    const inputs = [
      ...badQueryValues.map((value) => ({
        query: Object.fromEntries(queryNames.map((name) => [name, value])),
      })),
      ...(await fieldsReadBy(route, 'query', queryNames)).flatMap((name) =>
        badQueryValues.map((value) => ({ query: { [name]: value } })),
      ),
      ...(await fieldsReadBy(route, 'body', bodyNames)).flatMap((name) =>
        badValues.map((value) => ({ body: { ...world.body, [name]: value } })),
      ),
      ...['[]', 'null', '{"a":'].map((body) => ({ body })),
    ];
    expect(await inputsThatFault(route, inputs)).toEqual([]);
  });
});

test.each(routes.filter((route) => route.includes(':id')))(
  '%s refuses an id that is not one',
  async (route) => {
    const answers = await Promise.all(
      ['1', '%00', '%E0%A4%A', "'--"].map((id) => send(route, { id })),
    );
    expect(answers.map(({ clientError }) => clientError)).toEqual([true, true, true, true]);
  },
);

test.each(routes.filter((route) => !route.startsWith('GET')))(
  '%s refuses a body over 100 kB',
  async (route) => {
    expect((await send(route, { body: { text: 'x'.repeat(100_000) } })).status).toBe(413);
  },
);

test('a deletion with a mistyped IBAN is refused, and deletes nothing', async () => {
  expect(await outcomeOf(call(world, 'DELETE /me', 'shopper', { body: { iban: '123' } }))).toBe(
    '422 invalid_input',
  );
  expect(await outcomeOf(call(world, 'GET /me', 'shopper'))).toBe('200');
});

test('a checkout of 101 lines is refused with the limit', async () => {
  const { body } = await call(world, 'POST /orders', 'shopper', {
    body: { ...world.body, lines: Array(101).fill(world.body.lines[0]) },
  });
  expect(body.error.fields).toEqual({ lines: 'The maximum is 100.' });
});
