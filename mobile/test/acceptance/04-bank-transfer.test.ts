import { signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { launchAs } from '../support/app';
import { openOrder, reachCheckout } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, tap } from '../support/user';

const server = startServer();

describe('Bank transfer', () => {
  test('the shopper is shown the shop’s IBAN and a reference', async () => {
    await addProduct(await verifiedSeller(server, { iban: 'TN5908000000000000000161' }), {
      title: 'Couffin',
    });
    await launchAs(await signUp(server, 'shopper'));
    await reachCheckout(/^Couffin/);

    await tap('Bank transfer', 'Order for 52 dinars');

    await expectText('TN59 0800 0000 0000 0000 0161');
    await expectText(/^[2-9A-Z]{6}$/);
  });

  test('the order becomes paid when the seller confirms receipt', async () => {
    const { seller } = await saleAt(server, 'awaiting_payment', { method: 'transfer' });
    await launchAs(seller);

    await tap('Transfers to check, 1', /^Tapis margoum/, 'Confirm the transfer', 'Confirm');

    await expectText('Paid');
  });

  test('the order is cancelled when nothing happens for 7 days', async () => {
    const { buyer } = await saleAt(server, 'awaiting_payment', { method: 'transfer' });

    await letTimePass(server, { days: 7 });

    await launchAs(buyer);
    await openOrder();
    await expectText('Cancelled: not paid in time');
  });
});
