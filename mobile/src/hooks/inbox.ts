import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { InboxItem, Subject, Unread } from '@yedina/contract/inbox';
import type { Destination } from '../navigation/routes';
import { useLocale, useRuntime } from '../providers/runtime-context';
import { fetchInbox, fetchUnread, markRead } from '../services/inbox';
import { openSignedIn } from '../stores/session.store';
import { usePagedQuery, type PagedQuery } from './queries';

export function useInbox(): PagedQuery<InboxItem> {
  const { api } = useRuntime();
  return usePagedQuery(['inbox', useLocale()], (cursor) => fetchInbox(api, cursor));
}

export function useUnread(refetchInterval?: number): UseQueryResult<Unread> {
  const { api } = useRuntime();
  return useQuery({ queryKey: ['unread'], queryFn: () => fetchUnread(api), refetchInterval });
}

/** Takes an item's id, or null for all. */
export function useMarkRead(): UseMutationResult<void, Error, string | null> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (itemId) => markRead(api, itemId),
    meta: { outdates: ['inbox', 'unread'] },
  });
}

export function useOpenInboxItem(): (item: InboxItem) => void {
  const { session } = useRuntime();
  const { mutate: markAsRead } = useMarkRead();
  return (item) => {
    if (!item.isRead) markAsRead(item.id);
    openSignedIn(session, destinationOf(item.subject));
  };
}

function destinationOf({ type, id }: Subject): Destination {
  switch (type) {
    case 'order':
      return { name: 'Order', params: { orderId: id } };
    case 'product':
      return { name: 'ProductForm', params: { productId: id } };
    case 'project':
      return { name: 'Project', params: { projectId: id } };
    case 'projects':
      return { name: 'Projects' };
    case 'payout':
      return { name: 'Payouts' };
    case 'shop':
      return { name: 'Dashboard' };
  }
}
