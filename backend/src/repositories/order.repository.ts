import type { OrderSide } from '@yedina/contract/order';
import type { OrderStatus } from '@yedina/contract/order-moves';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import {
  orderEvents,
  orderItems,
  orders,
  type OrderItemRow,
  type OrderRow,
} from '../db/order.schema';
import { qrCharges } from '../db/qr-charge.schema';
import { shops } from '../db/shop.schema';
import type { Account } from './user.repository';

export type OrderWithSeller = OrderRow & { sellerId: string };
export type NewOrder = typeof orders.$inferInsert;

const orderWithSellerColumns = { ...getTableColumns(orders), sellerId: shops.ownerId };
const isUnpaid = eq(orders.status, 'awaiting_payment');

export const isUnderWay = inArray(orders.status, ['paid', 'accepted', 'shipped']);

export function sidesOf({ id, shopId }: Account): Record<OrderSide, SQL | undefined> {
  // Someone who scanned a code and did not get it has bought nothing from the seller.
  const isMoreThanAScan = or(ne(orders.method, 'qr'), isNotNull(orders.paidAt));
  return {
    bought: eq(orders.buyerId, id),
    sold: shopId ? and(eq(orders.shopId, shopId), isMoreThanAScan) : sql`false`,
  };
}

/** For each time rule, the orders whose clock started at or before a cutoff. */
const overdueFilters = {
  payment: (cutoff: Date): SQL | undefined => and(isUnpaid, lte(orders.createdAt, cutoff)),
  transferReminder: (cutoff: Date): SQL | undefined =>
    and(
      isUnpaid,
      eq(orders.method, 'transfer'),
      isNull(orders.remindedAt),
      lte(orders.createdAt, cutoff),
    ),
  automaticDelivery: (cutoff: Date): SQL | undefined =>
    and(
      eq(orders.status, 'shipped'),
      isNull(orders.problemReportedAt),
      lte(orders.shippedAt, cutoff),
    ),
  qrCharge: (cutoff: Date): SQL | undefined => {
    const hasEnded = or(ne(qrCharges.status, 'open'), lte(qrCharges.expiresAt, cutoff));
    return and(
      isUnpaid,
      sql`exists (select from ${qrCharges} where ${qrCharges.id} = ${orders.qrChargeId} and ${hasEnded})`,
    );
  },
};
export type TimeRule = keyof typeof overdueFilters;

/** Gives nothing if the reference is taken. */
export async function insertOrder(
  transaction: Transaction,
  order: NewOrder,
): Promise<OrderRow | undefined> {
  const [row] = await transaction
    .insert(orders)
    .values(order)
    .onConflictDoNothing({ target: orders.reference })
    .returning();
  return row;
}

export async function insertOrderItems(
  transaction: Transaction,
  items: OrderItemRow[],
): Promise<void> {
  await transaction.insert(orderItems).values(items);
}

export async function insertOrderEvent(
  transaction: Transaction,
  event: typeof orderEvents.$inferInsert,
): Promise<void> {
  await transaction.insert(orderEvents).values(event);
}

export async function updateOrder(
  transaction: Transaction,
  orderId: string,
  changes: Partial<OrderRow>,
): Promise<void> {
  await transaction.update(orders).set(changes).where(eq(orders.id, orderId));
}

export async function findOrder(
  database: Queryable,
  orderId: string,
): Promise<OrderWithSeller | undefined> {
  const [order] = await database
    .select(orderWithSellerColumns)
    .from(orders)
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .where(eq(orders.id, orderId));
  return order;
}

export async function lockOrder(
  transaction: Transaction,
  orderId: string,
): Promise<OrderWithSeller | undefined> {
  const [order] = await lockOrders(transaction, eq(orders.id, orderId));
  return order;
}

export function lockOrdersOfShop(
  transaction: Transaction,
  shopId: string,
  statuses: OrderStatus[],
): Promise<OrderWithSeller[]> {
  return lockOrders(transaction, and(eq(orders.shopId, shopId), inArray(orders.status, statuses)));
}

export function lockUnpaidOrdersOfBuyer(
  transaction: Transaction,
  buyerId: string,
): Promise<OrderWithSeller[]> {
  return lockOrders(transaction, and(eq(orders.buyerId, buyerId), isUnpaid));
}

export async function findUnpaidQrOrder(
  database: Queryable,
  chargeId: string,
  buyerId: string,
): Promise<OrderRow | undefined> {
  const [order] = await database
    .select()
    .from(orders)
    .where(and(eq(orders.qrChargeId, chargeId), eq(orders.buyerId, buyerId), isUnpaid));
  return order;
}

export function findOverdueOrders(
  database: Queryable,
  rule: TimeRule,
  cutoff: Date,
): Promise<{ id: string }[]> {
  return database.select({ id: orders.id }).from(orders).where(overdueFilters[rule](cutoff));
}

/** Gives nothing if the order has moved on since it was found, perhaps by another worker. */
export async function lockOrderIfOverdue(
  transaction: Transaction,
  orderId: string,
  rule: TimeRule,
  cutoff: Date,
): Promise<OrderWithSeller | undefined> {
  const [order] = await lockOrders(
    transaction,
    and(eq(orders.id, orderId), overdueFilters[rule](cutoff)),
  );
  return order;
}

function lockOrders(transaction: Transaction, filter: SQL | undefined): Promise<OrderWithSeller[]> {
  return transaction
    .select(orderWithSellerColumns)
    .from(orders)
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .where(filter)
    .orderBy(orders.id)
    .for('no key update', { of: orders });
}
