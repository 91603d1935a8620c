import type { Visit } from '../visit';
import { answerGateway, readQrCodeOn } from './steps';
import { visitWebPage } from './web-pages';

/** A seller shows a code; a payer on a second phone reads it with its camera app and pays. */
export async function walkAtAFair(seller: Visit): Promise<void> {
  await seller.signInAs('artisan');
  await seller.tap('tabs.Qr', /^2$/, /^0$/, 'qr.decimalKey', /^5$/);
  await seller.shoot('keypad');
  await seller.tap('qr.showCode');
  await seller.see('qr.showToBuyer');
  await seller.shoot('code');

  await pay(await seller.onAnotherPhone('payer'), await readQrCodeOn(seller.page));

  await seller.see('qr.receiptCode');
  await seller.shoot('paid');
  await seller.tap('qr.nextSale', 'qr.todaysSales');
  await seller.shoot('sales');
}

async function pay(payer: Visit, link: string): Promise<void> {
  await visitWebPage(payer, link, 'web-page');
  await payer.open(`link=${await payer.page.locator('a.button').getAttribute('href')}`);
  await payer.signInAs('shopper');
  await payer.see('market.verified');
  await payer.shoot('offer');
  await payer.tap('checkout.submit_online');
  await answerGateway(payer, 'confirm');
  await payer.see('qr.receiptCode');
  await payer.shoot('receipt');

  await payer.tap('checkout.keepBrowsing', 'tabs.Scan');
  await payer.page.getByText('Scan some other code').click();
  await payer.shoot('foreign-code');
  await payer.tap('scan.again');
  await payer.page.getByText('Scan the latest').click();
  await payer.see('qr.alreadyPaidTitle');
  await payer.shoot('already-paid');
  await visitWebPage(payer, link, 'web-page-paid');
}
