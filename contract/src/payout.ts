import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './fields';
import { limits } from './limits';

export const payoutStatuses = ['pending', 'sent'] as const;

export const payoutSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  shopName: z.string(),
  orderId: idSchema,
  orderReference: z.string(),
  amountMillimes: z.int(),
  status: z.enum(payoutStatuses),
  /** True while it is pending and the shop is suspended. */
  isHeld: z.boolean(),
  /** Where it went, or where it will go. */
  iban: z.string(),
  bankReference: z.string().nullable(),
  sentAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

/** The proof that a payout or a refund left the bank. */
export const bankReferenceSchema = z.object({ bankReference: textSchema(3, limits.titleLength) });
