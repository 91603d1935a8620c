import { saleAt } from '@yedina/dev/scenarios/sales';
import { launch, launchAs, setAirplaneMode, untilCached } from '../support/app';
import { line } from '../support/network';
import { startServer } from '../support/server';
import { expectNoText, expectText, findControl, tap } from '../support/user';

const server = startServer();
let buyer, order, phone;
beforeAll(async () => {
  ({ buyer, order } = await saleAt(server, 'paid'));
});
beforeEach(async () => {
  phone = await launchAs(buyer);
});

test('a product already seen is readable after a cold start in airplane mode', async () => {
  await tap(/^Tapis margoum/);
  await untilCached(phone, 'Laine tissée');
  await setAirplaneMode(phone, true);
  await launch(server, phone);
  await tap(/^Tapis margoum/);
  await expectText('Laine tissée à la main.');
});

test('a server that cannot be reached counts as offline, and signs nobody out', async () => {
  line.fault = () => 'before';
  await launch(server, phone);
  await expectText('You are offline');
  await tap('Settings');
  expect(await findControl('Sign out')).toBeOnTheScreen();
});

test('a screen that waits for the server fills by itself when it is back', async () => {
  line.fault = () => 'before';
  await tap('Orders');
  await expectText('Waiting for a connection');
  line.reset();
  await expectText(`Order ${order.reference}`);
  await expectNoText('You are offline');
});

test('the app starts when its stored cache cannot be read', async () => {
  // The cache library logs the failure that this test provokes.
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementationOnce(() => {});
  phone.storage.values.set('cache', 'x'.repeat(2_000_001));
  await launch(server, phone);
  expect(await findControl(/^Tapis margoum/)).toBeOnTheScreen();
});
