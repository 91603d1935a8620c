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
  'the rest': and(inAnything, not(inTitle)),
};

export interface WordMatch {
  tsQuery: string;
  termCount: number;
  within: keyof typeof wordFilters;
}

export async function listCatalogue(
  database: Queryable,
  query: CatalogueQuery,
  match?: WordMatch,
): Promise<Page<SummaryRow>> {
  const ordering = orderings[query.sort ?? 'newest'];
  // PostgreSQL takes conditions to be independent. For "pottery" among bags it would expect early
  // matches, and walk the whole catalogue in order. So combinations go through the word index.
  const isCombination =
    match !== undefined && (match.termCount > 1 || query.category !== undefined);
  const unindexed = { ...ordering, column: sql<number>`coalesce(${ordering.column})` };
  const shape = [
    'catalogue',
    isCombination,
    query.sort,
    match?.within,
    ...[query.category, query.shopId, query.cursor].map(Boolean),
  ];
  const rows = await builtOnce(database, shape.join(), () =>
    database
      .select({ ...summaryColumns, place: ordering.column })
      .from(products)
      .innerJoin(shops, eq(shops.id, products.shopId))
      .where(filterOf(query, ordering, match))
      .orderBy(...inOrder(isCombination ? unindexed : ordering))
      .limit(sql.placeholder('rowCount')),
  ).execute({ ...query, ...match, ...readCursor(ordering, query), rowCount: query.limit + 1 });
  return toPage(rows, query, ({ place }) => Number(place));
}

function filterOf(
  { category, shopId, cursor }: CatalogueQuery,
  ordering: Ordering,
  match?: WordMatch,
): SQL | undefined {
  return and(
    isOnSale,
    category ? eq(products.category, sql.placeholder('category')) : undefined,
    shopId ? eq(products.shopId, sql.placeholder('shopId')) : undefined,
    cursor
      ? afterPlace(ordering, { place: sql.placeholder('place'), lastId: sql.placeholder('lastId') })
      : undefined,
    match && wordFilters[match.within],
  );
}
