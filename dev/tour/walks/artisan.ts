import type { Visit } from '../visit';

export async function walkAsNewArtisan(visit: Visit): Promise<void> {
  const { tap, see, shoot, field } = visit;
  await visit.signInAs('new');
  await tap('account.as_artisan');
  await shoot('role-choice');
  await tap('common.continue');
  await see('seller.noShopTitle');
  await shoot('no-shop');

  await tap('shopForm.openTitle');
  await field('shopForm.name').fill('Atelier coopératif des tisserandes et brodeuses du Cap Bon');
  await field('shopForm.associationName').fill(
    'جمعية الأمل للحرف والصناعات التقليدية بالوطن القبلي',
  );
  await field('money.ribOrIban').fill('08 000 0000000000001 61');
  await field('shopForm.shipping').fill('7,5');
  await tap('places.useMyLocation');
  await shoot('shop-form');
  await tap('shopForm.submit');
  await see('seller.standing_pending');
  await shoot('awaiting-verification');
  await addFirstProduct(visit);
}

async function addFirstProduct({ tap, see, shoot, field }: Visit): Promise<void> {
  await tap('tabs.Products');
  await shoot('no-products');
  await tap('products.add');
  await shoot('camera');
  await tap('photos.take', 'photos.zoomIn');
  await shoot('crop');
  await tap('photos.use', 'categories.pottery');
  await field('products.title').fill(
    'Grand vase en céramique émaillée, peint à la main, décor de poissons',
  );
  await field('products.price').fill('45000');
  await tap('products.publish');
  await shoot('large-amount');
  await tap('money.correct');
  await field('products.price').fill('45,5');
  await shoot('product-form');
  await tap('common.back');
  await see('products.onThisPhone');
  await shoot('unfinished-draft');
}

export async function walkAsArtisan({ signInAs, tap, see, shoot, field }: Visit): Promise<void> {
  await signInAs('artisan');
  await see('seller.toDo');
  await shoot('dashboard');
  await tap('payouts.title');
  await shoot('payouts');
  await tap('common.back', 'seller.refundsToSend');
  await shoot('refunds');
  await tap('common.back', 'seller.ordersToAnswer');
  await shoot('orders-to-answer');
  await tap(/Salma Test/);
  await shoot('order-paid');
  await tap('orderMoves.accept', 'common.confirm', 'orderMoves.ship');
  await shoot('ship');
  await tap(
    'common.notNow',
    'common.back',
    'common.back',
    'seller.transfersToConfirm',
    /Salma Test/,
    'orderMoves.confirm-transfer',
  );
  await shoot('confirm-transfer');
  await tap('common.notNow', 'common.back', 'common.back', 'tabs.Products');
  await shoot('products');
  await tap('tabs.Dashboard', 'seller.openProjects', /^Bols pour/, 'projects.do_quote');
  await field('projects.totalPrice').fill('2500');
  await shoot('quote');
  await tap('projects.sendQuote', 'money.largeConfirm');
  await see('projects.do_requote');
  await tap('common.back', /^Vases pour/, 'projects.do_post-milestone');
  await shoot('milestone');
}
