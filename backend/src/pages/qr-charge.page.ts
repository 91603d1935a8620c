import { appLinks } from '@yedina/contract/links';
import type { Locale } from '@yedina/contract/locale';
import { formatMoney } from '@yedina/contract/money';
import type { QrCharge } from '@yedina/contract/qr-charge';
import escapeHtml from 'escape-html';
import { translate } from '../locales/translate';
import { layout } from './layout';

export function qrChargePage(charge: QrCharge, locale: Locale): string {
  if (charge.status !== 'open') {
    const reason = translate(
      locale,
      charge.status === 'paid' ? 'refusals.already_paid' : 'refusals.expired',
    );
    return layout({
      locale,
      title: translate(locale, `pages.qr_${charge.status}`),
      body: `<p>${reason}</p>`,
    });
  }
  return layout({
    locale,
    title: charge.shopName,
    body: `<p class="soft"><bdi>${escapeHtml(charge.associationName)}</bdi></p>
<p class="verdict good">✓ ${translate(locale, 'pages.verifiedShop')}</p>
<p class="amount">${formatMoney(charge.amountMillimes, locale)}</p>
<a class="button" href="${appLinks.qrCharge}/${charge.id}">${translate(locale, 'pages.openInApp')}</a>
<p class="soft">${translate(locale, 'pages.needsApp')}</p>`,
  });
}
