import type { Certificate } from '@yedina/contract/certificate';
import { certificateTexts as texts } from '@yedina/contract/certificate-texts';
import { formatDay } from '@yedina/contract/dates';
import type { Locale } from '@yedina/contract/locale';
import { formatMoney } from '@yedina/contract/money';
import { dayInTunis } from '@yedina/contract/tunis-time';
import escapeHtml from 'escape-html';
import { translate } from '../locales/translate';
import { layout } from './layout';

export function certificatePage(certificate: Certificate, locale: Locale): string {
  const facts = [
    [texts.number, certificate.number],
    [texts.issuedOn, formatDay(dayInTunis(new Date(certificate.issuedAt)), locale)],
    [texts.buyer, certificate.companyName],
    [texts.workshop, certificate.shopName],
    [texts.association, certificate.associationName],
    [texts.amount, formatMoney(certificate.amountMillimes, locale)],
    [texts.pieces, String(certificate.itemsCount)],
  ] as const;
  const verdict = certificate.isVoid
    ? `<p class="verdict bad">✕ ${translate(locale, 'pages.certificateVoid')}</p>`
    : `<p class="verdict good">✓ ${translate(locale, 'pages.certificateValid')}</p>`;

  return layout({
    locale,
    title: texts.title[locale],
    head: '<meta name="robots" content="noindex">',
    body: `${verdict}
<dl>${facts.map(([label, value]) => `<dt>${label[locale]}</dt><dd><bdi>${escapeHtml(value)}</bdi></dd>`).join('')}</dl>
<p class="soft">${texts.disclaimer[locale]}</p>`,
  });
}
