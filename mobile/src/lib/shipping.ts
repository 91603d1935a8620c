import type { TFunction } from 'i18next';

export function describeShipping(amount: number, t: TFunction): string {
  return amount === 0 ? t('market.freeShipping') : t('market.shippingCosts', { amount });
}
