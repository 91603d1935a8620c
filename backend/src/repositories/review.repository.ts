import type { Page, PageQuery } from '@yedina/contract/page';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { products } from '../db/product.schema';
import { reviews, type ReviewRow } from '../db/review.schema';
import { shops } from '../db/shop.schema';
import { users } from '../db/user.schema';
import { afterCursor, inOrder, newestFirst, oldestFirst, toPage, type Ordering } from './paging';

export type ReviewWithAuthor = ReviewRow & { authorName: string | null };

export const isReported = eq(reviews.reported, true);
const isVisible = eq(reviews.isHidden, false);

/** Gives nothing if that line of the order already has a review. */
export async function insertReview(
  transaction: Transaction,
  review: typeof reviews.$inferInsert,
): Promise<ReviewRow | undefined> {
  const [row] = await transaction.insert(reviews).values(review).onConflictDoNothing().returning();
  return row;
}

export async function updateReview(
  transaction: Transaction,
  reviewId: string,
  changes: Partial<ReviewRow>,
): Promise<void> {
  await transaction.update(reviews).set(changes).where(eq(reviews.id, reviewId));
}

export async function findReview(
  database: Queryable,
  reviewId: string,
): Promise<ReviewWithAuthor | undefined> {
  const { items } = await listReviews(database, eq(reviews.id, reviewId), newestFirst(reviews), {
    limit: 1,
  });
  return items[0];
}

/** Adds to the running totals behind the averages of a review's shop and product. */
export async function addToRatings(
  transaction: Transaction,
  review: ReviewRow,
  added: { stars: number; count: number },
): Promise<void> {
  const rated = [
    { table: shops, id: review.shopId },
    { table: products, id: review.productId },
  ];
  for (const { table, id } of rated) {
    await transaction
      .update(table)
      .set({
        starsTotal: sql`${table.starsTotal} + ${added.stars}`,
        ratingCount: sql`${table.ratingCount} + ${added.count}`,
      })
      .where(eq(table.id, id));
  }
}

export function listProductReviews(
  database: Queryable,
  productId: string,
  query: PageQuery,
): Promise<Page<ReviewWithAuthor>> {
  return listReviews(
    database,
    and(eq(reviews.productId, productId), isVisible),
    newestFirst(reviews),
    query,
  );
}

export function listReportedReviews(
  database: Queryable,
  query: PageQuery,
): Promise<Page<ReviewWithAuthor>> {
  return listReviews(database, isReported, oldestFirst(reviews), query);
}

async function listReviews(
  database: Queryable,
  filter: SQL | undefined,
  ordering: Ordering,
  query: PageQuery,
): Promise<Page<ReviewWithAuthor>> {
  const rows = await database
    .select({ ...getTableColumns(reviews), authorName: users.name })
    .from(reviews)
    .leftJoin(users, eq(users.id, reviews.authorId))
    .where(and(filter, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (review) => review.createdAt);
}
