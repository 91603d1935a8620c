import type { Page, PageQuery } from '@yedina/contract/page';
import type { CatalogueQuery, Product } from '@yedina/contract/product';
import { and, eq, getTableColumns, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { products, type ProductRow } from '../db/product.schema';
import { shops } from '../db/shop.schema';
import { afterCursor, inOrder, newestFirst, toPage, type Ordering } from './paging';
import { onlyRow } from './rows';

export type ProductWithShop = ProductRow & Pick<Product, 'shop'>;

const productWithShopColumns = {
  ...getTableColumns(products),
  shop: {
    ownerId: shops.ownerId,
    name: shops.name,
    associationName: shops.associationName,
    governorate: shops.governorate,
    shippingMillimes: shops.shippingMillimes,
    status: shops.status,
  },
};

export const isHiddenByModerator = isNotNull(products.hiddenReason);

export async function insertProduct(
  database: Queryable,
  product: typeof products.$inferInsert,
): Promise<ProductRow> {
  return onlyRow(await database.insert(products).values(product).returning());
}

export async function updateProduct(
  database: Queryable,
  productId: string,
  changes: Partial<ProductRow>,
): Promise<void> {
  await database.update(products).set(changes).where(eq(products.id, productId));
}

export async function findProduct(
  database: Queryable,
  productId: string,
): Promise<ProductWithShop | undefined> {
  const [product] = await database
    .select(productWithShopColumns)
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(eq(products.id, productId));
  return product;
}

export async function lockProduct(
  transaction: Transaction,
  productId: string,
): Promise<ProductWithShop | undefined> {
  await transaction
    .select({ id: products.id })
    .from(products)
    .where(eq(products.id, productId))
    .for('no key update');
  return findProduct(transaction, productId);
}

export function findProducts(database: Queryable, productIds: string[]): Promise<ProductRow[]> {
  return database.select().from(products).where(inArray(products.id, productIds));
}

export async function listCatalogue(
  database: Queryable,
  query: CatalogueQuery,
): Promise<Page<ProductWithShop>> {
  const filter = and(
    eq(products.status, 'published'),
    eq(shops.status, 'verified'),
    query.category ? eq(products.category, query.category) : undefined,
    query.shopId ? eq(products.shopId, query.shopId) : undefined,
  );
  const ordering: Ordering = { column: products.publishedAt, id: products.id, direction: 'desc' };
  const rows = await selectProducts(database, filter, ordering, query);
  return toPage(rows, query, (product) => product.publishedAt);
}

export async function listOwnProducts(
  database: Queryable,
  ownerId: string,
  query: PageQuery,
): Promise<Page<ProductWithShop>> {
  const rows = await selectProducts(
    database,
    eq(shops.ownerId, ownerId),
    newestFirst(products),
    query,
  );
  return toPage(rows, query, (product) => product.createdAt);
}

export async function listHiddenProducts(
  database: Queryable,
  query: PageQuery,
): Promise<Page<ProductWithShop>> {
  const rows = await selectProducts(database, isHiddenByModerator, newestFirst(products), query);
  return toPage(rows, query, (product) => product.createdAt);
}

function selectProducts(
  database: Queryable,
  filter: SQL | undefined,
  ordering: Ordering,
  query: PageQuery,
): Promise<ProductWithShop[]> {
  return database
    .select(productWithShopColumns)
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(and(filter, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
}
