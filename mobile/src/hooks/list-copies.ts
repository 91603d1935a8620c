import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '@yedina/contract/page';
import { useMemo } from 'react';
import { useRuntime } from '../providers/runtime-context';
import type { QuerySubject } from '../storage/query-subjects';

interface Copy<Item> {
  initialData: Item;
  initialDataUpdatedAt: number;
}

/** The freshest copy of an item that these lists hold, so its page paints at once, and offline. */
export function useCopyFromLists<Item extends { id: string }>(
  lists: readonly QuerySubject[],
  itemId: string,
): Copy<Item> | undefined {
  const { queryClient } = useRuntime();
  return useMemo(() => {
    const queries = lists.flatMap((list) =>
      queryClient.getQueryCache().findAll({ queryKey: [list] }),
    );
    const copies = queries.flatMap(({ state }) => {
      const pages = (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [];
      const item = pages.flatMap((page) => page.items).find(({ id }) => id === itemId);
      return item
        ? [
            {
              initialData: item,
              initialDataUpdatedAt: state.isInvalidated ? 1 : state.dataUpdatedAt,
            },
          ]
        : [];
    });
    return copies.sort(
      (first, second) => second.initialDataUpdatedAt - first.initialDataUpdatedAt,
    )[0];
  }, [queryClient, lists, itemId]);
}

/** Passes a list's items on to their own pages, which offline must not tell an older story. */
export async function sharingCopies<Item extends { id: string }>(
  queryClient: QueryClient,
  subject: QuerySubject,
  fetching: Promise<Page<Item>>,
): Promise<Page<Item>> {
  const updatedAt = Date.now();
  const page = await fetching;
  for (const item of page.items) {
    const known = queryClient.getQueryState([subject, item.id]);
    if (known && known.dataUpdatedAt < updatedAt)
      queryClient.setQueryData([subject, item.id], item, { updatedAt });
  }
  return page;
}
