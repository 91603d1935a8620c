import { and, eq, getTableColumns, isNull, lte, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import {
  orderEvents,
  orderItems,
  orders,
  type OrderItemRow,
  type OrderRow,
} from '../db/order.schema';
import { shops } from '../db/shop.schema';

export type OrderWithSeller = OrderRow & { sellerId: string };
export type NewOrder = typeof orders.$inferInsert;

const orderWithSellerColumns = { ...getTableColumns(orders), sellerId: shops.ownerId };
const isUnpaid = eq(orders.status, 'awaiting_payment');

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

export function lockUnpaidOrdersOfShop(
  transaction: Transaction,
  shopId: string,
): Promise<OrderWithSeller[]> {
  return lockOrders(transaction, and(eq(orders.shopId, shopId), isUnpaid));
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
