import type { Visit } from '../visit';
import { answerGateway, fillAddress, openOrder } from './steps';

export async function walkAsShopper(visit: Visit): Promise<void> {
  await visit.signInAs('shopper');
  await buyFromTwoShops(visit);
  await followOrders(visit);
  await visit.tap('inbox.title');
  await visit.shoot('inbox');
  await visit.tap('common.back', 'tabs.Settings');
  await visit.shoot('settings');
  await visit.tap('privacy.deleteTitle');
  await visit.shoot('deletion');
  await visit.tap('common.back', 'tabs.Home', 'favourites.title');
  await visit.shoot('favourites');
  await loseTheNetwork(visit);
}

async function buyFromTwoShops(visit: Visit): Promise<void> {
  const { tap, see, shoot } = visit;
  await tap(
    /Atelier Nour/,
    'favourites.toggle',
    'cart.add',
    'common.back',
    'common.back',
    /^زربية/,
    'cart.add',
  );
  await shoot('cart');
  await tap('cart.checkOut', 'checkout.submit_online');
  await shoot('checkout-with-errors');
  await fillAddress(visit);
  await tap('checkout.submit_online');
  await answerGateway(visit, 'decline');
  await see('checkout.notPaidTitle');
  await shoot('payment-declined');
  await tap('checkout.payLater');
  await shoot('payment');
  await answerGateway(visit, 'confirm');
  await see('checkout.placedMany');
  await shoot('placed');
  await tap('checkout.keepBrowsing');
}

async function followOrders(visit: Visit): Promise<void> {
  const { tap, shoot } = visit;
  await tap(
    /Atelier Nour/,
    'cart.add',
    'cart.checkOut',
    'orders.method_transfer',
    'checkout.submit_transfer',
  );
  await visit.see('orders.beneficiary');
  await shoot('transfer');
  await tap('checkout.keepBrowsing', 'tabs.Orders');
  await shoot('orders');
  for (const status of ['shipped', 'rejected'] as const) {
    await openOrder(visit, status);
    await shoot(`order-${status}`);
    await tap('common.back');
  }
  await openOrder(visit, 'delivered');
  await tap('reviews.leave', /^4 /);
  await shoot('review');
  await tap('reviews.publish');
  await visit.see('reviews.edit');
  await tap('common.back');
}

async function loseTheNetwork({ page, tap, see, shoot }: Visit): Promise<void> {
  await tap(/Atelier Nour/, 'cart.add');
  await page.context().setOffline(true);
  await see('states.offlineStrip');
  await shoot('cart-offline');
  await tap('common.back', /^Atelier Nour/);
  await shoot('unseen-screen-offline');
}
