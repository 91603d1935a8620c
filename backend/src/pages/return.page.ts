import type { Locale } from '@yedina/contract/locale';
import escapeHtml from 'escape-html';
import { translate } from '../locales/translate';
import { layout } from './layout';

/** Jumps to the app. The button is for browsers that block a jump nobody tapped for. */
export function returnPage(appLink: string, locale: Locale): string {
  const link = escapeHtml(appLink);
  return layout({
    locale,
    title: translate(locale, 'pages.returnTitle'),
    offersLanguages: false,
    head: `<meta http-equiv="refresh" content="0; url=${link}">`,
    body: `<p>${translate(locale, 'pages.returnBody')}</p>
<a class="button" href="${link}">${translate(locale, 'pages.returnLink')}</a>`,
  });
}
