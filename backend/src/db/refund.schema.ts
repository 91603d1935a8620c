import { refundDebtors, refundReasons, refundStatuses } from '@yedina/contract/refund';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orders } from './order.schema';
import { paymentAttempts } from './payment.schema';
import { users } from './user.schema';

export const refundReasonEnum = pgEnum('refund_reason', refundReasons);
export const refundDebtorEnum = pgEnum('refund_debtor', refundDebtors);
export const refundStatusEnum = pgEnum('refund_status', refundStatuses);

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    /** Unique, so that one payment can never be given back twice. Null for a transfer. */
    paymentRef: text()
      .unique('refunds_payment_ref_unique')
      .references(() => paymentAttempts.paymentRef, { onDelete: 'cascade' }),
    amountMillimes: integer().notNull(),
    reason: refundReasonEnum().notNull(),
    owedBy: refundDebtorEnum().notNull(),
    status: refundStatusEnum().notNull().default('due'),
    isByHand: boolean().notNull(),
    gatewayTries: integer().notNull().default(0),
    /** Once the gateway has been told to refund, only the gateway can say that it did not. */
    wasAskedOfGateway: boolean().notNull().default(false),
    nextTryAt: timestamp(instant).notNull(),
    iban: text(),
    bankReference: text(),
    sentBy: uuid().references(() => users.id),
    sentAt: timestamp(instant),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check('refunds_amount_not_negative', sql`${table.amountMillimes} >= 0`),
    check(
      'refunds_platform_owes_online_money',
      sql`(${table.owedBy} = 'platform') = (${table.paymentRef} is not null)`,
    ),
    check(
      'refunds_sent_have_a_time',
      sql`(${table.status} = 'sent') = (${table.sentAt} is not null)`,
    ),
    uniqueIndex('refunds_one_per_transfer')
      .on(table.orderId)
      .where(sql`${table.owedBy} = 'shop'`),
    index('refunds_by_order').on(table.orderId),
    index('refunds_due')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'due'`),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;
