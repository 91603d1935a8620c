import type { Visit } from '../visit';

export async function walkAsGuest({ tap, see, shoot }: Visit): Promise<void> {
  await see('account.welcome');
  await shoot('welcome');
  await tap('account.lookAround');
  await shoot('home');
  await tap('cart.title');
  await shoot('empty-cart');
  await tap('common.back', /Atelier Nour/);
  await see('market.moreFromShop');
  await shoot('product');
  await tap(/^Atelier Nour/);
  await shoot('shop');
  await tap('common.back', 'common.back', 'tabs.Orders');
  await shoot('orders');
}
