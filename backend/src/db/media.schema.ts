import { index, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './user.schema';

export const photoUseEnum = pgEnum('photo_use', ['profile', 'product']);

export const photos = pgTable(
  'photos',
  {
    key: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until it is attached to something. It decides who may see the photo. */
    usedFor: photoUseEnum(),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [index('photos_by_owner').on(table.ownerId)],
);
export type PhotoRow = typeof photos.$inferSelect;
export type PhotoUse = NonNullable<PhotoRow['usedFor']>;
