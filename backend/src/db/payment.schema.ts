import { sql } from 'drizzle-orm';
import {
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

/** An abandoned attempt is no longer offered to the buyer, but its page may still take money. */
export const attemptStatusEnum = pgEnum('attempt_status', ['open', 'abandoned', 'expired', 'paid']);

export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    /** The gateway's name for this payment. */
    paymentRef: text().notNull().unique('payment_attempts_payment_ref_unique'),
    paymentUrl: text().notNull(),
    status: attemptStatusEnum().notNull().default('open'),
    capturedMillimes: integer(),
    expiresAt: timestamp(instant).notNull(),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check(
      'payment_attempts_paid_have_an_amount',
      sql`(${table.status} = 'paid') = (${table.capturedMillimes} is not null)`,
    ),
    uniqueIndex('payment_attempts_one_open')
      .on(table.orderId)
      .where(sql`${table.status} = 'open'`),
    index('payment_attempts_by_order').on(table.orderId),
    index('payment_attempts_undecided')
      .on(table.createdAt)
      .where(sql`${table.status} in ('open', 'abandoned')`),
  ],
);
export type PaymentAttemptRow = typeof paymentAttempts.$inferSelect;
