import type { Page, PageQuery } from '@yedina/contract/page';
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { shops, type ShopRow } from '../db/shop.schema';
import { afterCursor, inOrder, oldestFirst, toPage } from './paging';
import { onlyRow } from './rows';

export const shopQueues = {
  shops: eq(shops.status, 'pending'),
  'shop-changes': and(ne(shops.status, 'pending'), isNotNull(shops.submittedAt)),
  'suspended-shops': eq(shops.status, 'suspended'),
};

export async function insertShop(
  database: Queryable,
  shop: typeof shops.$inferInsert,
): Promise<ShopRow> {
  return onlyRow(await database.insert(shops).values(shop).returning());
}

export async function findShop(database: Queryable, shopId: string): Promise<ShopRow | undefined> {
  const [shop] = await database.select().from(shops).where(eq(shops.id, shopId));
  return shop;
}

export async function lockShop(
  transaction: Transaction,
  shopId: string,
): Promise<ShopRow | undefined> {
  const [shop] = await transaction
    .select()
    .from(shops)
    .where(eq(shops.id, shopId))
    .for('no key update');
  return shop;
}

/** Keeps these shops as they are until the transaction ends, without making buyers queue. */
export function holdShops(transaction: Transaction, shopIds: string[]): Promise<ShopRow[]> {
  return transaction
    .select()
    .from(shops)
    .where(inArray(shops.id, shopIds))
    .orderBy(shops.id)
    .for('share');
}

export async function holdShop(
  transaction: Transaction,
  shopId: string,
): Promise<ShopRow | undefined> {
  const [shop] = await holdShops(transaction, [shopId]);
  return shop;
}

export async function updateShop(
  database: Queryable,
  shopId: string,
  changes: Partial<ShopRow>,
): Promise<ShopRow> {
  return onlyRow(await database.update(shops).set(changes).where(eq(shops.id, shopId)).returning());
}

export async function listShopQueue(
  database: Queryable,
  queue: keyof typeof shopQueues,
  query: PageQuery,
): Promise<Page<ShopRow>> {
  const ordering = oldestFirst(shops);
  const rows = await database
    .select()
    .from(shops)
    .where(and(shopQueues[queue], afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (shop) => shop.createdAt);
}
