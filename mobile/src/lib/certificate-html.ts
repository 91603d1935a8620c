import { markSvg } from '@yedina/contract/brand';
import type { Certificate } from '@yedina/contract/certificate';
import { formatDay } from '@yedina/contract/dates';
import type { Locale } from '@yedina/contract/locale';
import { formatMoney } from '@yedina/contract/money';
import { dayInTunis } from '@yedina/contract/tunis-time';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { toString as drawQrCode } from 'qrcode';
import { standardColours } from '../theme/colours';
import type { FontName } from '../theme/fonts';
import { certificateStyles } from './certificate-styles';

/** Both scripts in every language, since names come as their owners wrote them. */
export const certificateFonts: FontName[] = [
  'latin-serif',
  'latin-regular',
  'arabic-serif',
  'arabic-regular',
];

interface Wording {
  certificate: Certificate;
  locale: Locale;
  t: TFunction;
}

/** One A4 page that fetches nothing. */
export async function certificateHtml(
  wording: Wording,
  fonts: { name: string; base64: string }[],
): Promise<string> {
  const { certificate, locale, t } = wording;
  const fontFaces = fonts.map(
    ({ name, base64 }) =>
      `@font-face { font-family: ${name}; src: url(data:font/ttf;base64,${base64}); }`,
  );
  return `<!doctype html>
<html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${certificate.number}</title><style>${fontFaces.join('')}${certificateStyles}</style></head>
<body><main>
${heading(wording)}${parties(wording)}${figures(wording)}${details(wording)}
<footer>${await drawQrCode(certificate.verificationUrl, { type: 'svg' })}<div>
<p>${t('certificates.scanToVerify')}</p><p>${isolated(certificate.verificationUrl)}</p><p>${t('certificate.disclaimer')}</p>
</div></footer>
</main></body></html>`;
}

function isolated(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function heading({ certificate, t }: Wording): string {
  return `<header>${markSvg(standardColours.bronze, standardColours.card)}
<p class="brand">${t('common.appName')}</p><h1>${t('certificate.title')}</h1>
<p class="soft">${isolated(certificate.number)}</p>
${certificate.isVoid ? `<p class="void">${t('certificates.voidNotice')}</p>` : ''}</header>`;
}

function parties({ certificate, t }: Wording): string {
  const statement = [
    [t('certificates.attests'), certificate.companyName],
    [t('certificates.boughtFrom'), certificate.shopName],
    [t('certificates.memberOf'), certificate.associationName],
  ] as const;
  return statement
    .map(
      ([words, name]) =>
        `<section><p class="soft">${words}</p><p class="name ${name.length > 32 ? 'long' : ''}">${isolated(name)}</p></section>`,
    )
    .join('');
}

function figures({ certificate, locale, t }: Wording): string {
  const shown = [
    [t('certificate.amount'), formatMoney(certificate.amountMillimes, locale)],
    [t('certificate.pieces'), certificate.itemsCount],
    [t('certificate.issuedOn'), formatDay(dayInTunis(new Date(certificate.issuedAt)), locale)],
  ];
  return `<section class="figures">${shown.map(([label, value]) => `<div><span class="soft">${label}</span><b>${value}</b></div>`).join('')}</section>`;
}

/** More would not leave the page room for the longest names. */
const mostLines = 4;

function details({ certificate, locale, t }: Wording): string {
  const { lines, shippingMillimes, orderReference, method } = certificate;
  const piecesLeftOut = lines.slice(mostLines).reduce((sum, line) => sum + line.qty, 0);
  const rows = [
    ...lines.slice(0, mostLines).map(({ title, qty }) => [isolated(title), `× ${qty}`]),
    piecesLeftOut > 0 && [t('certificates.otherPieces'), `× ${piecesLeftOut}`],
    shippingMillimes > 0 && [
      t('certificates.shippingIncluded'),
      formatMoney(shippingMillimes, locale),
    ],
    [t('orders.numbered', { reference: orderReference }), t(`orders.method_${method}`)],
  ].filter((row) => row !== false);
  return `<table>${rows.map(([name, value]) => `<tr><td>${name}</td><td>${value}</td></tr>`).join('')}</table>`;
}
