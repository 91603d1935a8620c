import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './fields';
import { limits } from './limits';

export const reviewEditingDays = 30;

const writtenReviewSchema = z.object({
  id: idSchema,
  productId: idSchema,
  stars: z.int(),
  text: z.string(),
  createdAt: timestampSchema,
});

/** A review as anyone may read it. */
export const reviewSchema = writtenReviewSchema.extend({
  shopId: idSchema,
  /** These two are for its author alone. */
  orderId: idSchema.nullish(),
  authorId: idSchema.nullish(),
  /** A first name and an initial, or "Former user" in the reader's language. */
  authorName: z.string(),
  reported: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

/** A review as it shows on its order. */
export const ownReviewSchema = writtenReviewSchema.extend({ canEdit: z.boolean() });
export type OwnReview = z.infer<typeof ownReviewSchema>;

export const opinionSchema = z.object({
  stars: z.int().min(1).max(5),
  text: textSchema(0, limits.reviewLength),
});
export type Opinion = z.infer<typeof opinionSchema>;

export const newReviewSchema = opinionSchema.extend({
  productId: idSchema,
  text: opinionSchema.shape.text.default(''),
});
export type NewReview = z.infer<typeof newReviewSchema>;

export const reviewChangesSchema = opinionSchema.partial();
export type ReviewChanges = z.infer<typeof reviewChangesSchema>;
