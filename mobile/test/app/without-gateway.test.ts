import { signUp } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launchAs } from '../support/app';
import { reachCheckout } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, tap } from '../support/user';

const server = startServer({ FAKE_GATEWAY: 'off' });

describe('on a server with no payment gateway', () => {
  test('checkout says so, and sells by transfer', async () => {
    await addProduct(await verifiedSeller(server));
    await launchAs(await signUp(server, 'shopper'));
    await reachCheckout();
    await expectText('Online payment is not available yet.');
    await tap('Order for 52 dinars');
    await expectText('Beneficiary');
  });

  test('the QR tab explains why it is unavailable', async () => {
    await launchAs(await verifiedSeller(server));
    await tap('QR');
    await expectText(/^Yedina has to turn on online payment/);
  });
});
