import { governorates } from '@yedina/contract/governorates';
import { shopStatuses } from '@yedina/contract/shop';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { tsvector } from './search.schema';
import { users } from './user.schema';

export const shopStatusEnum = pgEnum('shop_status', shopStatuses);
export const governorateEnum = pgEnum('governorate', governorates);

export const shops = pgTable(
  'shops',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .unique('shops_owner_id_unique')
      .references(() => users.id),
    name: text().notNull(),
    associationName: text().notNull(),
    nameWords: tsvector().notNull().default(''),
    description: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    governorate: governorateEnum().notNull(),
    contact: text(),
    registrationNumber: text(),
    iban: text().notNull(),
    shippingMillimes: integer().notNull(),
    status: shopStatusEnum().notNull().default('draft'),
    statusReason: text(),
    requestedIban: text(),
    requestedAssociationName: text(),
    /** Set while the shop, or a requested change, waits for a moderator. */
    submittedAt: timestamp(instant),
    verifiedAt: timestamp(instant),
    /** Its owner has left. The row is blank, and stays for the order records to point to. */
    deletedAt: timestamp(instant),
    starsTotal: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check('shops_shipping_in_range', sql`${table.shippingMillimes} between 0 and 30000`),
    check(
      'shops_iban_is_tunisian',
      sql`${table.iban} ~ '^TN59[0-9]{20}$' or ${table.deletedAt} is not null`,
    ),
    check(
      'shops_rating_in_range',
      sql`${table.starsTotal} between ${table.ratingCount} and 5 * ${table.ratingCount}`,
    ),
    index('shops_by_status').on(table.status, table.createdAt, table.id),
    index('shops_by_place').on(table.lat, table.lng),
    index('shops_by_governorate').on(table.governorate, table.createdAt, table.id),
    index('shops_by_name_word').using('gin', table.nameWords).with({ fastupdate: false }),
    index('shops_awaiting_moderator')
      .on(table.submittedAt, table.id)
      .where(sql`${table.submittedAt} is not null`),
  ],
);
export type ShopRow = typeof shops.$inferSelect;
