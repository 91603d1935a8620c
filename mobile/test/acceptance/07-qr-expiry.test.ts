import { signUp } from '@yedina/dev/scenarios/people';
import { openQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { verifiedSeller } from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { launchAs } from '../support/app';
import { scan } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText } from '../support/user';

const server = startServer();

test('QR expiry: a code that is 11 minutes old gives "expired"', async () => {
  const { link } = await openQrCharge(await verifiedSeller(server));
  await letTimePass(server, { minutes: 11 });

  await scan(await launchAs(await signUp(server, 'shopper')), link);

  await expectText('This code has expired');
});
