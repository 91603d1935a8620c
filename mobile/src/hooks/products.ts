import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { type Product, type ProductSummary } from '@yedina/contract/product';
import { useRuntime } from '../providers/runtime-context';
import {
  fetchCatalogue,
  fetchOwnProducts,
  fetchProduct,
  moderateProduct,
  type CatalogueFilter,
} from '../services/products';
import { useIsOnline } from './connection';
import { sharingCopies, useCopyFromLists } from './list-copies';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useCatalogue(filter: CatalogueFilter): PagedQuery<ProductSummary> {
  const { api } = useRuntime();
  // The grid stays put between keystrokes. Offline, old results would pass for the answer.
  return usePagedQuery(['catalogue', filter], (cursor) => fetchCatalogue(api, filter, cursor), {
    showsPreviousMeanwhile: useIsOnline(),
  });
}

export function useOwnProducts(): PagedQuery<Product> {
  const { api, queryClient } = useRuntime();
  return usePagedQuery(['own-products'], (cursor) =>
    sharingCopies(queryClient, 'product', fetchOwnProducts(api, cursor)),
  );
}

const summaryLists = ['catalogue', 'favourites'] as const;

/** What a list already knows of a product, for its page to paint while the rest arrives. */
export function useListedProduct(productId: string): ProductSummary | undefined {
  return useCopyFromLists<ProductSummary>(summaryLists, productId)?.initialData;
}

const productLists = ['own-products'] as const;

export function useProduct(productId: string): UseQueryResult<Product> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['product', productId],
    queryFn: () => fetchProduct(api, productId),
    staleTime: 0,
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
