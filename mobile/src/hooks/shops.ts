import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Dashboard } from '@yedina/contract/dashboard';
import type { PrivateShop, Shop, ShopDetails } from '@yedina/contract/shop';
import type { ListedShop } from '@yedina/contract/shop-query';
import { useRuntime } from '../providers/runtime-context';
import type { Api } from '../services/api';
import { refusalCodeOf } from '../services/call-failure';
import {
  changeShop,
  createShop,
  fetchDashboard,
  fetchShop,
  fetchShops,
  ruleOnShop,
  submitShop,
  type ShopFilter,
  type ShopRuling,
} from '../services/shops';
import { useIdempotencyKey } from './forms';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useShops(filter: ShopFilter): PagedQuery<ListedShop> {
  const { api } = useRuntime();
  return usePagedQuery(['shops', filter], (cursor) => fetchShops(api, filter, cursor));
}

export function useShop(shopId: string): UseQueryResult<Shop> {
  const { api } = useRuntime();
  return useScreenQuery({ queryKey: ['shop', shopId], queryFn: () => fetchShop(api, shopId) });
}

function fetchDashboardIfShop(api: Api): Promise<Dashboard | null> {
  return fetchDashboard(api).catch((error: unknown) => {
    if (refusalCodeOf(error) === 'shop_needed') return null;
    throw error;
  });
}

/** Null until the artisan has opened a shop. */
export function useDashboard(): UseQueryResult<Dashboard | null> {
  const { api } = useRuntime();
  return useScreenQuery({ queryKey: ['dashboard'], queryFn: () => fetchDashboardIfShop(api) });
}

/** Saves the shop, and asks for its verification if it has none and awaits none. */
export function useSaveShop(
  shopId: string | undefined,
): UseMutationResult<PrivateShop, Error, ShopDetails> {
  const { api } = useRuntime();
  const keyFor = useIdempotencyKey();
  return useMutation({
    mutationFn: async (details) => {
      const shop = await (shopId
        ? changeShop(api, shopId, details)
        : createShop(api, details, keyFor(details)));
      return shop.status === 'draft' ? submitShop(api, shop.id) : shop;
    },
  });
}

export function useRuleOnShop(shopId: string): UseMutationResult<PrivateShop, Error, ShopRuling> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (ruling) => ruleOnShop(api, shopId, ruling) });
}
