import { signUp } from '@yedina/dev/scenarios/people';
import { addProduct, readProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launchAs } from '../support/app';
import { reachCheckout } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, findControl, tap } from '../support/user';

const server = startServer();

test('Online order: 45 TND with 7 of shipping is paid as 52, and the stock drops by 1', async () => {
  const seller = await verifiedSeller(server, { shippingMillimes: 7000 });
  const product = await addProduct(seller, {
    title: 'Tapis margoum',
    priceMillimes: 45_000,
    stock: 5,
  });

  await launchAs(await signUp(server, 'shopper'));
  await reachCheckout();
  await tap('Pay 52 dinars', 'Gateway: confirm');
  await expectText('Paid');
  await expectText('52.000 TND');

  await launchAs(seller);
  await tap('Orders');
  expect(await findControl(/^Tapis margoum, Paid, 52 dinars/)).toBeOnTheScreen();
  expect(await readProduct(seller, product)).toMatchObject({ stock: 4 });
});
