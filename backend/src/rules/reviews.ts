import { reviewEditingDays } from '@yedina/contract/review';
import type { ReviewRow } from '../db/review.schema';
import { daysAfter } from '../lib/time';

export function isStillEditable(review: ReviewRow, now: Date): boolean {
  return !review.isHidden && now < daysAfter(review.createdAt, reviewEditingDays);
}
