import { leftToRight } from '@yedina/contract/direction';
import type { Address, Order } from '@yedina/contract/order';
import { formatPhone } from '@yedina/contract/phone';
import { trackingLink } from '@yedina/contract/shipment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Card } from '../../components/layout/Card';
import { Row, Stack } from '../../components/layout/Stack';
import { Notice } from '../../components/states/Notice';
import { BankDetails } from '../../components/subjects/BankDetails';
import { HistoryCard } from '../../components/subjects/HistoryCard';
import { OrderStatusPill } from '../../components/subjects/OrderCard';
import { CopyableDetail, Detail } from '../../components/text/Detail';
import { Text } from '../../components/text/Text';
import { carrierName, describeEvent, describeNextStep, describeOrder } from '../../lib/order-words';
import { useDevice, useLocale } from '../../providers/runtime-context';

export function NextStepCard({
  order,
  children,
}: {
  order: Order;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Card>
      <Row alignsTops>
        <Stack accessible grows gap={8}>
          <Text variant="lead">{t('orders.numbered', { reference: order.reference })}</Text>
          <OrderStatusPill status={order.status} />
        </Stack>
        <ReadAloud text={describeOrder(order, t, locale)} />
      </Row>
      <Text>{describeNextStep(order, t, locale)}</Text>
      {order.isStockShort && <Notice tone="warning">{t('orders.stockShort')}</Notice>}
      {children}
    </Card>
  );
}

export function TransferCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  if (!order.iban || order.party === 'seller') return null;
  return (
    <Card title={t('orders.method_transfer')}>
      <Detail label={t('orders.beneficiary')} value={order.shopName} />
      <BankDetails
        iban={order.iban}
        amountMillimes={order.totalMillimes}
        reference={order.reference}
      />
      <Notice>{t('orders.quoteReference')}</Notice>
    </Card>
  );
}

export function TrackingCard({ order: { carrier, trackingNo } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const locale = useLocale();
  if (!carrier || !trackingNo) return null;
  const link = trackingLink({ carrier, trackingNo }, locale);
  return (
    <Card title={t('orders.parcel')}>
      <Detail label={t('orders.carrier')} value={carrierName(carrier, t)} />
      <CopyableDetail label={t('orders.trackingNo')} value={trackingNo} />
      {link && (
        <Button
          kind="plain"
          icon="external-link"
          label={t('orders.track')}
          onPress={() => void links.openOutside(link)}
          needsNetwork
        />
      )}
    </Card>
  );
}

export function OrderHistory({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const entries = order.events.map((event) => ({
    title: describeEvent(event, t),
    quote: event.note,
    createdAt: event.createdAt,
  }));
  return <HistoryCard subject="order" of={order} entries={entries} />;
}

export function AddressCard({ address }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('checkout.address')}>
      <Stack accessible gap={0}>
        <Text variant="strong">{address.name}</Text>
        <Text>{address.line}</Text>
        <Text>{`${address.postal} ${address.city}`}</Text>
      </Stack>
      <CopyableDetail
        label={t('checkout.phone')}
        value={address.phone}
        shown={leftToRight(formatPhone(address.phone))}
      />
    </Card>
  );
}
