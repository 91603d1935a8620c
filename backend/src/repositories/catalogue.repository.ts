import type { Page } from '@yedina/contract/page';
import type { CatalogueQuery, Sort } from '@yedina/contract/product';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { products } from '../db/product.schema';
import { toPage } from './paging';
import { isOnSale, selectProducts, type ProductWithShop } from './product.repository';

export interface WordMatch {
  tsQuery: string;
  within: 'title' | 'the rest' | 'anything';
}

const sortings = {
  newest: { field: 'publishedAt', direction: 'desc' },
  price: { field: 'priceMillimes', direction: 'asc' },
  price_desc: { field: 'priceMillimes', direction: 'desc' },
  rating: { field: 'ratingRank', direction: 'desc' },
} as const satisfies Record<Sort, object>;

export async function listCatalogue(
  database: Queryable,
  query: CatalogueQuery,
  match?: WordMatch,
): Promise<Page<ProductWithShop>> {
  const filter = and(
    isOnSale,
    query.category ? eq(products.category, query.category) : undefined,
    query.shopId ? eq(products.shopId, query.shopId) : undefined,
    match && matches(match),
  );
  const { field, direction } = sortings[query.sort ?? 'newest'];
  const rows = await selectProducts(
    database,
    filter,
    { column: products[field], id: products.id, direction },
    query,
  );
  return toPage(rows, query, (product) => product[field]);
}

function matches({ tsQuery, within }: WordMatch): SQL | undefined {
  const inTitle = sql`(${products.titleWords} @@ ${tsQuery}::tsquery)`;
  const inAnything = sql`${products.allWords} @@ ${tsQuery}::tsquery`;
  if (within === 'title') return inTitle;
  return within === 'anything' ? inAnything : and(inAnything, not(inTitle));
}
