import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { photos, type PhotoRow, type PhotoUse } from '../db/media.schema';
import { onlyRow } from './rows';

export async function insertPhoto(
  database: Queryable,
  photo: typeof photos.$inferInsert,
): Promise<PhotoRow> {
  return onlyRow(await database.insert(photos).values(photo).returning());
}

export async function findPhoto(database: Queryable, key: string): Promise<PhotoRow | undefined> {
  const [photo] = await database.select().from(photos).where(eq(photos.key, key));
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
    .set({ usedFor })
    .where(
      and(
        inArray(photos.key, keys),
        eq(photos.ownerId, ownerId),
        or(isNull(photos.usedFor), eq(photos.usedFor, usedFor)),
      ),
    );
  return rowCount ?? 0;
}
