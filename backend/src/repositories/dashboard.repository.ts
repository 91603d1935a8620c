import type { Dashboard } from '@yedina/contract/dashboard';
import { openProjectStatuses } from '@yedina/contract/project-moves';
import { and, count, eq, inArray, ne, or } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { orders } from '../db/order.schema';
import { payouts } from '../db/payout.schema';
import { products } from '../db/product.schema';
import { projects } from '../db/project.schema';
import { refunds } from '../db/refund.schema';
import { countOf, sumOf } from './aggregates';
import { awaitsTransfer } from './full-order.repository';
import { isUnderWay } from './order.repository';
import { onlyRow } from './rows';

const stands = or(isUnderWay, eq(orders.status, 'delivered'));

/** One statement, so that an order delivered meanwhile is never counted twice or missed. */
export async function getShopFigures(
  database: Queryable,
  shopId: string,
): Promise<Omit<Dashboard, 'shop'>> {
  const rows = await database
    .select({
      productCount: database.$count(products, eq(products.shopId, shopId)),
      tasks: {
        ordersToAnswer: countOf(eq(orders.status, 'paid')),
        ordersToShip: countOf(eq(orders.status, 'accepted')),
        transfersToConfirm: countOf(awaitsTransfer),
        refundsToSend: count(refunds.id),
        openProjects: database.$count(
          projects,
          and(eq(projects.shopId, shopId), inArray(projects.status, openProjectStatuses)),
        ),
      },
      earnings: {
        heldMillimes: sumOf(orders.totalMillimes, and(isUnderWay, ne(orders.method, 'transfer'))),
        pendingMillimes: sumOf(payouts.amountMillimes, eq(payouts.status, 'pending')),
        sentMillimes: sumOf(payouts.amountMillimes, eq(payouts.status, 'sent')),
        directMillimes: sumOf(orders.totalMillimes, and(stands, eq(orders.method, 'transfer'))),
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
