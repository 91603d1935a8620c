import { placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { bringTo, saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct } from '@yedina/dev/scenarios/shops';
import { describe, expect, test } from 'vitest';
import { idsOf, itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');

const review = ({ buyer, order, product }, stars = 4, text = 'Lovely') =>
  buyer.api.post(`/orders/${order.id}/reviews`).send({ productId: product.id, stars, text });
const publicReviews = ({ product }) => guest(server).get(`/products/${product.id}/reviews`);

async function ratingAt(path) {
  const { body } = await guest(server).get(path);
  return [body.ratingAvg, body.ratingCount];
}

async function reviewedSale(stars = 4) {
  const sale = await saleAt(server, 'delivered');
  const { body } = await review(sale, stars).expect(201);
  return { ...sale, reviewId: body.id };
}

async function deliveredTo(name, seller, product) {
  const buyer = await signUp(server, 'shopper', name);
  return {
    buyer,
    product,
    order: await bringTo('delivered', { buyer, seller, order: await placeOrder(buyer, product) }),
  };
}

describe('a review is refused', () => {
  test('before delivery', async () => {
    expect(await outcomeOf(review(await saleAt(server, 'shipped')))).toBe('422 review_too_early');
  });

  test('from the seller', async () => {
    const sale = await saleAt(server, 'delivered');
    expect(await outcomeOf(review({ ...sale, buyer: sale.seller }))).toBe('403 not_allowed');
  });

  test('for a product that was not in the order', async () => {
    const sale = await saleAt(server, 'delivered');
    expect(await outcomeOf(review({ ...sale, product: await addProduct(sale.seller) }))).toBe(
      '422 review_not_ordered',
    );
  });

  test('when that line already has one', async () => {
    const sale = await saleAt(server, 'delivered');
    expect((await times(2, () => outcomeOf(review(sale)))).toSorted()).toEqual([
      '201',
      '422 review_exists',
    ]);
  });

  test.each([
    [0, 10],
    [6, 10],
    [4.5, 10],
    [4, 1001],
  ])('with %d stars and %i characters', async (stars, length) => {
    expect(
      await outcomeOf(review(await saleAt(server, 'delivered'), stars, 'a'.repeat(length))),
    ).toBe('422 invalid_input');
  });
});

test('a shop’s average spans its products, and each product keeps its own', async () => {
  const { seller, product } = await reviewedSale(4);
  await review(await deliveredTo('Rim Test', seller, await addProduct(seller)), 5);
  expect(await ratingAt(`/shops/${seller.shop.id}`)).toEqual([4.5, 2]);
  expect(await ratingAt(`/products/${product.id}`)).toEqual([4, 1]);
});

test.each([
  ['Amira ben Salah', 'Amira B.'],
  ['مريم الطرابلسي', 'مريم ط.'],
  ['عبد الله الطرابلسي', 'عبد الله ط.'],
  ['نور الدين بن علي', 'نور الدين ب.'],
  ['Nour', 'Nour'],
])('%s is shown as %s', async (name, authorName) => {
  const { seller, product } = await saleAt(server, 'paid');
  await review(await deliveredTo(name, seller, product));
  expect(await itemsOf(publicReviews({ product }))).toMatchObject([{ authorName }]);
});

describe('editing', () => {
  test('moves the average', async () => {
    const { buyer, product, reviewId } = await reviewedSale(4);
    server.clock.advance({ days: 29 });
    await buyer.api.patch(`/reviews/${reviewId}`).send({ stars: 2 });
    expect(await ratingAt(`/products/${product.id}`)).toEqual([2, 1]);
  });

  test('ends after 30 days', async () => {
    const { buyer, reviewId } = await reviewedSale();
    server.clock.advance({ days: 30 });
    expect(await outcomeOf(buyer.api.patch(`/reviews/${reviewId}`).send({ stars: 2 }))).toBe(
      '422 review_locked',
    );
  });
});

describe('a reported review', () => {
  async function reportedSale() {
    const sale = await reviewedSale();
    await sale.seller.api.post(`/reviews/${sale.reviewId}/report`).expect(200);
    return sale;
  }

  test('stays visible while it waits for a moderator', async () => {
    const sale = await reportedSale();
    expect(await idsOf(publicReviews(sale))).toEqual([sale.reviewId]);
    expect(await idsOf(moderator.api.get('/moderation/reviews'))).toContain(sale.reviewId);
  });

  test('is no longer marked once kept', async () => {
    const sale = await reportedSale();
    await moderator.api.post(`/reviews/${sale.reviewId}/keep`);
    expect(await itemsOf(publicReviews(sale))).toMatchObject([{ reported: false }]);
  });

  test('leaves the list and the average once hidden, even twice over', async () => {
    const sale = await reportedSale();
    await times(2, () => moderator.api.post(`/reviews/${sale.reviewId}/hide`));
    expect(await idsOf(publicReviews(sale))).toEqual([]);
    expect(await ratingAt(`/shops/${sale.seller.shop.id}`)).toEqual([0, 0]);
  });
});
