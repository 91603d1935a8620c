import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../navigation/hooks';
import { LinkRow } from '../controls/rows';

export function OrderLink({
  orderId,
  orderReference,
}: {
  orderId: string;
  orderReference: string;
}): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <LinkRow
      icon="package"
      label={t('orders.numbered', { reference: orderReference })}
      onPress={() => stack.navigate('Order', { orderId })}
    />
  );
}
