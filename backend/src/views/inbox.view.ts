import type { InboxItem } from '@yedina/contract/inbox';
import type { Locale } from '@yedina/contract/locale';
import type { InboxItemRow } from '../db/inbox.schema';
import { translate } from '../locales/translate';

export function toInboxItem(item: InboxItemRow, locale: Locale): InboxItem {
  return {
    id: item.id,
    kind: item.kind,
    text: translate(locale, `notices.${item.kind}`, item.values),
    subject: { type: item.subjectType, id: item.subjectId },
    orderId: item.orderId,
    isRead: item.isRead,
    createdAt: item.createdAt.toISOString(),
  };
}
