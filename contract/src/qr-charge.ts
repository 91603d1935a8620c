import { z } from 'zod';
import { idSchema, millimesSchema, timestampSchema } from './fields';
import { limits } from './limits';

export const qrChargeMinutes = 10;
export const qrChargeStatuses = ['open', 'paid', 'expired'] as const;

export const qrChargeSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  shopName: z.string(),
  associationName: z.string(),
  amountMillimes: z.int(),
  status: z.enum(qrChargeStatuses),
  /** What the QR encodes. */
  link: z.string(),
  expiresAt: timestampSchema,
  /** By the server's clock, since a phone's may be wrong. */
  secondsLeft: z.int(),
  /** These two are for the seller and the payer alone. */
  orderId: idSchema.nullable(),
  receiptCode: z.string().nullable(),
  paidAt: timestampSchema.nullable(),
});
export type QrCharge = z.infer<typeof qrChargeSchema>;

export const newQrChargeSchema = z.object({
  amountMillimes: millimesSchema(limits.minimumSaleMillimes),
});

export const dayTakingsSchema = z.object({ count: z.int(), totalMillimes: z.int() });
export type DayTakings = z.infer<typeof dayTakingsSchema>;
