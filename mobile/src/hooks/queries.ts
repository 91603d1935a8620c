import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@yedina/contract/page';

/** A query that rests while its screen is out of view, and catches up when it comes back. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Once each: a product whose price changed between two pages can be on both. */
function allItems<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}

export function usePagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  { showsPreviousMeanwhile = false } = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    placeholderData: showsPreviousMeanwhile ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    // A refresh fetches every page again, which a long list should not cost at each return.
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? 5 * 60_000 : 5000),
  });
}
