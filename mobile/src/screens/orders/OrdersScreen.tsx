import type { OrderSide } from '@yedina/contract/order';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SignInPrompt } from '../../components/states/SignInPrompt';
import { InboxButton } from '../../components/subjects/header-buttons';
import { OrderCard } from '../../components/subjects/OrderCard';
import { useOrders } from '../../hooks/orders';
import { useOpenMain } from '../../navigation/hooks';
import { useUser } from '../../providers/runtime-context';

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('tabs.Orders')} actions={<InboxButton />}>
      {user ? (
        <OrderList isSeller={user.role === 'artisan'} />
      ) : (
        <SignInPrompt message={t('orders.signInMessage')} then={{ name: 'Orders' }} />
      )}
    </Screen>
  );
}

const sides: OrderSide[] = ['sold', 'bought'];

function OrderList({ isSeller }: { isSeller: boolean }): ReactNode {
  const { t } = useTranslation();
  const openMain = useOpenMain();
  const [side, setSide] = useState<OrderSide>(isSeller ? 'sold' : 'bought');
  const choices = sides.map((value) => ({ value, label: t(`orders.${value}`) }));

  return (
    <PagedList
      query={useOrders({ side })}
      header={
        isSeller && (
          <Chips label={t('tabs.Orders')} choices={choices} chosen={side} onChoose={setSide} />
        )
      }
      renderItem={(order) => <OrderCard order={order} />}
      empty={
        <EmptyState
          icon="package"
          title={t('orders.emptyTitle')}
          message={t(`orders.empty_${side}`)}
        >
          {side === 'bought' ? (
            <Button label={t('market.browse')} onPress={() => openMain('Home')} />
          ) : (
            <Button label={t('products.seeMine')} onPress={() => openMain('Products')} />
          )}
        </EmptyState>
      }
    />
  );
}
