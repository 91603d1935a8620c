import { verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launch } from '../support/app';
import { startServer } from '../support/server';
import { expectNoText, expectText, pick, tap } from '../support/user';

const server = startServer();

test('Location denied: Nearby offers a governorate picker, and the list filters by it', async () => {
  await verifiedSeller(server, { name: 'Poterie du Cap', governorate: 'Nabeul' });
  await verifiedSeller(server, { name: 'Tissage de la Médina', governorate: 'Tunis' });
  const phone = await launch(server);
  phone.locator.locate.mockResolvedValue('denied');

  await tap('Look around first', 'Nearby');
  await pick('Governorate', 'Nabeul');

  await expectText('Poterie du Cap');
  await expectNoText('Tissage de la Médina');
});
