import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Queue, QueueCounts } from '@yedina/contract/moderation';
import type { Order } from '@yedina/contract/order';
import { useRuntime } from '../providers/runtime-context';
import {
  fetchQueue,
  fetchQueueCounts,
  findOrderByReference,
  type QueueItems,
} from '../services/moderation';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['queue-counts'],
    queryFn: () => fetchQueueCounts(api),
    refetchInterval: 60_000,
  });
}

export function useQueue<Name extends Queue>(queue: Name): PagedQuery<QueueItems[Name]> {
  const { api } = useRuntime();
  return usePagedQuery(['queue', queue], (cursor) => fetchQueue(api, queue, cursor));
}

export function useFindOrder(): UseMutationResult<Order | null, Error, string> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (reference) => findOrderByReference(api, reference),
    meta: { outdates: [] },
  });
}
