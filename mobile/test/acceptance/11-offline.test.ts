import { saleAt } from '@yedina/dev/scenarios/sales';
import { launch, launchAs, setAirplaneMode, untilCached } from '../support/app';
import { openOrder } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, findControl, tap } from '../support/user';

const server = startServer();

test('Offline: after a cold start, cached orders show and Checkout is disabled under a banner', async () => {
  const { buyer, order } = await saleAt(server, 'shipped');
  const phone = await launchAs(buyer);
  await tap(/^Tapis margoum/, 'Add to cart', 'Back', 'Back', 'Orders');
  await untilCached(phone, order.reference);

  await setAirplaneMode(phone, true);
  await launch(server, phone);

  await openOrder();
  await expectText('EE123456785TN');
  await tap('Back', 'Home', 'Cart, 1 item');
  expect(await findControl('Checkout')).toBeDisabled();
  await expectText('You are offline');
});
