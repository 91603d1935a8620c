import type { ShopStatus } from '@yedina/contract/shop';
import { Refusal } from '../errors/refusal';
import type { Account } from '../repositories/user.repository';

export function ownShopIdOf({ shopId }: Account): string {
  if (!shopId) throw new Refusal('shop_needed');
  return shopId;
}

/** Only verified shops sell, by any route. */
export function requireSellingShop(shop: { status: ShopStatus }): void {
  if (shop.status === 'suspended') throw new Refusal('shop_suspended');
  if (shop.status !== 'verified') throw new Refusal('shop_not_verified');
}

/** The same rule, in words for a buyer. */
export function requireOpenShop(shop: { status: ShopStatus }): void {
  if (shop.status === 'suspended') throw new Refusal('shop_suspended');
  if (shop.status !== 'verified') throw new Refusal('shop_closed');
}
