import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@yedina/contract/page';
import { useMemo } from 'react';
import { useRuntime } from '../providers/runtime-context';

interface Copy<Item> {
  initialData: Item;
  initialDataUpdatedAt: number;
}

/** The freshest copy of an item that these lists hold, so its page paints at once, and offline. */
export function useCopyFromLists<Item extends { id: string }>(
  lists: string[],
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
