import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orders } from './order.schema';
import { products } from './product.schema';
import { shops } from './shop.schema';
import { users } from './user.schema';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A review outlives the record of its order. */
    orderId: uuid().references(() => orders.id, { onDelete: 'set null' }),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    /** Null once the author has left. */
    authorId: uuid().references(() => users.id),
    stars: integer().notNull(),
    text: text().notNull(),
    reported: boolean().notNull().default(false),
    isHidden: boolean().notNull().default(false),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    unique('reviews_one_per_order_line').on(table.orderId, table.productId),
    check('reviews_stars_in_range', sql`${table.stars} between 1 and 5`),
    index('reviews_by_product').on(table.productId, table.createdAt, table.id),
    index('reviews_reported')
      .on(table.createdAt, table.id)
      .where(sql`${table.reported}`),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;
