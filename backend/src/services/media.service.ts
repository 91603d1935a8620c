import { photoWidths, type UploadedPhoto } from '@yedina/contract/media';
import type { Queryable, Transaction } from '../db/database';
import type { PhotoUse } from '../db/media.schema';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { sweepEach } from '../lib/sweep';
import { daysBefore } from '../lib/time';
import {
  deletePhotoIfUnused,
  findPhoto,
  findPhotosUnusedSince,
  insertPhoto,
  markPhotosUsed,
  type FoundPhoto,
} from '../repositories/media.repository';
import { isOnProjectOf } from '../repositories/project.repository';
import { updateUser, type Account } from '../repositories/user.repository';
import { createOnce, type Creator } from './idempotency.service';
import { makeRenditions } from './photo-processing.service';

export async function uploadPhoto(
  dependencies: Dependencies,
  creator: Creator,
  original: Buffer,
): Promise<UploadedPhoto> {
  const renditions = await makeRenditions(original);
  const key = await createOnce(dependencies, creator, 'upload-photo', async (transaction) => {
    const photo = await insertPhoto(transaction, {
      ownerId: creator.user.id,
      unusedSince: dependencies.clock.now(),
    });
    await dependencies.mediaStorage.save(photo.key, renditions);
    return photo.key;
  });
  return { key };
}

export async function saveProfilePhoto(
  { database, mediaStorage }: Dependencies,
  ownerId: string,
  original: Buffer,
): Promise<void> {
  const renditions = await makeRenditions(original);
  await inTransaction(database, async (transaction) => {
    const { key } = await insertPhoto(transaction, {
      ownerId,
      usedFor: 'profile',
    });
    await mediaStorage.save(key, renditions);
    await updateUser(transaction, ownerId, { photoKey: key });
  });
}

/** A key can be attached only by whoever uploaded it. */
export async function attachPhotos(
  transaction: Transaction,
  user: Account,
  keys: string[],
  use: PhotoUse,
): Promise<void> {
  if (keys.length === 0) return;
  const attached = await markPhotosUsed(transaction, user.id, keys, use);
  if (attached !== keys.length) throw new Refusal('photo_unknown');
}

export async function readPhoto(
  { database, mediaStorage }: Dependencies,
  viewer: Account | null,
  key: string,
  wantedWidth: number,
): Promise<{ bytes: Buffer; isPublic: boolean }> {
  const photo = found(await findPhoto(database, key));
  const isPublic = photo.usedFor === 'product' && !photo.isHiddenByModerator;
  if (!isPublic && !(viewer && (await maySeePrivate(database, viewer, photo))))
    throw new Refusal('not_found');

  const width = Object.values(photoWidths).find((kept) => kept >= wantedWidth) ?? photoWidths.full;
  return { bytes: await mediaStorage.read(key, width), isPublic };
}

async function maySeePrivate(
  database: Queryable,
  viewer: Account,
  photo: FoundPhoto,
): Promise<boolean> {
  if (photo.ownerId === viewer.id) return true;
  if (photo.isHiddenByModerator) return viewer.role === 'moderator';
  if (photo.usedFor !== 'project') return false;
  return viewer.role === 'moderator' || isOnProjectOf(database, viewer.id, photo.key);
}

/** Long enough for a draft whose upload was cut short to be finished. */
const unusedPhotoDays = 7;

/** Everyone's, or one user's. */
export async function removeUnusedPhotos(
  { database, clock, logger, mediaStorage }: Dependencies,
  ownerId?: string,
): Promise<void> {
  const unused = await findPhotosUnusedSince(
    database,
    daysBefore(clock.now(), unusedPhotoDays),
    ownerId,
  );
  await sweepEach(logger, unused, ({ id: key }) =>
    // If the files cannot be removed, the row comes back and the next sweep tries again.
    inTransaction(database, async (transaction) => {
      if (await deletePhotoIfUnused(transaction, key)) await mediaStorage.remove(key);
    }),
  );
}
