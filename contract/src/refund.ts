import { z } from 'zod';
import { ibanSchema, idSchema, timestampSchema } from './fields';

export const refundReasons = [
  'out_of_stock',
  'rejected',
  'cancelled',
  'paid_twice',
  'wrong_amount',
  'paid_too_late',
] as const;
export type RefundReason = (typeof refundReasons)[number];

/** Online money is with the platform; a transfer went straight to the shop. */
export const refundDebtors = ['platform', 'shop'] as const;
export const refundStatuses = ['due', 'sent'] as const;

export const refundSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  orderReference: z.string(),
  amountMillimes: z.int(),
  reason: z.enum(refundReasons),
  owedBy: z.enum(refundDebtors),
  status: z.enum(refundStatuses),
  /** True when a person has to send it, because no gateway will. */
  isByHand: z.boolean(),
  /** What the caller may do about it now. */
  actions: z.array(z.enum(['give-iban', 'mark-sent'])),
  /** The buyer's account, for the buyer and for whoever must pay it. */
  iban: z.string().nullable(),
  /** The gateway's name for the payment to give back. */
  paymentRef: z.string().nullable(),
  bankReference: z.string().nullable(),
  sentAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const refundAccountSchema = z.object({ iban: ibanSchema });
