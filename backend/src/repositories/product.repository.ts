import type { Page, PageQuery } from '@yedina/contract/page';
import type { Product } from '@yedina/contract/product';
import { and, eq, getTableColumns, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { products, type ProductRow } from '../db/product.schema';
import { shops } from '../db/shop.schema';
import { builtOnce } from './built-once';
import { afterCursor, inOrder, newestFirst, toPage } from './paging';
import { onlyRow } from './rows';

export type ProductWithShop = Omit<ProductRow, 'titleWords' | 'allWords'> & Pick<Product, 'shop'>;

const { titleWords, allWords, ...shownColumns } = getTableColumns(products);
const productWithShopColumns = {
  ...shownColumns,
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
  const [product] = await builtOnce(database, 'product', () =>
    database
      .select(productWithShopColumns)
      .from(products)
      .innerJoin(shops, eq(shops.id, products.shopId))
      .where(eq(products.id, sql.placeholder('productId'))),
  ).execute({ productId });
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

export function lockProductsOfShop(
  transaction: Transaction,
  shopId: string,
): Promise<ProductRow[]> {
  return transaction
    .select()
    .from(products)
    .where(eq(products.shopId, shopId))
    .orderBy(products.id)
    .for('no key update');
}

export function listOwnProducts(
  database: Queryable,
  ownerId: string,
  query: PageQuery,
): Promise<Page<ProductWithShop>> {
  return listProducts(database, eq(shops.ownerId, ownerId), query);
}

export function listHiddenProducts(
  database: Queryable,
  query: PageQuery,
): Promise<Page<ProductWithShop>> {
  return listProducts(database, isHiddenByModerator, query);
}

async function listProducts(
  database: Queryable,
  filter: SQL,
  query: PageQuery,
): Promise<Page<ProductWithShop>> {
  const ordering = newestFirst(products);
  const rows = await database
    .select(productWithShopColumns)
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(and(filter, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (product) => product.createdAt);
}
