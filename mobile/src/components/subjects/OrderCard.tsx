import { formatDay } from '@yedina/contract/dates';
import { formatMoney } from '@yedina/contract/money';
import type { Order } from '@yedina/contract/order';
import type { OrderStatus } from '@yedina/contract/order-moves';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { titleOf } from '../../lib/order-words';
import { phrase } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import { useLocale } from '../../providers/runtime-context';
import { Divider, TappableCard } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Photo } from '../pictures/Photo';
import { StatusPill, type StatusLook } from '../text/StatusPill';
import { Text } from '../text/Text';

const looks: Record<OrderStatus, StatusLook> = {
  awaiting_payment: { icon: 'clock', tone: 'warning' },
  paid: { icon: 'credit-card', tone: 'success' },
  accepted: { icon: 'scissors', tone: 'bronze' },
  shipped: { icon: 'truck', tone: 'bronze' },
  delivered: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'x-circle', tone: 'soft' },
  rejected: { icon: 'slash', tone: 'error' },
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusPill {...looks[status]} label={t(`orders.status_${status}`)} />;
}

export function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const stack = useStack();
  const [first, ...others] = order.items;
  const title = first ? titleOf(first, order, t) : '';
  const contents = others.length > 0 ? t('orders.andMore', { title, more: others.length }) : title;
  const otherSide = order.party === 'seller' ? order.address?.name : order.shopName;
  const name = t('orders.numbered', { reference: order.reference });
  const total = formatMoney(order.totalMillimes, locale);
  const day = formatDay(order.createdAt, locale);
  const refundDue = order.refunds.some(({ status }) => status === 'due') && t('refunds.status_due');
  const problem = order.hasOpenProblem && t('orders.problemOpen');

  return (
    <TappableCard
      label={phrase(
        contents,
        t(`orders.status_${order.status}`),
        refundDue,
        problem,
        total,
        otherSide,
        day,
        name,
      )}
      onPress={() => stack.navigate('Order', { orderId: order.id })}
    >
      <Row wraps gap={8}>
        <OrderStatusPill status={order.status} />
        {refundDue && <StatusPill icon="corner-up-left" tone="warning" label={refundDue} />}
        {problem && <StatusPill icon="flag" tone="error" label={problem} />}
      </Row>
      <Row>
        {first?.photoKey && <Photo photoKey={first.photoKey} size="thumbnail" width={54} />}
        <Stack grows gap={0}>
          <Text variant="strong" lines={2}>
            {contents}
          </Text>
          {otherSide && (
            <Text variant="small" tone="soft">
              {otherSide}
            </Text>
          )}
          <Text variant="small" tone="soft">
            {day}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Row isSpread wraps gap={4}>
        <Text variant="small" tone="soft">
          {name}
        </Text>
        <Text variant="strong">{total}</Text>
      </Row>
    </TappableCard>
  );
}
