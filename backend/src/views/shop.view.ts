import type { PrivateShop, Shop } from '@yedina/contract/shop';
import type { ShopRow } from '../db/shop.schema';
import { averageRating } from './rating.view';

export function toShop(shop: ShopRow): Shop {
  return {
    id: shop.id,
    ownerId: shop.ownerId,
    name: shop.name,
    associationName: shop.associationName,
    description: shop.description,
    lat: shop.lat,
    lng: shop.lng,
    governorate: shop.governorate,
    contact: shop.contact,
    shippingMillimes: shop.shippingMillimes,
    status: shop.status,
    ratingAvg: averageRating(shop),
    ratingCount: shop.ratingCount,
  };
}

export function toPrivateShop(shop: ShopRow): PrivateShop {
  return {
    ...toShop(shop),
    iban: shop.iban,
    registrationNumber: shop.registrationNumber,
    statusReason: shop.statusReason,
    requestedIban: shop.requestedIban,
    requestedAssociationName: shop.requestedAssociationName,
    submittedAt: shop.submittedAt?.toISOString() ?? null,
  };
}
