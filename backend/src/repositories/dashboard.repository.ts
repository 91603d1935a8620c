import type { Dashboard } from '@yedina/contract/dashboard';
import { and, count, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { orders } from '../db/order.schema';
import { payouts } from '../db/payout.schema';
import { products } from '../db/product.schema';
import { refunds } from '../db/refund.schema';
import { orderQueues } from './full-order.repository';
import { onlyRow } from './rows';

function countWhere(filter: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${filter})`.mapWith(Number);
}

function sumWhere(amount: PgColumn, filter: SQL | undefined): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${filter}), 0)`.mapWith(Number);
}

const isUnderWay = inArray(orders.status, ['paid', 'accepted', 'shipped']);
const stands = inArray(orders.status, ['paid', 'accepted', 'shipped', 'delivered']);

/** One statement, so that an order delivered meanwhile is never counted twice or missed. */
export async function getShopFigures(
  database: Queryable,
  shopId: string,
): Promise<Omit<Dashboard, 'shop'>> {
  const rows = await database
    .select({
      productCount: database.$count(products, eq(products.shopId, shopId)),
      tasks: {
        ordersToAnswer: countWhere(eq(orders.status, 'paid')),
        ordersToShip: countWhere(eq(orders.status, 'accepted')),
        transfersToConfirm: countWhere(orderQueues.transfers),
        refundsToSend: count(refunds.id),
      },
      earnings: {
        heldMillimes: sumWhere(
          orders.totalMillimes,
          and(isUnderWay, ne(orders.method, 'transfer')),
        ),
        pendingMillimes: sumWhere(payouts.amountMillimes, eq(payouts.status, 'pending')),
        sentMillimes: sumWhere(payouts.amountMillimes, eq(payouts.status, 'sent')),
        directMillimes: sumWhere(orders.totalMillimes, and(stands, eq(orders.method, 'transfer'))),
      },
    })
    .from(orders)
    .leftJoin(payouts, eq(payouts.orderId, orders.id))
    .leftJoin(
      refunds,
      and(eq(refunds.orderId, orders.id), eq(refunds.owedBy, 'shop'), eq(refunds.status, 'due')),
    )
    .where(eq(orders.shopId, shopId));
  return onlyRow(rows);
}
