import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Opinion, Review } from '@yedina/contract/review';
import { useRuntime } from '../providers/runtime-context';
import {
  actOnReview,
  changeReview,
  createReview,
  fetchReviews,
  type ReviewAction,
} from '../services/reviews';
import { useIdempotencyKey } from './forms';
import { usePagedQuery, type PagedQuery } from './queries';

export function useReviews(productId: string): PagedQuery<Review> {
  const { api } = useRuntime();
  return usePagedQuery(['reviews', productId], (cursor) => fetchReviews(api, productId, cursor));
}

export function useSaveReview(
  orderId: string,
  productId: string,
  reviewId: string | undefined,
): UseMutationResult<Review, Error, Opinion> {
  const { api } = useRuntime();
  const keyFor = useIdempotencyKey();
  return useMutation({
    mutationFn: (opinion) =>
      reviewId
        ? changeReview(api, reviewId, opinion)
        : createReview(api, orderId, { ...opinion, productId }, keyFor(opinion)),
  });
}

export function useActOnReview(reviewId: string): UseMutationResult<Review, Error, ReviewAction> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (action) => actOnReview(api, reviewId, action) });
}
