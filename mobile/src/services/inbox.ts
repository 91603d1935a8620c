import { inboxItemSchema, unreadSchema, type InboxItem, type Unread } from '@yedina/contract/inbox';
import { pageSchema, type Page } from '@yedina/contract/page';
import { noAnswer, type Api } from './api';

const inboxPageSchema = pageSchema(inboxItemSchema);

export function fetchInbox(api: Api, cursor?: string): Promise<Page<InboxItem>> {
  return api.get(inboxPageSchema, '/inbox', { cursor });
}

export function fetchUnread(api: Api): Promise<Unread> {
  return api.get(unreadSchema, '/inbox/unread');
}

/** One item, or with null the whole inbox. */
export function markRead(api: Api, itemId: string | null): Promise<void> {
  return api.post(noAnswer, itemId ? `/inbox/${itemId}/read` : '/inbox/read');
}
