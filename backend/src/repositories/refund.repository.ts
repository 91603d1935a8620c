import type { Page, PageQuery } from '@yedina/contract/page';
import { and, eq, getTableColumns, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { orders } from '../db/order.schema';
import { refunds, type RefundRow } from '../db/refund.schema';
import { shops } from '../db/shop.schema';
import type { OrderWithSeller } from './order.repository';
import { afterCursor, inOrder, newestFirst, oldestFirst, toPage, type Ordering } from './paging';
import type { Account } from './user.repository';

export type RefundWithOrder = RefundRow & {
  order: Pick<OrderWithSeller, 'id' | 'reference' | 'buyerId' | 'sellerId'>;
};

const isDue = eq(refunds.status, 'due');
export const isDueByHand = and(isDue, eq(refunds.isByHand, true));

function isReadyForGateway(now: Date): SQL | undefined {
  return and(isDue, eq(refunds.isByHand, false), lte(refunds.nextTryAt, now));
}

export async function insertRefund(
  transaction: Transaction,
  refund: typeof refunds.$inferInsert,
): Promise<void> {
  await transaction.insert(refunds).values(refund);
}

export async function updateRefund(
  database: Queryable,
  refundId: string,
  changes: Partial<RefundRow>,
): Promise<void> {
  await database.update(refunds).set(changes).where(eq(refunds.id, refundId));
}

export async function lockRefund(
  transaction: Transaction,
  refundId: string,
): Promise<RefundWithOrder | undefined> {
  const isThisOne = eq(refunds.id, refundId);
  await transaction.select({ id: refunds.id }).from(refunds).where(isThisOne).for('no key update');
  const { items } = await listRefunds(transaction, isThisOne, newestFirst(refunds), { limit: 1 });
  return items[0];
}

export function findRefundsForGateway(database: Queryable, now: Date): Promise<RefundRow[]> {
  return database.select().from(refunds).where(isReadyForGateway(now)).orderBy(refunds.createdAt);
}

/** Takes one try for this worker alone, by putting the next one off. False if another took it. */
export async function claimGatewayTry(
  database: Queryable,
  refundId: string,
  now: Date,
  nextTryAt: Date,
): Promise<boolean> {
  const { rowCount } = await database
    .update(refunds)
    .set({ nextTryAt, gatewayTries: sql`${refunds.gatewayTries} + 1` })
    .where(and(eq(refunds.id, refundId), isReadyForGateway(now)));
  return rowCount === 1;
}

/** Those owed to the user, and those that their shop owes. */
export function listOwnRefunds(
  database: Queryable,
  user: Account,
  query: PageQuery,
): Promise<Page<RefundWithOrder>> {
  const owedByOwnShop = user.shopId
    ? and(eq(orders.shopId, user.shopId), eq(refunds.owedBy, 'shop'))
    : undefined;
  return listRefunds(
    database,
    or(eq(orders.buyerId, user.id), owedByOwnShop),
    newestFirst(refunds),
    query,
  );
}

export function listRefundQueue(
  database: Queryable,
  query: PageQuery,
): Promise<Page<RefundWithOrder>> {
  return listRefunds(database, isDueByHand, oldestFirst(refunds), query);
}

async function listRefunds(
  database: Queryable,
  filter: SQL | undefined,
  ordering: Ordering,
  query: PageQuery,
): Promise<Page<RefundWithOrder>> {
  const rows = await database
    .select({
      ...getTableColumns(refunds),
      order: {
        id: orders.id,
        reference: orders.reference,
        buyerId: orders.buyerId,
        sellerId: shops.ownerId,
      },
    })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .where(and(filter, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (refund) => refund.createdAt);
}
