import { subjectTypes } from '@yedina/contract/inbox';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { NoticeKind } from '../locales/notices';
import type { TextValues } from '../locales/translate';
import { instant } from './columns';
import { orders } from './order.schema';
import { users } from './user.schema';

export const subjectTypeEnum = pgEnum('subject_type', subjectTypes);

export const inboxItems = pgTable(
  'inbox_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Counted, so that items of the same millisecond keep their order. */
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // Put into words when read, so that the inbox follows a change of language.
    kind: text().$type<NoticeKind>().notNull(),
    values: jsonb().$type<TextValues>().notNull(),
    subjectType: subjectTypeEnum().notNull(),
    subjectId: uuid().notNull(),
    orderId: uuid().references(() => orders.id, { onDelete: 'cascade' }),
    isRead: boolean().notNull().default(false),
    isPushed: boolean().notNull().default(false),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    index('inbox_items_by_user').on(table.userId, table.serial, table.id),
    index('inbox_items_by_order').on(table.orderId),
    index('inbox_items_unread')
      .on(table.userId, table.serial)
      .where(sql`not ${table.isRead}`),
    index('inbox_items_to_push')
      .on(table.createdAt)
      .where(sql`not ${table.isRead} and not ${table.isPushed}`),
  ],
);
export type InboxItemRow = typeof inboxItems.$inferSelect;
export type NewInboxItem = typeof inboxItems.$inferInsert;
