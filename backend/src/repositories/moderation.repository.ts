import type { QueueCounts } from '@yedina/contract/moderation';
import { sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { decisions, type NewDecision } from '../db/moderation.schema';
import { orders } from '../db/order.schema';
import { payouts } from '../db/payout.schema';
import { products } from '../db/product.schema';
import { refunds } from '../db/refund.schema';
import { reviews } from '../db/review.schema';
import { shops } from '../db/shop.schema';
import { orderQueues } from './full-order.repository';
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

export async function countQueues(database: Queryable): Promise<QueueCounts> {
  const counts = {
    shops: database.$count(shops, shopQueues.shops),
    'shop-changes': database.$count(shops, shopQueues['shop-changes']),
    'suspended-shops': database.$count(shops, shopQueues['suspended-shops']),
    problems: database.$count(orders, orderQueues.problems),
    transfers: database.$count(orders, orderQueues.transfers),
    payouts: database.$count(payouts, isPendingPayout),
    refunds: database.$count(refunds, isDueByHand),
    reviews: database.$count(reviews, isReported),
    'hidden-products': database.$count(products, isHiddenByModerator),
  };
  return onlyRow(await database.select(counts).from(sql`(select) as one_row`));
}
