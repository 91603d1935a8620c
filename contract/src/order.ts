import { z } from 'zod';
import { idSchema, optionalTextSchema, textSchema, timestampSchema } from './fields';
import { limits } from './limits';
import { parties } from './moves';
import { noteSchema } from './note';
import { orderActions, orderStatuses, paymentMethods } from './order-moves';
import { pageQuerySchema } from './page';
import { refundSchema } from './refund';
import { ownReviewSchema } from './review';
import { plainDigits } from './typing';

/** Who can change an order: one of its parties, or the server on a payment or a time rule. */
export const actors = [...parties, 'system'] as const;
export type Actor = (typeof actors)[number];

export const orderEventKinds = [
  'placed',
  'reminded',
  'paid',
  'accepted',
  'shipped',
  'delivered',
  'rejected',
  'cancelled',
  'out_of_stock',
  'lapsed',
  'code_spent',
  'shop_closed',
  'late_transfer',
  'problem_reported',
  'problem_closed',
] as const;
export type OrderEventKind = (typeof orderEventKinds)[number];

const orderItemSchema = z.object({
  /** Null on the one line of a project or an in-person sale. */
  productId: idSchema.nullable(),
  title: z.string(),
  photoKey: idSchema.nullable(),
  unitMillimes: z.int(),
  qty: z.int(),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

const orderEventSchema = z.object({
  kind: z.enum(orderEventKinds),
  /** The order's status once this had happened. */
  status: z.enum(orderStatuses),
  actor: z.enum(actors),
  note: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

const orderAddressSchema = z.object({
  name: z.string(),
  line: z.string(),
  city: z.string(),
  postal: z.string(),
  phone: z.string(),
});
export type Address = z.infer<typeof orderAddressSchema>;

export const orderSchema = z.object({
  id: idSchema,
  reference: z.string(),
  buyerId: idSchema,
  shopId: idSchema,
  shopName: z.string(),
  /** For moderators alone, who may have to reach a seller who has left. */
  shopContact: z.string().nullable(),
  /** How the caller stands to this order. */
  party: z.enum(parties),
  /** What the table of moves lets the caller do now, by the server's clock. */
  actions: z.array(z.enum(orderActions)),
  items: z.array(orderItemSchema),
  subtotalMillimes: z.int(),
  shippingMillimes: z.int(),
  totalMillimes: z.int(),
  method: z.enum(paymentMethods),
  status: z.enum(orderStatuses),
  address: orderAddressSchema.nullable(),
  /** While a transfer is awaited: the shop's account as it stood when the order was placed. */
  iban: z.string().nullable(),
  transferRef: z.string().nullable(),
  paymentRef: z.string().nullable(),
  projectId: idSchema.nullable(),
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  /** When the present status runs out: the time to pay, to answer, or to confirm delivery. */
  deadline: timestampSchema.nullable(),
  /** True while the order is unpaid and paying it would cancel it for lack of stock. */
  isStockShort: z.boolean(),
  hasOpenProblem: z.boolean(),
  events: z.array(orderEventSchema),
  notes: z.array(noteSchema),
  refunds: z.array(refundSchema),
  reviews: z.array(ownReviewSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const orderSides = ['bought', 'sold'] as const;
export type OrderSide = (typeof orderSides)[number];

export const orderQuerySchema = pageQuerySchema.extend({
  /** Without it the list holds both. */
  side: z.enum(orderSides).optional(),
  status: z.enum(orderStatuses).optional(),
  method: z.enum(paymentMethods).optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

export const referenceQuerySchema = z.object({
  reference: textSchema(1, 30).transform((typed) =>
    plainDigits(typed)
      .toUpperCase()
      .replace(/[\s#.-]/g, ''),
  ),
});

/** A refusal or a complaint carries a `reason`; a transfer or a closed report, a `note`. */
export const explanationSchema = z
  .object({
    reason: optionalTextSchema(limits.reasonLength).optional(),
    note: optionalTextSchema(limits.reasonLength).optional(),
  })
  .transform(({ reason, note }) => reason ?? note ?? null);

export const paymentPageSchema = z.object({ paymentUrl: z.string() });
export type PaymentPage = z.infer<typeof paymentPageSchema>;

export function subtotalOf(items: Pick<OrderItem, 'unitMillimes' | 'qty'>[]): number {
  return items.reduce((sum, item) => sum + item.unitMillimes * item.qty, 0);
}
