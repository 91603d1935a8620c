import {
  and,
  arrayContains,
  eq,
  exists,
  getTableColumns,
  inArray,
  isNull,
  lte,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { photos, type PhotoRow, type PhotoUse } from '../db/media.schema';
import { orderItems } from '../db/order.schema';
import { products } from '../db/product.schema';
import { isHiddenByModerator } from './product.repository';
import { onlyRow } from './rows';

export async function insertPhoto(
  database: Queryable,
  photo: typeof photos.$inferInsert,
): Promise<PhotoRow> {
  return onlyRow(await database.insert(photos).values(photo).returning());
}

export type FoundPhoto = PhotoRow & { isHiddenByModerator: boolean };

export async function findPhoto(database: Queryable, key: string): Promise<FoundPhoto | undefined> {
  const hiddenWithIt = database
    .select({ id: products.id })
    .from(products)
    .where(and(isHiddenByModerator, arrayContains(products.photoKeys, [key])));
  const [photo] = await database
    .select({
      ...getTableColumns(photos),
      isHiddenByModerator: exists(hiddenWithIt).mapWith(Boolean),
    })
    .from(photos)
    .where(eq(photos.key, key));
  return photo;
}

/** Counts the photos marked: those that this user uploaded and has put to no other use. */
export async function markPhotosUsed(
  database: Queryable,
  ownerId: string,
  keys: string[],
  usedFor: PhotoUse,
): Promise<number> {
  const { rowCount } = await database
    .update(photos)
    .set({ usedFor, unusedSince: null })
    .where(
      and(
        inArray(photos.key, keys),
        eq(photos.ownerId, ownerId),
        or(isNull(photos.usedFor), eq(photos.usedFor, usedFor)),
      ),
    );
  return rowCount ?? 0;
}

/** Takes photos back from the public, unless a product or an order of this shop still shows them. */
export async function releasePhotos(
  database: Queryable,
  shopId: string,
  keys: string[],
  now: Date,
): Promise<void> {
  if (keys.length === 0) return;
  const showingIt = database
    .select({ id: products.id })
    .from(products)
    .leftJoin(orderItems, eq(orderItems.productId, products.id))
    .where(
      and(
        eq(products.shopId, shopId),
        or(sql`${photos.key} = any(${products.photoKeys})`, eq(orderItems.photoKey, photos.key)),
      ),
    );
  await database
    .update(photos)
    .set({ usedFor: null, unusedSince: now })
    .where(and(inArray(photos.key, keys), notExists(showingIt)));
}

export function findPhotosUnusedSince(
  database: Queryable,
  cutoff: Date,
  ownerId?: string,
): Promise<{ id: string }[]> {
  return database
    .select({ id: photos.key })
    .from(photos)
    .where(and(lte(photos.unusedSince, cutoff), ownerId ? eq(photos.ownerId, ownerId) : undefined));
}

/** False if it was attached in the meantime. */
export async function deletePhotoIfUnused(database: Queryable, key: string): Promise<boolean> {
  const { rowCount } = await database
    .delete(photos)
    .where(and(eq(photos.key, key), isNull(photos.usedFor)));
  return rowCount === 1;
}
