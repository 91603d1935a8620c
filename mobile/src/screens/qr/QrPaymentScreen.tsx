import type { Order } from '@yedina/contract/order';
import type { QrCharge } from '@yedina/contract/qr-charge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Body } from '../../components/layout/Body';
import { Card, Divider } from '../../components/layout/Card';
import { Footer, Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { Monogram } from '../../components/pictures/Monogram';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { FailureNotice } from '../../components/states/Notice';
import { useCompanyNameCheck } from '../../components/subjects/company-name';
import { VerifiedBadge } from '../../components/subjects/ShopCard';
import { Money } from '../../components/text/Money';
import { Text } from '../../components/text/Text';
import { useOrder } from '../../hooks/orders';
import { useOrderFromQrCharge, useScannedQrCharge } from '../../hooks/qr-charges';
import { sentences } from '../../lib/sentences';
import { useOpenMain, useReturnAfterExpiry, useStack } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime, useUser } from '../../providers/runtime-context';
import { openSignedIn } from '../../stores/session.store';
import { Receipt } from './Receipt';

export function QrPaymentScreen({ route, navigation }: ScreenProps<'QrPayment'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const user = useUser();
  const companyName = useCompanyNameCheck();
  const ordering = useOrderFromQrCharge(route.params.chargeId);
  const triedOrderId = ordering.data?.id;
  const { data: order } = useOrder(triedOrderId);
  const query = useScannedQrCharge(route.params.chargeId);
  useReturnAfterExpiry({ name: 'QrPayment', params: route.params });

  function pay(): void {
    if (!user) return openSignedIn(session, { name: 'QrPayment', params: route.params });
    companyName.check(() =>
      ordering.mutate(undefined, {
        onSuccess: ({ id }) => navigation.navigate('Payment', { orderIds: [id] }),
      }),
    );
  }

  function content(charge: QrCharge): ReactNode {
    if (charge.status !== 'open') return <SpentCode charge={charge} triedOrderId={triedOrderId} />;
    return (
      <>
        <Body>
          <Offer charge={charge} />
        </Body>
        <Footer>
          <FailureNotice error={ordering.error} />
          <Button
            icon="credit-card"
            label={t('checkout.submit_online', { total: charge.amountMillimes })}
            onPress={pay}
            isBusy={ordering.isPending}
            needsNetwork
          />
        </Footer>
      </>
    );
  }

  return (
    <Screen title={t('checkout.payment')}>
      {order?.status === 'delivered' ? (
        <JustPaid order={order} />
      ) : (
        <Loaded query={query}>{content}</Loaded>
      )}
      {companyName.dialog}
    </Screen>
  );
}

function JustPaid({ order: { shopName, totalMillimes, reference } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const openMain = useOpenMain();
  return (
    <>
      <Body>
        <Receipt charge={{ shopName, amountMillimes: totalMillimes, receiptCode: reference }} />
      </Body>
      <Footer>
        <Button label={t('checkout.keepBrowsing')} onPress={() => openMain('Home')} />
      </Footer>
    </>
  );
}

function Offer({ charge }: { charge: QrCharge }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap={24}>
      <Stack isCentred gap={8} style={{ paddingTop: 16 }}>
        <Monogram name={charge.shopName} width={64} />
        <Text variant="title" align="center" isHeading>
          {charge.shopName}
        </Text>
        <Text tone="soft" align="center">
          {charge.associationName}
        </Text>
        <Row>
          <VerifiedBadge />
        </Row>
      </Stack>
      <Divider />
      <Stack isCentred>
        <Money millimes={charge.amountMillimes} variant="hero" align="center" />
        <ReadAloud
          text={sentences(
            charge.shopName,
            t('checkout.submit_online', { total: charge.amountMillimes }),
          )}
        />
      </Stack>
    </Card>
  );
}

function SpentCode({
  charge,
  triedOrderId,
}: {
  charge: QrCharge;
  triedOrderId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const openMain = useOpenMain();
  const fate = charge.status === 'paid' ? 'alreadyPaid' : 'expired';
  const orderId = triedOrderId ?? charge.orderId;
  const message = sentences(
    t(charge.orderId ? 'qr.paidWithYou' : `qr.${fate}Message`),
    triedOrderId && t('qr.refundedIfCharged'),
  );
  return (
    <Body>
      <EmptyState
        icon={fate === 'expired' ? 'clock' : 'check-circle'}
        tone="warning"
        title={t(`qr.${fate}Title`)}
        message={message}
      >
        <Button label={t('scan.another')} onPress={() => openMain('Scan')} />
        {orderId && (
          <Button
            kind="quiet"
            label={t('qr.seeOrder')}
            onPress={() => stack.navigate('Order', { orderId })}
          />
        )}
      </EmptyState>
    </Body>
  );
}
