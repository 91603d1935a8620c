import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { Footer, Screen } from '../../components/layout/Screen';
import { NoData } from '../../components/states/Loaded';
import { Notice } from '../../components/states/Notice';
import { OrderLink } from '../../components/subjects/OrderLink';
import { RefundCard } from '../../components/subjects/RefundCard';
import { MoneyLine } from '../../components/text/Money';
import { SectionHeading } from '../../components/text/SectionHeading';
import { useOrder } from '../../hooks/orders';
import { useOpenMain } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { NextStepCard, TransferCard } from '../orders/order-sections';
import { PayButton } from '../orders/PayButton';

/** Where a checkout ends: each of its orders, with what remains to be done about it. */
export function PlacedScreen({ route }: ScreenProps<'Placed'>): ReactNode {
  const { t } = useTranslation();
  const openMain = useOpenMain();
  const { orderIds, wasUnanswered } = route.params;
  return (
    <Screen title={t(orderIds.length > 1 ? 'checkout.placedMany' : 'checkout.placedOne')}>
      <Body>
        {wasUnanswered && (
          <Notice tone="warning" isAnnounced>
            {t('checkout.wentThrough')}
          </Notice>
        )}
        {orderIds.map((orderId) => (
          <PlacedOrder key={orderId} orderId={orderId} />
        ))}
      </Body>
      <Footer>
        <Button kind="plain" label={t('checkout.keepBrowsing')} onPress={() => openMain('Home')} />
      </Footer>
    </Screen>
  );
}

function PlacedOrder({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  if (!order) return <NoData query={query} skeleton="cards" />;
  return (
    <>
      <SectionHeading>{order.shopName}</SectionHeading>
      <NextStepCard order={order}>
        <MoneyLine label={t('money.total')} millimes={order.totalMillimes} isTotal />
        {order.actions.includes('pay') && <PayButton order={order} />}
        <OrderLink orderId={order.id} orderReference={order.reference} />
      </NextStepCard>
      <TransferCard order={order} />
      {order.refunds.map((refund) => (
        <RefundCard key={refund.id} refund={refund} />
      ))}
    </>
  );
}
