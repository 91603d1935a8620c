import { guest, personWith } from '@yedina/dev/scenarios/people';
import { expect, test } from 'vitest';
import { outcomeOf, queryRows, startTestServer } from './support/server';
import { signInThroughProvider } from './support/sign-in';

const server = await startTestServer({
  OPERATOR_NAME: 'Fils & Cie',
  OPERATOR_CONTACT: 'privacy@example.com',
});

/** Follows the page's button through the provider, as far as the question. */
async function reachConfirmation(browser, login) {
  const { headers } = await browser.get('/delete-account/google');
  const page = await fetch(headers.location, {
    method: 'POST',
    body: new URLSearchParams({ login }),
  });
  return { ticket: new URL(page.url).searchParams.get('ticket'), iban: '' };
}

const confirm = (browser, form) => browser.post('/delete-account').type('form').send(form);

test('an account can be deleted from a browser, without the app', async () => {
  const user = personWith(
    server,
    await signInThroughProvider(server, 'google', { login: 'shopper' }),
  );
  const browser = guest(server);
  await confirm(browser, await reachConfirmation(browser, 'shopper'));
  expect(await outcomeOf(user.api.get('/me'))).toBe('401 sign_in_needed');
});

test('only the browser that signed in can confirm', async () => {
  const user = personWith(
    server,
    await signInThroughProvider(server, 'google', { login: 'artisan' }),
  );
  await confirm(guest(server), await reachConfirmation(guest(server), 'artisan'));
  expect(await outcomeOf(user.api.get('/me'))).toBe('200');
});

test('someone with no account is not given one by asking to delete it', async () => {
  const before = await queryRows(server, 'select id from users');
  const browser = guest(server);
  const { text } = await confirm(browser, await reachConfirmation(browser, 'new'));
  expect(text).toContain('Nothing was deleted');
  expect(await queryRows(server, 'select id from users')).toEqual(before);
});

test.each(['/privacy', '/terms', '/delete-account'])(
  '%s names the operator from the configuration',
  async (path) => {
    const { text } = await guest(server).get(path);
    expect(text).toContain(
      'run by Fils &amp; Cie. With any question, write to privacy@example.com.',
    );
  },
);

test('a page’s language link overrides the browser’s', async () => {
  const { text } = await guest(server).get('/privacy?lang=ar');
  expect(text).toContain('<html lang="ar" dir="rtl">');
});
