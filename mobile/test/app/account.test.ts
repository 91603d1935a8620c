import { waitFor } from '@testing-library/react-native';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launch, launchAs, untilCached } from '../support/app';
import {
  prepareProduct,
  reachCheckout,
  signUpAs,
  submitNewShop,
  switchLanguage,
} from '../support/journeys';
import { line } from '../support/network';
import { answerLoginPage, createPhone } from '../support/phone';
import { startServer } from '../support/server';
import { expectText, findControl, tap } from '../support/user';

const server = startServer();
beforeAll(async () => {
  await addProduct(await verifiedSeller(server), { title: 'Couffin' });
});

const phoneOf = (login) => Object.assign(createPhone(), { login: { login } });
const everythingOn = (phone) =>
  JSON.stringify(
    [phone.storage.values, phone.secrets.values, phone.files.kept].map((store) => [...store]),
  );

describe('signing in', () => {
  test('from the cart leads on to checkout, with the cart kept', async () => {
    await launch(server);
    await tap('Look around first', /^Couffin/, 'Add to cart', 'Checkout');
    await signUpAs('I buy for myself');
    expect(await findControl('Pay 52 dinars')).toBeOnTheScreen();
  });

  test('is finished by the return link if the app was killed meanwhile', async () => {
    const phone = await launch(server);
    phone.links.openSignIn.mockReturnValue(new Promise(() => {}));
    await tap('Continue with Google');
    await waitFor(() => expect(phone.links.openSignIn).toHaveBeenCalled());

    phone.links.launchLink.mockResolvedValue(
      await answerLoginPage(phone.links.openSignIn.mock.calls[0][0], phone.login),
    );
    await launch(server, phone);

    await expectText('What brings you to Yedina?');
  });

  test('and saying no to the provider comes back to Welcome with a word', async () => {
    await launch(server, phoneOf('refuse'));
    await tap('Continue with Google');
    await expectText(/^You did not finish signing in/);
  });

  test('marks the provider for next time', async () => {
    await launch(server, phoneOf('shopper'));
    await tap('Continue with Facebook', 'Settings', 'Sign out', 'Confirm');
    expect(await findControl('Continue with Facebook, Used last time')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('chosen before sign-in follow the account to another phone', async () => {
    await launch(server, phoneOf('business'));
    await tap('Large buttons', 'Continue with Google', 'Settings');

    await launch(server, phoneOf('business'));
    await tap('Continue with Google', 'Settings');

    expect(await findControl('Large buttons')).toBeChecked();
  });

  test('changed later are saved to the account', async () => {
    const user = await signUp(server, 'shopper');
    await launchAs(user);
    await tap('Settings', 'High contrast');
    await waitFor(async () => expect((await user.api.get('/me')).body.highContrast).toBe(true));
  });
});

describe('switching to Arabic and back', () => {
  test('restarts once each way, and keeps the cart and the draft', async () => {
    const phone = await launchAs(await verifiedSeller(server));
    await tap('Visit the marketplace', /^Couffin/, 'Add to cart', 'Back', 'Back', 'Back');
    await prepareProduct('Bol bleu');
    await tap('Back', 'Settings');

    await switchLanguage(server, phone, 'العربية');
    await tap('الإعدادات');
    await switchLanguage(server, phone, 'English');

    await tap('Visit the marketplace', 'Cart, 1 item', 'Back', 'Back', 'Products');
    await expectText('Bol bleu');
    expect(phone.display.restart).toHaveBeenCalledTimes(2);
  });

  test('does not restart again on a phone that refuses to mirror', async () => {
    const phone = await launch(server);
    await tap('العربية');
    await waitFor(() => expect(phone.display.restart).toHaveBeenCalled());
    await launch(server, phone);
    expect(phone.display.restart).toHaveBeenCalledTimes(1);
  });
});

describe('a session that the server ends', () => {
  async function loseSessionWithDraft(provider) {
    const phone = await launch(server, phoneOf('artisan'));
    await tap(`Continue with ${provider}`);
    await submitNewShop();
    await prepareProduct('Bol bleu');
    const { token } = JSON.parse(phone.secrets.values.get('session')).state;
    await guest(server).delete('/auth/session').auth(token, { type: 'bearer' });
    await tap('Publish');
    await expectText(/^Your session has ended/);
    return phone;
  }

  test('returns to Welcome, and keeps the drafts for the same user', async () => {
    await loseSessionWithDraft('Google');
    await tap(/^Continue with Google/, 'Products');
    await expectText('Bol bleu');
  });

  test('leaves no draft to the next user', async () => {
    const phone = await loseSessionWithDraft('Facebook');
    phone.login = { login: 'shopper' };
    await tap('Continue with Google', 'Settings');
    expect(everythingOn(phone)).not.toMatch(/Bol bleu|\.jpg/);
  });
});

describe('nothing of the user stays on the phone', () => {
  async function phoneFullOfTraces() {
    const { buyer, order } = await saleAt(server, 'paid');
    const phone = await launchAs(buyer);
    await reachCheckout(/^Couffin/);
    await tap('Back', 'Back', 'Back', 'Orders');
    await untilCached(phone, order.reference);
    await tap('Settings');
    return { phone, traces: new RegExp(`${order.reference}|${buyer.id}|Jasmins|Amira`) };
  }

  test('after signing out', async () => {
    const { phone, traces } = await phoneFullOfTraces();
    await tap('Sign out', 'Confirm');
    await waitFor(() => expect(everythingOn(phone)).not.toMatch(traces));
  });

  test('after a deletion whose answer was lost', async () => {
    const { phone, traces } = await phoneFullOfTraces();
    line.fault = (request) => request === 'DELETE /me' && 'after';
    await tap('Delete my data', 'Delete my account', 'Delete for good');
    await waitFor(() => expect(everythingOn(phone)).not.toMatch(traces));
  });
});
