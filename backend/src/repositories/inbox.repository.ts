import type { Locale } from '@yedina/contract/locale';
import type { Page, PageQuery } from '@yedina/contract/page';
import { and, desc, eq, getTableColumns, gte, isNotNull, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { inboxItems, type InboxItemRow, type NewInboxItem } from '../db/inbox.schema';
import { users } from '../db/user.schema';
import { afterCursor, inOrder, toPage, type Ordering } from './paging';

const isUnread = eq(inboxItems.isRead, false);

export async function insertInboxItems(
  transaction: Transaction,
  items: NewInboxItem[],
): Promise<void> {
  if (items.length > 0) await transaction.insert(inboxItems).values(items);
}

export async function listInbox(
  database: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<InboxItemRow>> {
  const ordering: Ordering = { column: inboxItems.serial, id: inboxItems.id, direction: 'desc' };
  const rows = await database
    .select()
    .from(inboxItems)
    .where(and(eq(inboxItems.userId, userId), afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (item) => item.serial);
}

export async function findLatestUnread(
  database: Queryable,
  userId: string,
): Promise<(InboxItemRow & { unreadCount: number }) | undefined> {
  const [latest] = await database
    .select({ ...getTableColumns(inboxItems), unreadCount: sql`count(*) over ()`.mapWith(Number) })
    .from(inboxItems)
    .where(and(eq(inboxItems.userId, userId), isUnread))
    .orderBy(desc(inboxItems.serial))
    .limit(1);
  return latest;
}

/** One item, or the whole inbox. */
export async function markInboxRead(
  database: Queryable,
  userId: string,
  itemId?: string,
): Promise<void> {
  await database
    .update(inboxItems)
    .set({ isRead: true })
    .where(
      and(eq(inboxItems.userId, userId), isUnread, itemId ? eq(inboxItems.id, itemId) : undefined),
    );
}

/** Marks them as it reads them, so that two workers never push the same item. */
export function takeItemsToPush(
  database: Queryable,
  since: Date,
): Promise<(InboxItemRow & { pushToken: string; locale: Locale })[]> {
  return database
    .update(inboxItems)
    .set({ isPushed: true })
    .from(users)
    .where(
      and(
        eq(users.id, inboxItems.userId),
        isNotNull(users.pushToken),
        isUnread,
        eq(inboxItems.isPushed, false),
        gte(inboxItems.createdAt, since),
      ),
    )
    .returning({
      ...getTableColumns(inboxItems),
      pushToken: sql<string>`${users.pushToken}`,
      locale: users.locale,
    });
}
