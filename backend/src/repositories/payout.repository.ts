import type { Page, PageQuery } from '@yedina/contract/page';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { orders, type OrderRow } from '../db/order.schema';
import { payouts, type PayoutRow } from '../db/payout.schema';
import { shops, type ShopRow } from '../db/shop.schema';
import { afterCursor, inOrder, newestFirst, oldestFirst, toPage, type Ordering } from './paging';

export type FullPayout = PayoutRow & {
  order: Pick<OrderRow, 'reference' | 'buyerId' | 'shopName'>;
  shop: Pick<ShopRow, 'ownerId' | 'iban' | 'status'>;
};

export const isPendingPayout = eq(payouts.status, 'pending');

export async function insertPayout(
  transaction: Transaction,
  payout: typeof payouts.$inferInsert,
): Promise<void> {
  await transaction.insert(payouts).values(payout);
}

export async function updatePayout(
  transaction: Transaction,
  payoutId: string,
  changes: Partial<PayoutRow>,
): Promise<void> {
  await transaction.update(payouts).set(changes).where(eq(payouts.id, payoutId));
}

export async function lockPayout(
  transaction: Transaction,
  payoutId: string,
): Promise<FullPayout | undefined> {
  const isThisOne = eq(payouts.id, payoutId);
  await transaction.select({ id: payouts.id }).from(payouts).where(isThisOne).for('no key update');
  const { items } = await listPayouts(transaction, isThisOne, newestFirst(payouts), { limit: 1 });
  return items[0];
}

export function listOwnPayouts(
  database: Queryable,
  ownerId: string,
  query: PageQuery,
): Promise<Page<FullPayout>> {
  return listPayouts(database, eq(shops.ownerId, ownerId), newestFirst(payouts), query);
}

export function listPayoutQueue(database: Queryable, query: PageQuery): Promise<Page<FullPayout>> {
  return listPayouts(database, isPendingPayout, oldestFirst(payouts), query);
}

async function listPayouts(
  database: Queryable,
  filter: SQL,
  ordering: Ordering,
  query: PageQuery,
): Promise<Page<FullPayout>> {
  const rows = await database
    .select({
      ...getTableColumns(payouts),
      order: { reference: orders.reference, buyerId: orders.buyerId, shopName: orders.shopName },
      shop: { ownerId: shops.ownerId, iban: shops.iban, status: shops.status },
    })
    .from(payouts)
    .innerJoin(orders, eq(orders.id, payouts.orderId))
    .innerJoin(shops, eq(shops.id, payouts.shopId))
    .where(and(filter, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (payout) => payout.createdAt);
}
