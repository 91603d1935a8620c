import type { Certificate } from '@yedina/contract/certificate';
import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orders } from './order.schema';
import { users } from './user.schema';

/** Holds what its order does not already freeze. */
export const certificates = pgTable(
  'certificates',
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: integer().generatedAlwaysAsIdentity(),
    /** The unguessable part of its public page's address. */
    publicId: uuid().notNull().unique('certificates_public_id_unique').defaultRandom(),
    orderId: uuid()
      .notNull()
      .unique('certificates_order_id_unique')
      .references(() => orders.id, { onDelete: 'cascade' }),
    businessId: uuid()
      .notNull()
      .references(() => users.id),
    companyName: text().notNull(),
    associationName: text().notNull(),
    itemsCount: integer().notNull(),
    lines: jsonb().$type<Certificate['lines']>().notNull(),
    issuedAt: timestamp(instant).notNull(),
  },
  (table) => [index('certificates_by_business').on(table.businessId, table.issuedAt, table.id)],
);
export type CertificateRow = typeof certificates.$inferSelect;
