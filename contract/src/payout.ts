import { z } from 'zod';
import { ibanSchema, idSchema, textSchema, timestampSchema } from './fields';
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
export const sentMoneySchema = z.object({
  bankReference: textSchema(3, limits.titleLength),
  /** The account that the sender had in view, which its owner may have changed since. */
  iban: ibanSchema.nullish(),
});
export type SentMoney = z.infer<typeof sentMoneySchema>;
