import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Favourite, ProductSummary } from '@yedina/contract/product';
import { useRuntime, useUser } from '../providers/runtime-context';
import { fetchFavourite, fetchFavourites, setFavourite } from '../services/favourites';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useFavourites(): PagedQuery<ProductSummary> {
  const { api } = useRuntime();
  return usePagedQuery(['favourites'], (cursor) => fetchFavourites(api, cursor));
}

export function useIsFavourite(productId: string): boolean {
  const { api } = useRuntime();
  const { data } = useScreenQuery({
    queryKey: ['favourite', productId],
    queryFn: () => fetchFavourite(api, productId),
    enabled: useUser() !== null,
  });
  return data?.isFavourite ?? false;
}

export function useSetFavourite(productId: string): UseMutationResult<Favourite, Error, boolean> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (isFavourite) => setFavourite(api, productId, isFavourite),
    onSuccess: (favourite) => queryClient.setQueryData(['favourite', productId], favourite),
    meta: { outdates: ['favourite', 'favourites'] },
  });
}
