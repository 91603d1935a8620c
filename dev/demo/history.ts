import type { Order } from '@yedina/contract/order';
import type { OrderStatus } from '@yedina/contract/order-moves';
import { pageSchema } from '@yedina/contract/page';
import { payoutSchema } from '@yedina/contract/payout';
import { reviewSchema, type Review } from '@yedina/contract/review';
import { act, placeOrder, type Terms } from '../scenarios/orders';
import { answerTo, signUp, type Person } from '../scenarios/people';
import { bringTo } from '../scenarios/sales';
import { pendingSeller } from '../scenarios/shops';
import type { Stack } from '../stack';
import { offerAt, type Cast, type Shelf } from './cast';
import { playProjects } from './projects';
import { demoReviews, type DemoReview } from './reviews';

/** How far back the demo starts. `playHistory` brings the clock back to today. */
export const demoDays = 12;

/** Gives each test login something to look at: an order in every status, and a full desk. */
export async function playHistory(stack: Stack, cast: Cast): Promise<void> {
  const reviews: Review[] = [];
  for (const review of demoReviews) reviews.push(await buyAndReview(stack, cast, review));
  await playProjects(stack, cast);
  stack.clock.advance({ days: 8 });
  await sendOldestPayouts(cast.moderator);

  await buy(cast, cast.shopper, [0, 1], 'cancelled');
  await buy(cast, cast.shopper, [0, 2], 'rejected', { method: 'transfer' });
  await buy(cast, cast.shopper, [0, 0], 'delivered');
  const lateParcel = await buy(cast, cast.shopper, [2, 0], 'shipped');
  stack.clock.advance({ days: 3 });
  await act(cast.shopper, lateParcel, 'report-problem', {
    reason: 'Le suivi ne bouge plus depuis trois jours.',
  });
  await buy(cast, cast.shopper, [1, 0], 'shipped');
  await buy(cast, cast.shopper, [0, 3], 'accepted', { method: 'transfer' });
  stack.clock.advance({ days: 1 });
  await buy(cast, cast.business, [4, 1], 'accepted', { qty: 6 });
  await buy(cast, cast.shopper, [1, 1], 'paid');
  await buy(cast, cast.shopper, [0, 1], 'paid', { qty: 2 });
  await buy(cast, cast.shopper, [0, 2], 'awaiting_payment', { method: 'transfer' });
  await fillModeratorDesk(stack, cast, reviews);
}

async function buy(
  cast: Cast,
  buyer: Person,
  shelf: Shelf,
  status: OrderStatus,
  terms?: Terms,
): Promise<Order> {
  const { seller, product } = offerAt(cast, shelf);
  return bringTo(status, { buyer, seller, order: await placeOrder(buyer, product, terms) });
}

async function buyAndReview(
  stack: Stack,
  cast: Cast,
  { author, shelf, stars, text }: DemoReview,
): Promise<Review> {
  const buyer = await signUp(stack, 'shopper', author);
  const order = await buy(cast, buyer, shelf, 'delivered');
  const review = { productId: offerAt(cast, shelf).product.id, stars, text };
  return answerTo(buyer.api.post(`/orders/${order.id}/reviews`).send(review), reviewSchema);
}

async function sendOldestPayouts(moderator: Person): Promise<void> {
  const { items } = await answerTo(
    moderator.api.get('/moderation/payouts?limit=9'),
    pageSchema(payoutSchema),
  );
  for (const { id, orderReference } of items) {
    await answerTo(
      moderator.api
        .post(`/payouts/${id}/mark-sent`)
        .send({ bankReference: `VIR-${orderReference}` }),
      payoutSchema,
    );
  }
}

async function fillModeratorDesk(stack: Stack, cast: Cast, reviews: Review[]): Promise<void> {
  await pendingSeller(stack, {
    name: 'Fil et Jasmin',
    associationName: 'Association Les Doigts d’Or',
    description: 'Six brodeuses qui travaillent le lin et la soie.',
    governorate: 'Bizerte',
    lat: 37.27,
    lng: 9.87,
    registrationNumber: '1234567R',
  });
  const { seller } = offerAt(cast, [3, 0]);
  await seller.api
    .patch(`/shops/${seller.shop.id}`)
    .send({ iban: 'TN5908000000000000000258' })
    .expect(200);
  for (const review of reviews.filter(({ stars }) => stars === 1)) {
    await seller.api.post(`/reviews/${review.id}/report`).expect(200);
  }
}
