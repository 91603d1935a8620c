import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { AllDone } from '../../components/states/AllDone';
import { OrderCard } from '../../components/subjects/OrderCard';
import { useOrders } from '../../hooks/orders';
import type { ScreenProps, SellerTask } from '../../navigation/routes';
import type { OrderFilter } from '../../services/orders';

const filters: Record<SellerTask, OrderFilter> = {
  ordersToAnswer: { status: 'paid' },
  ordersToShip: { status: 'accepted' },
  transfersToConfirm: { status: 'awaiting_payment', method: 'transfer' },
};

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  const { t } = useTranslation();
  const { task } = route.params;
  return (
    <Screen title={t(`seller.${task}`)}>
      <PagedList
        query={useOrders({ side: 'sold', ...filters[task] })}
        renderItem={(order) => <OrderCard order={order} />}
        empty={<AllDone />}
      />
    </Screen>
  );
}
