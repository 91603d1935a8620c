import { pageSchema, type Page } from '@yedina/contract/page';
import {
  reviewSchema,
  type NewReview,
  type Review,
  type ReviewChanges,
} from '@yedina/contract/review';
import type { Api } from './api';

export const reviewPageSchema = pageSchema(reviewSchema);

export function fetchReviews(api: Api, productId: string, cursor?: string): Promise<Page<Review>> {
  return api.get(reviewPageSchema, `/products/${productId}/reviews`, { cursor });
}

export function createReview(
  api: Api,
  orderId: string,
  review: NewReview,
  idempotencyKey: string,
): Promise<Review> {
  return api.post(reviewSchema, `/orders/${orderId}/reviews`, review, idempotencyKey);
}

export function changeReview(api: Api, reviewId: string, changes: ReviewChanges): Promise<Review> {
  return api.send(reviewSchema, { method: 'patch', url: `/reviews/${reviewId}`, data: changes });
}

export type ReviewAction = 'report' | 'keep' | 'hide';

export function actOnReview(api: Api, reviewId: string, action: ReviewAction): Promise<Review> {
  return api.post(reviewSchema, `/reviews/${reviewId}/${action}`);
}
