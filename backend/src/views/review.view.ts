import type { Locale } from '@yedina/contract/locale';
import type { OwnReview, Review } from '@yedina/contract/review';
import type { ReviewRow } from '../db/review.schema';
import { translate } from '../locales/translate';
import type { ReviewWithAuthor } from '../repositories/review.repository';
import type { Account } from '../repositories/user.repository';
import { isStillEditable } from '../rules/reviews';

export function toReview({ authorName, ...review }: ReviewWithAuthor, locale: Locale): Review {
  return {
    ...whatWasWritten(review),
    shopId: review.shopId,
    authorName: authorName
      ? firstNameAndInitial(authorName)
      : translate(locale, 'words.formerUser'),
    reported: review.reported,
  };
}

export function toAuthoredReview(review: ReviewWithAuthor, locale: Locale): Review {
  return { ...toReview(review, locale), orderId: review.orderId, authorId: review.authorId };
}

export function toOwnReview(review: ReviewRow, viewer: Account, now: Date): OwnReview {
  return {
    ...whatWasWritten(review),
    canEdit: review.authorId === viewer.id && isStillEditable(review, now),
  };
}

function whatWasWritten({
  id,
  productId,
  stars,
  text,
  createdAt,
}: ReviewRow): Omit<OwnReview, 'canEdit'> {
  return { id, productId, stars, text, createdAt: createdAt.toISOString() };
}

/** Abd Allah, Abou Bakr and Nour Eddine are each one name, which Arabic writes as two words. */
const oneName = /(?:(?:عبد|[أا]بو|[أا]م)\s+)?\S+(?:\s+(?:الدين|الله)(?!\S))?/g;

function firstNameAndInitial(fullName: string): string {
  const [firstName = '', nextName = ''] = fullName.match(oneName) ?? [];
  // Most Arabic family names begin with the article, whose initial says nothing.
  const [initial] = nextName.replace(/^ال(?=.)/, '');
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
