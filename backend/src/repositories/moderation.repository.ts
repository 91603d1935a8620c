import type { QueueCounts } from '@yedina/contract/moderation';
import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable, Transaction } from '../db/database';
import { decisions, type NewDecision } from '../db/moderation.schema';
import { orders } from '../db/order.schema';
import { payouts } from '../db/payout.schema';
import { products } from '../db/product.schema';
import { refunds } from '../db/refund.schema';
import { reviews } from '../db/review.schema';
import { shops } from '../db/shop.schema';
import { orderQueuesAt } from './full-order.repository';
import { isPendingPayout } from './payout.repository';
import { isHiddenByModerator } from './product.repository';
import { isDueByHand } from './refund.repository';
import { isReported } from './review.repository';
import { onlyRow } from './rows';
import { shopQueues } from './shop.repository';

export async function insertDecision(
  transaction: Transaction,
  decision: NewDecision,
): Promise<void> {
  await transaction.insert(decisions).values(decision);
}

export async function countQueues(database: Queryable, now: Date): Promise<QueueCounts> {
  // Counting a whole backlog would slow down as it grew, for a badge that shows "99+".
  const count = (table: PgTable, filter: SQL | undefined): SQL<number> =>
    sql`(select count(*) from (select from ${table} where ${filter} limit 100) as waiting)`.mapWith(
      Number,
    );

  const orderQueues = orderQueuesAt(now);
  const counts = {
    shops: count(shops, shopQueues.shops),
    'shop-changes': count(shops, shopQueues['shop-changes']),
    'suspended-shops': count(shops, shopQueues['suspended-shops']),
    problems: count(orders, orderQueues.problems),
    'unanswered-orders': count(orders, orderQueues['unanswered-orders']),
    transfers: count(orders, orderQueues.transfers),
    payouts: count(payouts, isPendingPayout),
    refunds: count(refunds, isDueByHand),
    reviews: count(reviews, isReported),
    'hidden-products': count(products, isHiddenByModerator),
  };
  return onlyRow(await database.select(counts).from(sql`(select) as one_row`));
}
