import type { NewReview, ReviewChanges } from '@yedina/contract/review';
import type { Transaction } from '../db/database';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { findFullOrder, type FullOrder } from '../repositories/full-order.repository';
import { insertInboxItems } from '../repositories/inbox.repository';
import { insertDecision } from '../repositories/moderation.repository';
import { findOrder } from '../repositories/order.repository';
import {
  addToRatings,
  findReview,
  insertReview,
  updateReview,
  type ReviewWithAuthor,
} from '../repositories/review.repository';
import { lockShop } from '../repositories/shop.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf } from '../rules/moves';
import { isStillEditable } from '../rules/reviews';
import { createOnce, type Creator } from './idempotency.service';
import { aboutOrder } from './order-event.service';

export async function writeReview(
  dependencies: Dependencies,
  creator: Creator,
  orderId: string,
  written: NewReview,
): Promise<ReviewWithAuthor> {
  const reviewId = await createOnce(dependencies, creator, 'write-review', async (transaction) => {
    await lockShopOf(transaction, await findOrder(transaction, orderId));
    const order = found(await findFullOrder(transaction, orderId));
    const { title } = requireReviewableLine(order, creator.user, written.productId);
    const createdAt = dependencies.clock.now();
    const review = await insertReview(transaction, {
      ...written,
      orderId,
      shopId: order.shopId,
      authorId: order.buyerId,
      createdAt,
    });
    if (!review) throw new Refusal('review_exists');

    await addToRatings(transaction, review, { stars: review.stars, count: 1 });
    await insertInboxItems(transaction, [
      {
        ...aboutOrder(order, order.totalMillimes, createdAt),
        userId: order.sellerId,
        kind: 'review_received',
        values: { title, stars: review.stars },
      },
    ]);
    return review.id;
  });
  return found(await findReview(dependencies.database, reviewId));
}

/** A shop's reviews change one at a time, and never while the shop is being erased. */
async function lockShopOf(transaction: Transaction, subject?: { shopId: string }): Promise<void> {
  await lockShop(transaction, found(subject).shopId);
}

async function lockReview(
  transaction: Transaction,
  reviewId: string,
): Promise<ReviewWithAuthor | undefined> {
  await lockShopOf(transaction, await findReview(transaction, reviewId));
  return findReview(transaction, reviewId);
}

function requireReviewableLine(
  order: FullOrder,
  author: Account,
  productId: string,
): { title: string } {
  if (partyOf(order, author) !== 'buyer') throw new Refusal('not_allowed');
  if (order.status !== 'delivered') throw new Refusal('review_too_early');
  const line = order.items.find((item) => item.productId === productId);
  if (!line) throw new Refusal('review_not_ordered');
  return line;
}

export function editReview(
  { database, clock }: Dependencies,
  author: Account,
  reviewId: string,
  changes: ReviewChanges,
): Promise<ReviewWithAuthor> {
  return inTransaction(database, async (transaction) => {
    const review = found(await lockReview(transaction, reviewId));
    if (review.authorId !== author.id) throw new Refusal('not_found');
    if (!isStillEditable(review, clock.now())) throw new Refusal('review_locked');

    const { stars = review.stars, text = review.text } = changes;
    await updateReview(transaction, reviewId, { stars, text });
    await addToRatings(transaction, review, { stars: stars - review.stars, count: 0 });
    return { ...review, stars, text };
  });
}

/** The review stays visible until a moderator has read it. */
export function reportReview(
  { database }: Dependencies,
  reviewId: string,
): Promise<ReviewWithAuthor> {
  return inTransaction(database, async (transaction) => {
    const review = found(await lockReview(transaction, reviewId));
    if (review.isHidden) throw new Refusal('not_found');
    await updateReview(transaction, reviewId, { reported: true });
    return { ...review, reported: true };
  });
}

export function moderateReview(
  { database, clock }: Dependencies,
  moderator: Account,
  reviewId: string,
  verdict: 'keep' | 'hide',
): Promise<ReviewWithAuthor> {
  return inTransaction(database, async (transaction) => {
    const review = found(await lockReview(transaction, reviewId));
    if (review.authorId === moderator.id) throw new Refusal('not_allowed');
    if (!review.reported) throw new Refusal('already_decided');

    const isHidden = verdict === 'hide';
    await updateReview(transaction, reviewId, { reported: false, isHidden });
    if (isHidden) await addToRatings(transaction, review, { stars: -review.stars, count: -1 });
    await insertDecision(transaction, {
      moderatorId: moderator.id,
      kind: isHidden ? 'review_hidden' : 'review_kept',
      subjectId: reviewId,
      createdAt: clock.now(),
    });
    return { ...review, reported: false };
  });
}
