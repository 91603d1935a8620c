import { payoutStatuses } from '@yedina/contract/payout';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orders } from './order.schema';
import { shops } from './shop.schema';
import { users } from './user.schema';

export const payoutStatusEnum = pgEnum('payout_status', payoutStatuses);

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    orderId: uuid()
      .notNull()
      .unique('payouts_order_id_unique')
      .references(() => orders.id, { onDelete: 'cascade' }),
    amountMillimes: integer().notNull(),
    status: payoutStatusEnum().notNull().default('pending'),
    /** The account that it was sent to. */
    iban: text(),
    bankReference: text(),
    sentBy: uuid().references(() => users.id),
    sentAt: timestamp(instant),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check('payouts_amount_positive', sql`${table.amountMillimes} > 0`),
    check(
      'payouts_sent_have_proof',
      sql`(${table.status} = 'sent') = (${table.sentAt} is not null and ${table.bankReference} is not null)`,
    ),
    index('payouts_by_shop').on(table.shopId, table.createdAt, table.id),
    index('payouts_pending')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;
