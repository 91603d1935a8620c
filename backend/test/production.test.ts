import { checkoutOf, placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, personWith, signUp } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { describe, expect, test, vi } from 'vitest';
import { startEntry } from './support/entries';
import { outcomeOf, queryRows, startTestServer } from './support/server';

// Only there to migrate and fill the database that the production entries then use.
const server = await startTestServer();
const settings = {
  DATABASE_URL: server.environment.DATABASE_URL,
  PUBLIC_URL: 'https://yedina.example',
  OPERATOR_NAME: 'Yedina',
  OPERATOR_CONTACT: 'contact@yedina.example',
  METRICS_TOKEN: 'sixteen-or-more-characters',
  PORT: '0',
  MEDIA_DIRECTORY: server.environment.MEDIA_DIRECTORY,
  GOOGLE_CLIENT_ID: 'an-id',
  GOOGLE_CLIENT_SECRET: 'a-secret',
};

async function startProduction() {
  const entry = startEntry('backend/src/server.ts', settings);
  const { address } = await entry.firstLog;
  return { ...entry, url: `http://localhost:${address.port}` };
}

async function shopperOn(production) {
  return personWith(production, (await signUp(server, 'shopper')).session);
}

describe('the production API', () => {
  test('has no test logins', async () => {
    const signingIn = guest(await startProduction())
      .post('/dev/sessions')
      .send({ name: 'Anyone', role: 'moderator' });
    expect(await outcomeOf(signingIn)).toBe('404 not_found');
  });

  test('says that online payment is off', async () => {
    const { body } = await guest(await startProduction()).get('/health');
    expect(body).toEqual({ status: 'ok', onlinePayment: false });
  });

  test('refuses an online order', async () => {
    const buyer = await shopperOn(await startProduction());
    const product = await addProduct(await verifiedSeller(server));
    expect(await outcomeOf(buyer.api.post('/orders').send(checkoutOf(product)))).toBe(
      '422 online_payment_off',
    );
  });

  test('sells by transfer', async () => {
    const buyer = await shopperOn(await startProduction());
    const product = await addProduct(await verifiedSeller(server));
    expect(await placeOrder(buyer, product, { method: 'transfer' })).toMatchObject({
      status: 'awaiting_payment',
    });
  });

  test('shows its metrics to the holder of the token', async () => {
    const { text } = await guest(await startProduction())
      .get('/metrics')
      .auth(settings.METRICS_TOKEN, { type: 'bearer' });
    expect(text).toContain('process_resident_memory_bytes');
  });

  test('hides its metrics from a wrong token', async () => {
    const asking = guest(await startProduction())
      .get('/metrics')
      .auth('a-guess', { type: 'bearer' });
    expect(await outcomeOf(asking)).toBe('404 not_found');
  });

  test('finishes a request under way before it stops', async () => {
    const production = await startProduction();
    const blocker = await server.dependencies.database.$client.connect();
    await blocker.query('begin; lock table products');
    const listing = outcomeOf(guest(production).get('/products'));
    await vi.waitUntil(
      async () =>
        (
          await queryRows(
            server,
            `select from pg_locks where relation = 'products'::regclass and not granted`,
          )
        ).length,
      60_000,
    );

    production.child.kill('SIGTERM');
    await vi.waitFor(() => expect(guest(production).get('/health')).rejects.toThrow(), 60_000);
    blocker.release(true);

    expect([await listing, await production.ended]).toEqual([
      '200',
      { exitCode: 0, complaint: '' },
    ]);
  });
});

test('the worker stops cleanly when asked', async () => {
  const worker = startEntry('backend/src/worker.ts', settings);
  await worker.firstLog;
  worker.child.kill('SIGTERM');
  expect(await worker.ended).toEqual({ exitCode: 0, complaint: '' });
});

describe('a fault in the set-up is told in one line', () => {
  test('when a setting is missing', async () => {
    const { ended } = startEntry('backend/src/server.ts', { ...settings, PUBLIC_URL: '' });
    expect(await ended).toEqual({
      exitCode: 1,
      complaint: 'Check these settings in the environment or .env: PUBLIC_URL (not set).\n',
    });
  });

  test('when the database cannot be used', async () => {
    const DATABASE_URL = new URL('/no_such_database', settings.DATABASE_URL).href;
    const { complaint } = await startEntry('backend/src/server.ts', { ...settings, DATABASE_URL })
      .ended;
    expect(complaint).toMatch(/^Cannot use PostgreSQL at .* set DATABASE_URL in \.env\.\n$/);
  });

  test('when the database has not been migrated', async () => {
    const DATABASE_URL = new URL('/postgres', settings.DATABASE_URL).href;
    const { complaint } = await startEntry('backend/src/server.ts', { ...settings, DATABASE_URL })
      .ended;
    expect(complaint).toBe('The database is not up to date. Run `npm run db:migrate`.\n');
  });

  test('when photos cannot be written', async () => {
    const { complaint } = await startEntry('backend/src/server.ts', {
      ...settings,
      MEDIA_DIRECTORY: import.meta.filename,
    }).ended;
    expect(complaint).toMatch(/^Cannot write photos in .* Set MEDIA_DIRECTORY\.\n$/);
  });

  test('when the dev entry is started in production', async () => {
    const { complaint } = await startEntry('dev/server.ts', { ...settings, NODE_ENV: 'production' })
      .ended;
    expect(complaint).toBe(
      'The dev server lets anyone sign in as anyone. In production, use `npm start`.\n',
    );
  });
});
