import { typedAmountSchema } from '@yedina/contract/fields';
import { formatIban } from '@yedina/contract/iban';
import type { Locale } from '@yedina/contract/locale';
import { formatAmount } from '@yedina/contract/money';
import { shopDetailsSchema, type PrivateShop, type ShopDetails } from '@yedina/contract/shop';
import type { z } from 'zod';

const placeFields = { lat: true, lng: true, governorate: true } as const;
export const placeSchema = shopDetailsSchema.pick(placeFields);

export const shopFormSchema = shopDetailsSchema
  .omit(placeFields)
  .extend({
    shippingMillimes: typedAmountSchema.pipe(shopDetailsSchema.shape.shippingMillimes),
    place: placeSchema.nullable().pipe(placeSchema),
  })
  .transform(({ place, ...details }): ShopDetails => ({ ...details, ...place }));
export type TypedShop = z.input<typeof shopFormSchema>;

/** Shows a change that waits for a moderator, so that saving again does not withdraw it. */
export function typedShopOf(shop: PrivateShop | undefined, locale: Locale): TypedShop {
  return {
    name: shop?.name ?? '',
    associationName: shop?.requestedAssociationName ?? shop?.associationName ?? '',
    registrationNumber: shop?.registrationNumber ?? '',
    description: shop?.description ?? '',
    contact: shop?.contact ?? '',
    place: shop ? { lat: shop.lat, lng: shop.lng, governorate: shop.governorate } : null,
    iban: formatIban(shop?.requestedIban ?? shop?.iban ?? ''),
    shippingMillimes: shop ? formatAmount(shop.shippingMillimes, locale) : '',
  };
}
