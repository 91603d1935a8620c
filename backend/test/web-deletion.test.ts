import { placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, personWith } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { expect, test } from 'vitest';
import { outcomeOf, queryRows, startTestServer } from './support/server';
import { signInThroughProvider } from './support/sign-in';

const server = await startTestServer({
  OPERATOR_NAME: 'Fils & Cie',
  OPERATOR_CONTACT: 'privacy@example.com',
});

/** Follows the page's button through the provider, and gives the link that leads back. */
async function returnLinkFor(browser, login) {
  const { headers } = await browser.get('/delete-account/google');
  const page = await fetch(headers.location, {
    method: 'POST',
    body: new URLSearchParams({ login }),
  });
  return page.url.replace(server.url, '');
}

async function signIn(browser, login) {
  const { text } = await browser.get(await returnLinkFor(browser, login)).redirects(1);
  return text;
}

const confirm = (browser) => browser.post('/confirm-deletion').type('form').send({ iban: '' });

test('the question names the account and what is open on it', async () => {
  const user = personWith(
    server,
    await signInThroughProvider(server, 'google', { login: 'shopper' }),
  );
  await placeOrder(user, await addProduct(await verifiedSeller(server)));
  const page = await signIn(guest(server), 'shopper');
  expect(page).toContain(user.session.user.name);
  expect(page).toContain('Unpaid orders, which will be cancelled: 1.');
});

test('an account can be deleted from a browser, without the app', async () => {
  const user = personWith(
    server,
    await signInThroughProvider(server, 'google', { login: 'shopper' }),
  );
  const browser = guest(server);
  await signIn(browser, 'shopper');
  await confirm(browser);
  expect(await outcomeOf(user.api.get('/me'))).toBe('401 sign_in_needed');
});

test('only the browser that signed in can confirm', async () => {
  const user = personWith(
    server,
    await signInThroughProvider(server, 'google', { login: 'artisan' }),
  );
  const otherBrowser = guest(server);
  await otherBrowser.get(await returnLinkFor(guest(server), 'artisan'));
  await confirm(otherBrowser);
  expect(await outcomeOf(user.api.get('/me'))).toBe('200');
});

test('someone with no account is not given one by asking to delete it', async () => {
  const before = await queryRows(server, 'select id from users');
  expect(await signIn(guest(server), 'new')).toContain('Nothing was deleted');
  expect(await queryRows(server, 'select id from users')).toEqual(before);
});

test.each(['/privacy', '/terms', '/delete-account'])(
  '%s names the operator from the configuration',
  async (path) => {
    const { text } = await guest(server).get(path);
    expect(text).toContain(
      'run by Fils &amp; Cie. If you have a question, write to privacy@example.com.',
    );
  },
);

test('a page’s language link overrides the browser’s', async () => {
  const { text } = await guest(server).get('/privacy?lang=ar');
  expect(text).toContain('<html lang="ar" dir="rtl">');
});
