import { z } from 'zod';
import { idSchema, millimesSchema, phoneSchema, postalCodeSchema, textSchema } from './fields';
import { limits } from './limits';
import { orderSchema } from './order';

export const addressSchema = z.object({
  name: textSchema(2, limits.nameLength),
  line: textSchema(3, limits.streetLength),
  city: textSchema(2, limits.titleLength),
  postal: postalCodeSchema,
  phone: phoneSchema,
});

export const checkoutMethods = ['online', 'transfer'] as const;
export type CheckoutMethod = (typeof checkoutMethods)[number];

const checkoutLineSchema = z.object({
  productId: idSchema,
  qty: z.int().min(1).max(limits.quantity),
});
export type CheckoutLine = z.infer<typeof checkoutLineSchema>;

export const checkoutSchema = z.object({
  lines: z.array(checkoutLineSchema).min(1).max(limits.checkoutLines),
  method: z.enum(checkoutMethods),
  address: addressSchema,
  /** The total that the buyer saw. If the server's differs, nothing is ordered. */
  expectedTotalMillimes: millimesSchema(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const placedOrdersSchema = z.object({ orders: z.array(orderSchema) });
export type PlacedOrders = z.infer<typeof placedOrdersSchema>;
