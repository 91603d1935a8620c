import type { Page } from '@yedina/contract/page';
import type { CatalogueQuery, Sort } from '@yedina/contract/product';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { products, type ProductRow } from '../db/product.schema';
import { shops } from '../db/shop.schema';
import { builtOnce } from './built-once';
import { afterPlace, inOrder, readCursor, toPage, type Ordering } from './paging';

export const summaryColumns = {
  id: products.id,
  shopId: products.shopId,
  title: products.title,
  category: products.category,
  priceMillimes: products.priceMillimes,
  stock: products.stock,
  photoKeys: sql`${products.photoKeys}[1]`.mapWith((key: string) => [key]),
  starsTotal: products.starsTotal,
  ratingCount: products.ratingCount,
  shopName: shops.name,
};
export type SummaryRow = Pick<ProductRow & { shopName: string }, keyof typeof summaryColumns>;

export const isOnSale = and(eq(products.status, 'published'), eq(shops.status, 'verified'));

const orderings: Record<Sort, Ordering> = {
  newest: { column: products.publishedAt, id: products.id, direction: 'desc' },
  price: { column: products.priceMillimes, id: products.id, direction: 'asc' },
  price_desc: { column: products.priceMillimes, id: products.id, direction: 'desc' },
  rating: { column: products.ratingRank, id: products.id, direction: 'desc' },
};

const inTitle = sql`(${products.titleWords} @@ ${sql.placeholder('tsQuery')}::tsquery)`;
const inAnything = sql`${products.allWords} @@ ${sql.placeholder('tsQuery')}::tsquery`;
const wordFilters = {
  title: inTitle,
  anything: inAnything,
  rest: and(inAnything, not(inTitle)),
};

export interface WordMatch {
  tsQuery: string;
  termCount: number;
  within: keyof typeof wordFilters;
}

/** All that decides a query's SQL. Its values go in as placeholders. */
interface Shape {
  sort: Sort;
  within: WordMatch['within'] | undefined;
  hasSeveralTerms: boolean;
  hasCategory: boolean;
  hasShop: boolean;
  hasCursor: boolean;
}

export async function listCatalogue(
  database: Queryable,
  query: CatalogueQuery,
  match?: WordMatch,
): Promise<Page<SummaryRow>> {
  const shape: Shape = {
    sort: query.sort ?? 'newest',
    within: match?.within,
    hasSeveralTerms: (match?.termCount ?? 0) > 1,
    hasCategory: Boolean(query.category),
    hasShop: Boolean(query.shopId),
    hasCursor: Boolean(query.cursor),
  };
  const ordering = orderings[shape.sort];
  const rows = await builtOnce(database, JSON.stringify(shape), () =>
    database
      .select({ ...summaryColumns, place: ordering.column })
      .from(products)
      .innerJoin(shops, eq(shops.id, products.shopId))
      .where(filterOf(shape))
      .orderBy(...orderOf(shape))
      .limit(sql.placeholder('rowCount')),
  ).execute({ ...query, ...match, ...readCursor(ordering, query), rowCount: query.limit + 1 });
  return toPage(rows, query, ({ place }) => Number(place));
}

function filterOf({ sort, within, hasCategory, hasShop, hasCursor }: Shape): SQL | undefined {
  const lastRow = { place: sql.placeholder('place'), lastId: sql.placeholder('lastId') };
  return and(
    isOnSale,
    hasCategory ? eq(products.category, sql.placeholder('category')) : undefined,
    hasShop ? eq(products.shopId, sql.placeholder('shopId')) : undefined,
    hasCursor ? afterPlace(orderings[sort], lastRow) : undefined,
    within && wordFilters[within],
  );
}

function orderOf({ sort, within, hasSeveralTerms, hasCategory }: Shape): SQL[] {
  const ordering = orderings[sort];
  const isCombination = within !== undefined && (hasSeveralTerms || hasCategory);
  if (!isCombination) return inOrder(ordering);
  // PostgreSQL takes conditions to be independent. For "pottery" among bags it would expect early
  // matches, and walk the whole catalogue in order. Hiding that index sends it to the words' one.
  return inOrder({ ...ordering, column: sql<number>`coalesce(${ordering.column})` });
}
