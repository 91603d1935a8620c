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

  test('from the cart can be turned back from, to the cart', async () => {
    await launch(server);
    await tap('Look around first', /^Couffin/, 'Add to cart', 'Checkout');
    await expectText('Sign in to continue.');
    await tap('Back');
    expect(await findControl('Checkout')).toBeOnTheScreen();
  });

  test('with the wrong account first still leads on to checkout', async () => {
    await launch(server);
    await tap('Look around first', /^Couffin/, 'Add to cart', 'Checkout');
    await tap('Continue with Facebook', 'Use another account');
    await signUpAs('I buy for myself');
    expect(await findControl('Pay 52 dinars')).toBeOnTheScreen();
  });

  test('with the wrong account first keeps what was switched on', async () => {
    await launch(server);
    await tap('Large buttons', 'Continue with Facebook', 'Use another account');
    await signUpAs('I buy for myself');
    await tap('Settings');
    expect(await findControl('Large buttons')).toBeChecked();
  });

  test('to an account in Arabic still leads on to checkout after the restart', async () => {
    const phone = await launch(server, phoneOf('shopper'));
    phone.login.browserLanguage = 'ar';
    await tap('Look around first', /^Couffin/, 'Add to cart', 'Checkout');
    await switchLanguage(server, phone, 'Continue with Google');
    await expectText('عنوان التوصيل');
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

  test('include the language, whatever the next phone’s own', async () => {
    await launch(server, phoneOf('business'));
    await tap('Français', 'Continuer avec Facebook', 'Commandes');

    const englishPhone = await launch(server, phoneOf('business'));
    englishPhone.login.browserLanguage = '';
    await tap('Continue with Facebook');

    expect(await findControl('Commandes')).toBeOnTheScreen();
  });

  test('let a shopper become an artisan', async () => {
    await launchAs(await signUp(server, 'shopper'));
    await tap('Settings', /^Account type/, 'I sell what I make', 'Continue');
    await expectText('Open your shop');
  });

  test('changed later are saved to the account', async () => {
    const user = await signUp(server, 'shopper');
    await launchAs(user);
    await tap('Settings', 'High contrast');
    await waitFor(async () => expect((await user.api.get('/me')).body.highContrast).toBe(true));
  });
});

describe('switching to Arabic and back', () => {
  async function switchThereAndBack(phone) {
    await tap('Settings');
    await switchLanguage(server, phone, 'العربية');
    await tap('الإعدادات');
    await switchLanguage(server, phone, 'English');
  }

  test('restarts once each way', async () => {
    const phone = await launchAs(await signUp(server, 'shopper'));
    await switchThereAndBack(phone);
    expect(phone.display.restart).toHaveBeenCalledTimes(2);
  });

  test('keeps the cart', async () => {
    const phone = await launchAs(await signUp(server, 'shopper'));
    await tap(/^Couffin/, 'Add to cart', 'Back', 'Back');
    await switchThereAndBack(phone);
    expect(await findControl('Cart, 1 item')).toBeOnTheScreen();
  });

  test('keeps a draft', async () => {
    const phone = await launchAs(await verifiedSeller(server));
    await prepareProduct('Bol bleu');
    await tap('Back');
    await switchThereAndBack(phone);
    await tap('Products');
    await expectText('Bol bleu');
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

  test('is not taken for a deletion that was once tried and failed', async () => {
    const user = await signUp(server, 'shopper');
    await launchAs(user);
    line.failOnce('DELETE /me', 'timeout');
    await tap('Settings', 'Delete my data', 'Delete my account', 'Delete for good');
    await line.untilQuiet();
    await user.api.delete('/auth/session');
    await tap('Not now', 'Back', 'Orders');
    await expectText(/^Your session has ended/);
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
