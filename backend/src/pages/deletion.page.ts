import { providers } from '@yedina/contract/auth';
import type { Locale } from '@yedina/contract/locale';
import escapeHtml from 'escape-html';
import type { Dependencies } from '../dependencies';
import { translate } from '../locales/translate';
import { layout } from './layout';

export function deletionPage(
  operator: Dependencies['settings']['operator'],
  locale: Locale,
): string {
  const buttons = providers.map(
    (provider) =>
      `<a class="button" href="delete-account/${provider}?lang=${locale}">${translate(locale, `pages.continueWith_${provider}`)}</a>`,
  );
  return layout({
    locale,
    title: translate(locale, 'pages.deleteTitle'),
    body: `<p>${translate(locale, 'legal.deletion')}</p>
<p>${translate(locale, 'pages.deleteHow')}</p>${buttons.join('')}
<p class="soft">${escapeHtml(translate(locale, 'legal.operator', operator))}</p>`,
  });
}

export function deletionConfirmPage(ticket: string, locale: Locale): string {
  return layout({
    locale,
    title: translate(locale, 'pages.deleteTitle'),
    offersLanguages: false,
    body: `<p>${translate(locale, 'legal.deletion')}</p>
<form method="post" action="delete-account?lang=${locale}">
<input type="hidden" name="ticket" value="${escapeHtml(ticket)}">
<label>${translate(locale, 'pages.deleteIban')}<input name="iban" dir="ltr" autocomplete="off"></label>
<button class="button">${translate(locale, 'pages.deleteConfirm')}</button>
</form>`,
  });
}

export function deletedPage(hadAccount: boolean, locale: Locale): string {
  return layout({
    locale,
    title: translate(locale, 'pages.deleteTitle'),
    offersLanguages: false,
    body: `<p>${translate(locale, hadAccount ? 'pages.deleted' : 'pages.nothingToDelete')}</p>`,
  });
}
