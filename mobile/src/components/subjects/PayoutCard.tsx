import { formatDay } from '@yedina/contract/dates';
import { leftToRight } from '@yedina/contract/direction';
import type { Payout } from '@yedina/contract/payout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkPayoutSent } from '../../hooks/money';
import { useLocale, useUser } from '../../providers/runtime-context';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { Detail } from '../text/Detail';
import { Money } from '../text/Money';
import { StatusPill } from '../text/StatusPill';
import { Text } from '../text/Text';
import { BankDetails } from './BankDetails';
import { MarkSentButton } from './MarkSentButton';
import { OrderLink } from './OrderLink';

const looks = {
  pending: { icon: 'clock', tone: 'warning' },
  held: { icon: 'pause-circle', tone: 'error' },
  sent: { icon: 'check-circle', tone: 'success' },
} as const;

export function PayoutCard({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const isModerator = useUser()?.role === 'moderator';
  const sending = useMarkPayoutSent(payout.id);
  const state = payout.isHeld ? 'held' : payout.status;

  return (
    <Card title={isModerator ? payout.shopName : undefined}>
      <Row accessible isSpread wraps>
        <StatusPill {...looks[state]} label={t(`payouts.status_${state}`)} />
        <Money millimes={payout.amountMillimes} variant="lead" />
      </Row>
      {payout.sentAt && (
        <Text tone="soft">{t('money.sentOn', { day: formatDay(payout.sentAt, locale) })}</Text>
      )}
      {payout.bankReference && (
        <Detail label={t('money.bankReference')} value={leftToRight(payout.bankReference)} />
      )}
      {isModerator && state === 'pending' && (
        <>
          <BankDetails
            iban={payout.iban}
            amountMillimes={payout.amountMillimes}
            reference={payout.orderReference}
          />
          <MarkSentButton money={payout} onSent={sending.mutateAsync} />
        </>
      )}
      <OrderLink {...payout} />
    </Card>
  );
}
