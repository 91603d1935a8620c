import { pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { products } from './product.schema';
import { users } from './user.schema';

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);
