import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { RefundCard } from '../../components/subjects/RefundCard';
import { useOrder } from '../../hooks/orders';
import type { ScreenProps } from '../../navigation/routes';
import { ItemsCard } from './ItemsCard';
import { MainAction, OtherActions } from './order-actions';
import {
  AddressCard,
  NextStepCard,
  OrderHistory,
  TrackingCard,
  TransferCard,
} from './order-sections';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <Screen title={t('orders.order')}>
      <Loaded query={query}>
        {(order) => (
          <>
            <Body onRefresh={query.refetch}>
              <NextStepCard order={order} />
              <TransferCard order={order} />
              {order.refunds.map((refund) => (
                <RefundCard key={refund.id} refund={refund} />
              ))}
              <TrackingCard order={order} />
              <OrderHistory order={order} />
              <ItemsCard order={order} />
              {order.address && <AddressCard address={order.address} />}
              <OtherActions order={order} />
            </Body>
            <MainAction order={order} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
