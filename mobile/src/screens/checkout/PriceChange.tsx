import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/states/Notice';
import type { CartLine } from '../../stores/cart.store';

export function PriceChange({ line }: { line: CartLine }): ReactNode {
  const { t } = useTranslation();
  const { title, firstUnitMillimes: before, unitMillimes: now } = line;
  if (before === now) return null;
  return (
    <Notice tone="warning" isAnnounced>
      {t('cart.priceChanged', { title, before, now })}
    </Notice>
  );
}
