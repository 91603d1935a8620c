import type { Provider } from '@yedina/contract/auth';
import { roles } from '@yedina/contract/user';
import escapeHtml from 'escape-html';
import { fakePage } from './page';
import { testLogins } from './test-logins';

export function loginPage(provider: Provider, ownUrl: string): string {
  const logins = roles.map(
    (role) =>
      `<button name="login" value="${role}"><b>Test ${role}</b> · <bdi>${testLogins[provider][role]}</bdi></button>`,
  );
  const form = `<form method="post" action="${escapeHtml(ownUrl)}">`;
  return fakePage(
    'Test sign-in',
    `<p>This page stands in for ${provider === 'google' ? 'Google' : 'Facebook'}.</p>
${form}${logins.join('\n')}</form>
${form}<label>Or start afresh, under this name<input name="name" value="Amira Test" dir="auto"></label>
<button class="main" name="login" value="new">New user</button>
<button name="login" value="refuse">Refuse to sign in</button></form>`,
  );
}
