import { index, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './user.schema';

export const photoUseEnum = pgEnum('photo_use', ['profile', 'product', 'project']);

export const photos = pgTable(
  'photos',
  {
    key: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until it is attached to something. It decides who may see the photo. */
    usedFor: photoUseEnum(),
    /** Set while it is attached to nothing, which a sweep does not allow for long. */
    unusedSince: timestamp(instant),
  },
  (table) => [
    index('photos_by_owner').on(table.ownerId),
    index('photos_unused').on(table.unusedSince),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;
export type PhotoUse = NonNullable<PhotoRow['usedFor']>;
