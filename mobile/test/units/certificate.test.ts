import { translatorFor } from '../../src/i18n/translator';
import { certificateHtml } from '../../src/lib/certificate-html';

const certificate = {
  number: 'YD-2028-000012',
  orderReference: 'K7M2QX',
  companyName: 'Fils & Cie',
  shopName: '<b>Nour</b>',
  associationName: 'جمعية الأمل',
  amountMillimes: 32_569,
  shippingMillimes: 0,
  method: 'qr',
  itemsCount: 1,
  lines: [{ title: 'Bol', qty: 1 }],
  verificationUrl: 'https://yedina.example/verify/abc',
  isVoid: false,
  issuedAt: '2027-12-31T23:30:00.000Z',
};

function htmlIn(locale, changes) {
  return certificateHtml(
    { certificate: { ...certificate, ...changes }, locale, t: translatorFor(locale).t },
    [{ name: 'latin-serif', base64: 'AAAA' }],
  );
}

describe('a certificate’s page', () => {
  test('keeps names as text, each in its own direction', async () => {
    expect(await htmlIn('fr')).toMatch(
      /<bdi>Fils &amp; Cie<\/bdi>.*<bdi>&lt;b&gt;Nour&lt;\/b&gt;<\/bdi>.*<bdi>جمعية الأمل<\/bdi>/s,
    );
  });

  test('keeps the amount’s digits in order in Arabic', async () => {
    expect(await htmlIn('ar')).toContain('\u206632,569\u2069');
  });

  test('is dated in Tunis', async () => {
    expect(await htmlIn('en')).toContain('1 January 2028');
  });

  test('holds its logo, QR and fonts, and so fetches nothing', async () => {
    const html = await htmlIn('en');
    expect(html.match(/<svg/g)).toHaveLength(2);
    expect(html).not.toMatch(/(src|href)=|url\((?!data:)/);
  });

  test('says so when it is void', async () => {
    expect(await htmlIn('en', { isVoid: true })).toContain(
      'Void: the order was rejected or cancelled',
    );
  });
});
