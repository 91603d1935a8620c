import type { LegalDocument } from '@yedina/contract/legal';
import type { Locale } from '@yedina/contract/locale';
import escapeHtml from 'escape-html';
import { translate } from '../locales/translate';
import { layout } from './layout';

export function legalPage({ title, sections }: LegalDocument, locale: Locale): string {
  const text = sections
    .map(({ heading, body }) => `<h2>${heading}</h2><p>${escapeHtml(body)}</p>`)
    .join('\n');
  const deletionLink = `<p><a href="delete-account?lang=${locale}">${translate(locale, 'pages.deleteTitle')}</a></p>`;
  return layout({ locale, title, body: text + deletionLink });
}
