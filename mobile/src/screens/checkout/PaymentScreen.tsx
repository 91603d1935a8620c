import { appLinks } from '@yedina/contract/links';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton } from '../../components/states/Skeleton';
import { useConfirmation, useTelling } from '../../hooks/feedback';
import { useCheckPayment, useOrder, usePaymentPage } from '../../hooks/orders';
import { describeFailure } from '../../lib/describe-failure';
import { sentences } from '../../lib/sentences';
import { useReturnAfterRestart } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useDevice } from '../../providers/runtime-context';

export function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useTranslation();
  const { orderIds } = route.params;
  const [position, setPosition] = useState(0);
  const [tries, setTries] = useState(0);
  const orderId = orderIds[position];

  // The bank's own app may push this one out of memory.
  useReturnAfterRestart({ name: 'Placed', params: { orderIds } });

  function moveOn(): void {
    if (position + 1 < orderIds.length) setPosition(position + 1);
    else navigation.goBack();
  }

  const title =
    orderIds.length > 1
      ? t('checkout.paymentOf', { number: position + 1, total: orderIds.length })
      : t('checkout.payment');
  return (
    <Screen title={title}>
      {orderId && (
        <OnePayment
          key={`${orderId}:${tries}`}
          orderId={orderId}
          onRetry={() => setTries(tries + 1)}
          onEnd={moveOn}
        />
      )}
    </Screen>
  );
}

const pollMilliseconds = 3000;

interface OnePaymentProps {
  orderId: string;
  onRetry: () => void;
  onEnd: () => void;
}

/** Only the order's status ends a payment. The page coming back is just a reason to ask for it. */
function OnePayment({ orderId, onRetry, onEnd }: OnePaymentProps): ReactNode {
  const { t } = useTranslation();
  const { WebPage } = useDevice();
  const confirm = useConfirmation();
  const tell = useTelling();
  const status = useOrder(orderId, pollMilliseconds).data?.status ?? 'awaiting_payment';
  const opening = usePaymentPage(orderId);
  const checking = useCheckPayment(orderId);
  const isSettled = status !== 'awaiting_payment';

  const proceed = useEffectEvent(() => {
    if (!isSettled) return opening.mutate();
    if (status === 'cancelled')
      tell(sentences(t('nextSteps.cancelled'), t('qr.refundedIfCharged')));
    else confirm(t('checkout.paid'));
    onEnd();
  });
  useEffect(() => proceed(), [isSettled]);

  if (opening.data && checking.isIdle) {
    const askServer = (): void => checking.mutate();
    return (
      <WebPage
        url={opening.data.paymentUrl}
        returnLink={appLinks.paymentReturn}
        onReturn={askServer}
        onFailure={askServer}
      />
    );
  }
  const isUnpaid =
    opening.isError || checking.isError || checking.data?.status === 'awaiting_payment';
  if (!isUnpaid || isSettled)
    return (
      <Body>
        <Skeleton shape="cards" />
      </Body>
    );

  const whatIsKnown = t(checking.isError ? 'checkout.cannotCheck' : 'checkout.notPaidMessage');
  return (
    <Body>
      <EmptyState
        icon="credit-card"
        tone="warning"
        title={t('checkout.notPaidTitle')}
        message={opening.error ? describeFailure(opening.error, t) : whatIsKnown}
      >
        <Button label={t('states.retry')} onPress={onRetry} needsNetwork />
        <Button kind="quiet" label={t('checkout.payLater')} onPress={onEnd} />
      </EmptyState>
    </Body>
  );
}
