import type { Order } from '@yedina/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useMissedPaymentCheck } from '../../hooks/orders';
import { useStack } from '../../navigation/hooks';

export function PayButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  useMissedPaymentCheck(order.id);
  return (
    <Button
      icon="credit-card"
      label={t('checkout.submit_online', { total: order.totalMillimes })}
      onPress={() => stack.navigate('Payment', { orderIds: [order.id] })}
      needsNetwork
    />
  );
}
