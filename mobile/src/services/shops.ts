import { dashboardSchema, type Dashboard } from '@yedina/contract/dashboard';
import type { Coordinates, Governorate } from '@yedina/contract/governorates';
import { pageSchema, type Page } from '@yedina/contract/page';
import {
  privateShopSchema,
  shopSchema,
  type PrivateShop,
  type Shop,
  type ShopChanges,
  type ShopDetails,
} from '@yedina/contract/shop';
import { listedShopSchema, type ListedShop, type RadiusKm } from '@yedina/contract/shop-query';
import type { Api } from './api';

export type ShopFilter =
  (Coordinates & { radius: RadiusKm }) | { governorate: Governorate } | { q: string };

const shopPageSchema = pageSchema(listedShopSchema);

export function fetchShops(
  api: Api,
  filter: ShopFilter,
  cursor?: string,
): Promise<Page<ListedShop>> {
  return api.get(shopPageSchema, '/shops', { ...filter, cursor });
}

export function fetchShop(api: Api, shopId: string): Promise<Shop> {
  return api.get(shopSchema, `/shops/${shopId}`);
}

export function fetchDashboard(api: Api): Promise<Dashboard> {
  return api.get(dashboardSchema, '/me/dashboard');
}

export function createShop(
  api: Api,
  details: ShopDetails,
  idempotencyKey: string,
): Promise<PrivateShop> {
  return api.post(privateShopSchema, '/shops', details, idempotencyKey);
}

export function changeShop(api: Api, shopId: string, changes: ShopChanges): Promise<PrivateShop> {
  return api.send(privateShopSchema, { method: 'patch', url: `/shops/${shopId}`, data: changes });
}

export function submitShop(api: Api, shopId: string): Promise<PrivateShop> {
  return api.post(privateShopSchema, `/shops/${shopId}/submit`);
}

export type ShopRuling =
  | { ruling: 'verify'; submittedAt: string | null }
  | { ruling: 'refuse' | 'suspend'; reason: string }
  | { ruling: 'reinstate' };

export function ruleOnShop(
  api: Api,
  shopId: string,
  { ruling, ...body }: ShopRuling,
): Promise<PrivateShop> {
  return api.post(privateShopSchema, `/shops/${shopId}/${ruling}`, body);
}
