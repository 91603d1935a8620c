import { providers } from '@yedina/contract/auth';
import type { OpenMatters } from '@yedina/contract/deletion';
import { mattersToTell } from '@yedina/contract/deletion-texts';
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

export function deletionConfirmPage(name: string, matters: OpenMatters, locale: Locale): string {
  const warnings = mattersToTell(matters).map(
    (matter) =>
      `<p class="verdict">${translate(locale, `openMatters.${matter}`, { number: matters[matter] })}</p>`,
  );
  return layout({
    locale,
    title: translate(locale, 'pages.deleteTitle'),
    offersLanguages: false,
    body: `<h2><bdi>${escapeHtml(name)}</bdi></h2>
<p><a href="delete-account?lang=${locale}">${translate(locale, 'pages.notMyAccount')}</a></p>
<p>${translate(locale, 'legal.deletion')}</p>${warnings.join('')}
<form method="post">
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
