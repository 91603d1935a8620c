import { qrChargeStatuses } from '@yedina/contract/qr-charge';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { shops } from './shop.schema';

export const qrChargeStatusEnum = pgEnum('qr_charge_status', qrChargeStatuses);

/** Each person who scans one gets an order that names it. At most one of those is ever paid. */
export const qrCharges = pgTable(
  'qr_charges',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    amountMillimes: integer().notNull(),
    status: qrChargeStatusEnum().notNull().default('open'),
    expiresAt: timestamp(instant).notNull(),
    paidAt: timestamp(instant),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check('qr_charges_amount_from_minimum', sql`${table.amountMillimes} >= 500`),
    check(
      'qr_charges_paid_have_a_time',
      sql`(${table.status} = 'paid') = (${table.paidAt} is not null)`,
    ),
    index('qr_charges_by_shop').on(table.shopId, table.paidAt, table.id),
  ],
);
export type QrChargeRow = typeof qrCharges.$inferSelect;
