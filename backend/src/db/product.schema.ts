import { categories, productStatuses } from '@yedina/contract/product';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { tsvector } from './search.schema';
import { shops } from './shop.schema';

export const categoryEnum = pgEnum('category', categories);
export const productStatusEnum = pgEnum('product_status', productStatuses);

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    title: text().notNull(),
    category: categoryEnum().notNull(),
    priceMillimes: integer().notNull(),
    stock: integer().notNull(),
    description: text().notNull(),
    photoKeys: uuid().array().notNull(),
    status: productStatusEnum().notNull(),
    /** Set while a moderator keeps it hidden. */
    hiddenReason: text(),
    starsTotal: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** Orders by average, then by number of reviews. */
    ratingRank: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`100 * stars_total / greatest(rating_count, 1) * 100000 + least(rating_count, 99999)`,
      ),
    titleWords: tsvector().notNull().default(''),
    allWords: tsvector().notNull().default(''),
    /** The first time only, so that hiding and showing a product does not make it new. */
    publishedAt: timestamp(instant),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => {
    const isPublished = sql`${table.status} = 'published'`;
    return [
      check('products_stock_not_negative', sql`${table.stock} >= 0`),
      check('products_price_not_negative', sql`${table.priceMillimes} >= 0`),
      check(
        'products_published_are_complete',
        sql`not ${isPublished} or (${table.priceMillimes} >= 500 and cardinality(${table.photoKeys}) > 0 and ${table.publishedAt} is not null and ${table.hiddenReason} is null)`,
      ),
      check(
        'products_rating_in_range',
        sql`${table.starsTotal} between ${table.ratingCount} and 5 * ${table.ratingCount}`,
      ),
      index('products_by_shop').on(table.shopId, table.createdAt, table.id),
      index('products_newest').on(table.publishedAt, table.id).where(isPublished),
      index('products_newest_by_category')
        .on(table.category, table.publishedAt, table.id)
        .where(isPublished),
      index('products_by_price').on(table.priceMillimes, table.id).where(isPublished),
      index('products_by_rating').on(table.ratingRank, table.id).where(isPublished),
      index('products_by_title_word').using('gin', table.titleWords).with({ fastupdate: false }),
      index('products_by_any_word').using('gin', table.allWords).with({ fastupdate: false }),
      index('products_hidden_by_moderator')
        .on(table.createdAt, table.id)
        .where(sql`${table.hiddenReason} is not null`),
    ];
  },
);
export type ProductRow = typeof products.$inferSelect;
