import { launch } from '../support/app';
import { prepareProduct, signUpAs, submitNewShop } from '../support/journeys';
import { createPhone } from '../support/phone';
import { startServer } from '../support/server';
import { expectText, findControl, tap } from '../support/user';

const server = startServer();

test('Empty app: a new artisan’s first product reaches shoppers', async () => {
  const artisanPhone = await launch(server);
  await signUpAs('I sell what I make');
  await submitNewShop();
  await expectText('Verification under way');

  await launch(server, Object.assign(createPhone(), { login: { login: 'moderator' } }));
  await tap('Continue with Google', 'Shops to verify, 1', 'Verify, Atelier Nour', 'Confirm');
  await expectText('All caught up');

  await launch(server, artisanPhone);
  await prepareProduct('Bol en céramique', '45,5');
  await tap('Publish');
  await expectText('Your product is now for sale');

  await launch(server);
  await tap('Look around first');
  expect(await findControl('Bol en céramique, 45 dinars 500, by Atelier Nour')).toBeOnTheScreen();
});
