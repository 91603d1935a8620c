import { actors, orderEventKinds, type Address } from '@yedina/contract/order';
import { orderStatuses, paymentMethods } from '@yedina/contract/order-moves';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { products } from './product.schema';
import { projects } from './project.schema';
import { qrCharges } from './qr-charge.schema';
import { shops } from './shop.schema';
import { users } from './user.schema';

export const orderStatusEnum = pgEnum('order_status', orderStatuses);
export const paymentMethodEnum = pgEnum('payment_method', paymentMethods);
export const orderEventKindEnum = pgEnum('order_event_kind', orderEventKinds);
export const actorEnum = pgEnum('actor', actors);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    reference: text().notNull().unique(),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    shopName: text().notNull(),
    subtotalMillimes: integer().notNull(),
    shippingMillimes: integer().notNull(),
    totalMillimes: integer().notNull(),
    method: paymentMethodEnum().notNull(),
    status: orderStatusEnum().notNull().default('awaiting_payment'),
    address: jsonb().$type<Address>(),
    iban: text(),
    /** Left by a buyer who deleted their account, in case their transfer has to come back. */
    refundIban: text(),
    paymentRef: text(),
    projectId: uuid().references((): AnyPgColumn => projects.id, { onDelete: 'set null' }),
    qrChargeId: uuid().references(() => qrCharges.id),
    /** Placed by a business, and so due a certificate once it is paid. */
    isForBusiness: boolean().notNull().default(false),
    carrier: text(),
    trackingNo: text(),
    remindedAt: timestamp(instant),
    transferReceivedAt: timestamp(instant),
    /** Set when the order took its stock. */
    paidAt: timestamp(instant),
    shippedAt: timestamp(instant),
    /** Set while the buyer's report is open. */
    problemReportedAt: timestamp(instant),
    createdAt: timestamp(instant).notNull(),
    updatedAt: timestamp(instant).notNull(),
  },
  (table) => [
    check(
      'orders_amounts_positive',
      sql`${table.subtotalMillimes} > 0 and ${table.shippingMillimes} >= 0`,
    ),
    check(
      'orders_total_adds_up',
      sql`${table.totalMillimes} = ${table.subtotalMillimes} + ${table.shippingMillimes}`,
    ),
    check(
      'orders_shipped_are_tracked',
      sql`${table.status} <> 'shipped' or ${table.trackingNo} is not null`,
    ),
    uniqueIndex('orders_one_paid_per_qr_charge')
      .on(table.qrChargeId)
      .where(sql`${table.qrChargeId} is not null and ${table.paidAt} is not null`),
    index('orders_by_project')
      .on(table.projectId)
      .where(sql`${table.projectId} is not null`),
    index('orders_by_buyer').on(table.buyerId, table.createdAt, table.id),
    index('orders_by_shop').on(table.shopId, table.createdAt, table.id),
    index('orders_unpaid')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'awaiting_payment'`),
    index('orders_unanswered')
      .on(table.paidAt)
      .where(sql`${table.status} = 'paid'`),
    index('orders_on_their_way')
      .on(table.shippedAt)
      .where(sql`${table.status} = 'shipped'`),
    index('orders_with_a_problem')
      .on(table.createdAt, table.id)
      .where(sql`${table.problemReportedAt} is not null`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const orderItems = pgTable(
  'order_items',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    productId: uuid().references(() => products.id),
    title: text().notNull(),
    photoKey: uuid(),
    unitMillimes: integer().notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.position] }),
    index('order_items_by_product').on(table.productId),
    check('order_items_amounts_positive', sql`${table.unitMillimes} > 0 and ${table.qty} > 0`),
  ],
);
export type OrderItemRow = typeof orderItems.$inferSelect;

export const orderEvents = pgTable(
  'order_events',
  {
    // Counted, so that events of the same millisecond keep their order.
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    kind: orderEventKindEnum().notNull(),
    status: orderStatusEnum().notNull(),
    actor: actorEnum().notNull(),
    userId: uuid().references(() => users.id),
    note: text(),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [index('order_events_by_order').on(table.orderId, table.id)],
);
export type OrderEventRow = typeof orderEvents.$inferSelect;
