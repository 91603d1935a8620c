import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Product } from '@yedina/contract/product';
import { useRuntime } from '../providers/runtime-context';
import {
  fetchCatalogue,
  fetchOwnProducts,
  fetchProduct,
  moderateProduct,
  type CatalogueFilter,
} from '../services/products';
import { useCopyFromLists } from './list-copies';
import { useIsOnline, usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useCatalogue(filter: CatalogueFilter): PagedQuery<Product> {
  const { api } = useRuntime();
  // The grid stays put between keystrokes. Offline, old results would pass for the answer.
  return usePagedQuery(['catalogue', filter], (cursor) => fetchCatalogue(api, filter, cursor), {
    showsPreviousMeanwhile: useIsOnline(),
  });
}

export function useOwnProducts(): PagedQuery<Product> {
  const { api } = useRuntime();
  return usePagedQuery(['own-products'], (cursor) => fetchOwnProducts(api, cursor));
}

const productLists = ['catalogue', 'own-products', 'favourites'];

export function useProduct(productId: string): UseQueryResult<Product> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['product', productId],
    queryFn: () => fetchProduct(api, productId),
    ...useCopyFromLists<Product>(productLists, productId),
  });
}

/** With a reason it hides the product; with null it restores it. */
export function useModerateProduct(
  productId: string,
): UseMutationResult<Product, Error, string | null> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (reason) =>
      reason === null
        ? moderateProduct(api, productId, 'restore')
        : moderateProduct(api, productId, 'hide', reason),
  });
}
