import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { orderItems } from '../db/order.schema';
import { products } from '../db/product.schema';

/** Locks an order's products by id, so that two orders can never wait on each other. */
export function lockStock(
  transaction: Transaction,
  orderId: string,
): Promise<{ stock: number; qty: number }[]> {
  return transaction
    .select({ stock: products.stock, qty: orderItems.qty })
    .from(orderItems)
    .innerJoin(products, eq(products.id, orderItems.productId))
    .where(eq(orderItems.orderId, orderId))
    .orderBy(products.id)
    .for('no key update', { of: products });
}

/** Takes an order's quantities out of stock, or puts them back. Call `lockStock` first. */
export async function moveStock(
  transaction: Transaction,
  orderId: string,
  direction: 'out' | 'back',
): Promise<void> {
  await transaction
    .update(products)
    .set({
      stock: sql`${products.stock} ${direction === 'out' ? sql`-` : sql`+`} ${orderItems.qty}`,
    })
    .from(orderItems)
    .where(and(eq(orderItems.orderId, orderId), eq(orderItems.productId, products.id)));
}
