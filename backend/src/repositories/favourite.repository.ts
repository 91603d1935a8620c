import type { Page, PageQuery } from '@yedina/contract/page';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { favourites } from '../db/favourite.schema';
import { products } from '../db/product.schema';
import { shops } from '../db/shop.schema';
import { isOnSale, summaryColumns, type SummaryRow } from './catalogue.repository';
import { afterCursor, inOrder, newestFirst, toPage } from './paging';

export async function insertFavourite(
  database: Queryable,
  favourite: typeof favourites.$inferInsert,
): Promise<void> {
  await database.insert(favourites).values(favourite).onConflictDoNothing();
}

export async function deleteFavourite(
  database: Queryable,
  userId: string,
  productId: string,
): Promise<void> {
  await database
    .delete(favourites)
    .where(and(eq(favourites.userId, userId), eq(favourites.productId, productId)));
}

export async function hasFavourite(
  database: Queryable,
  userId: string,
  productId: string,
): Promise<boolean> {
  return (
    (await database.$count(
      favourites,
      and(eq(favourites.userId, userId), eq(favourites.productId, productId)),
    )) > 0
  );
}

export async function listFavourites(
  database: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<SummaryRow>> {
  const ordering = newestFirst({ createdAt: favourites.createdAt, id: favourites.productId });
  const rows = await database
    .select({ ...summaryColumns, chosenAt: favourites.createdAt })
    .from(favourites)
    .innerJoin(products, eq(products.id, favourites.productId))
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(and(eq(favourites.userId, userId), isOnSale, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (product) => product.chosenAt);
}
