import type { PrivateShop, Shop } from '@yedina/contract/shop';
import type { ListedShop } from '@yedina/contract/shop-query';
import type { ShopRow } from '../db/shop.schema';
import type { FoundShop } from '../repositories/shop-finder.repository';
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

export function toListedShop(shop: FoundShop): ListedShop {
  const { distanceMetres } = shop;
  return {
    ...toShop(shop),
    distanceKm: distanceMetres === null ? null : Math.round(distanceMetres / 100) / 10,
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
