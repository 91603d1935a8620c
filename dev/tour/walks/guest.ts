import type { Visit } from '../visit';

export async function walkAsGuest(visit: Visit): Promise<void> {
  await browse(visit);
  await search(visit);
  await refusePermissions(visit);
}

async function browse({ tap, see, shoot }: Visit): Promise<void> {
  await see('account.welcome');
  await shoot('welcome');
  await tap('privacy.privacy');
  await shoot('privacy');
  await tap('common.back', 'account.lookAround');
  await shoot('home');
  await tap('cart.title');
  await shoot('empty-cart');
  await tap('common.back', /Atelier Nour/);
  await see('market.moreFromShop');
  await shoot('product');
  await tap('photos.enlarge', 'photos.zoomIn', 'photos.zoomIn');
  await shoot('photo-viewer');
  await tap('common.back', 'reviews.seeAll');
  await shoot('reviews');
  await tap('common.back', /^Atelier Nour/);
  await shoot('shop');
  await tap('common.back', 'common.back', 'tabs.Orders');
  await shoot('orders');
}

async function search({ tap, see, shoot, field }: Visit): Promise<void> {
  await tap('tabs.Nearby');
  await see(/Perle et Burin/);
  await shoot('nearby');
  await tap('tabs.Home');
  await field('search.label').fill('wool');
  await see('search.bestMatch');
  await shoot('search');
  await field('search.label').fill('xylophone');
  await see('search.emptyTitle');
  await shoot('search-without-results');
}

async function refusePermissions({ open, tap, see, shoot, field }: Visit): Promise<void> {
  await tap('tabs.Scan');
  await shoot('scan');
  await open('deny=camera,location,microphone');
  await tap('voice.dictate');
  await see('voice.dictation_denied');
  await shoot('microphone-denied');
  await tap('tabs.Nearby');
  await field('places.governorate').selectOption('Nabeul');
  await shoot('location-denied');
  await tap('tabs.Scan');
  await shoot('camera-denied');
}
