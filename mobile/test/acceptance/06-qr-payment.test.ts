import { screen } from '@testing-library/react-native';
import { payOnline } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { openQrCharge, scanQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launch, launchAs } from '../support/app';
import { scan } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, tap } from '../support/user';

const server = startServer();

async function showCodeFor20Dinars() {
  await tap('QR', '2', '0', 'Show the code');
  await screen.findByRole('img', { name: 'QR code for the buyer to scan' });
  return (await guest(server).get('/dev/latest-qr')).text;
}

describe('QR payment', () => {
  test('the shopper scans and pays a 20 TND code, and the seller’s screen shows Paid', async () => {
    const sellerPhone = await launchAs(await verifiedSeller(server));
    const link = await showCodeFor20Dinars();

    await scan(await launchAs(await signUp(server, 'shopper')), link);
    await tap('Pay 20 dinars', 'Gateway: confirm');
    await expectText('Receipt code');

    await launch(server, sellerPhone);
    await expectText('Paid');
  });

  test('Paid appears by itself while the seller waits', async () => {
    await launchAs(await verifiedSeller(server));
    const link = await showCodeFor20Dinars();

    const payer = await signUp(server, 'shopper');
    const { reference } = await payOnline(
      payer,
      await scanQrCharge(payer, { id: link.split('/').at(-1) }),
    );

    await expectText('Paid');
    await expectText(reference);
  });

  test('scanning the same code again gives "already paid"', async () => {
    const { link } = await openQrCharge(await verifiedSeller(server), 20_000);
    const phone = await launchAs(await signUp(server, 'shopper'));
    await scan(phone, link);
    await tap('Pay 20 dinars', 'Gateway: confirm', 'Keep browsing');

    await scan(phone, link);

    await expectText('This code is already paid');
  });
});
