import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { paymentMethods } from './order-moves';

/** A record frozen when its order was paid. Only `isVoid` can change. */
export const certificateSchema = z.object({
  id: idSchema,
  number: z.string(),
  orderId: idSchema,
  orderReference: z.string(),
  businessId: idSchema,
  companyName: z.string(),
  shopId: idSchema,
  shopName: z.string(),
  associationName: z.string(),
  amountMillimes: z.int(),
  shippingMillimes: z.int(),
  method: z.enum(paymentMethods),
  itemsCount: z.int(),
  lines: z.array(z.object({ title: z.string(), qty: z.int() })),
  /** The name of the file that the phone renders from this record. */
  pdfKey: z.string(),
  /** A public page that says whether the certificate still stands. */
  verificationUrl: z.string(),
  isVoid: z.boolean(),
  issuedAt: timestampSchema,
});
export type Certificate = z.infer<typeof certificateSchema>;

/** The sum of this year's valid certificates. */
export const impactSchema = z.object({
  year: z.int(),
  amountMillimes: z.int(),
  itemsCount: z.int(),
  workshopCount: z.int(),
});
export type Impact = z.infer<typeof impactSchema>;
