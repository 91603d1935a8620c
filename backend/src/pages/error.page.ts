import type { ErrorBody } from '@yedina/contract/error';
import type { Locale } from '@yedina/contract/locale';
import escapeHtml from 'escape-html';
import { translate } from '../locales/translate';
import { layout } from './layout';

export function errorPage({ error }: ErrorBody, locale: Locale): string {
  const lines = [error.message, ...Object.values(error.fields ?? {})];
  return layout({
    locale,
    title: translate(locale, 'pages.errorTitle'),
    offersLanguages: false,
    body: lines.map((line) => `<p>${escapeHtml(line)}</p>`).join(''),
  });
}
