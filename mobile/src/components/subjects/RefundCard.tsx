import { formatDay } from '@yedina/contract/dates';
import { leftToRight } from '@yedina/contract/direction';
import { ibanSchema } from '@yedina/contract/fields';
import { formatIban } from '@yedina/contract/iban';
import type { Refund } from '@yedina/contract/refund';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiveRefundIban, useMarkRefundSent } from '../../hooks/money';
import { useLocale } from '../../providers/runtime-context';
import { DialogButton } from '../dialogs/DialogButton';
import { AskDialog } from '../dialogs/FormDialog';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { CopyableDetail, Detail } from '../text/Detail';
import { Money } from '../text/Money';
import { StatusPill } from '../text/StatusPill';
import { Text } from '../text/Text';
import { BankDetails } from './BankDetails';
import { MarkSentButton } from './MarkSentButton';
import { OrderLink } from './OrderLink';

const looks = {
  due: { icon: 'corner-up-left', tone: 'warning' },
  sent: { icon: 'check-circle', tone: 'success' },
} as const;

export function RefundCard({
  refund,
  linksToOrder,
}: {
  refund: Refund;
  linksToOrder?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Card>
      <Row accessible isSpread wraps>
        <StatusPill {...looks[refund.status]} label={t(`refunds.status_${refund.status}`)} />
        <Money millimes={refund.amountMillimes} variant="lead" />
      </Row>
      <Text tone="soft">
        {`${t(`refunds.reason_${refund.reason}`)} ${refund.sentAt ? t('money.sentOn', { day: formatDay(refund.sentAt, locale) }) : whatItWaitsFor(refund, t)}`}
      </Text>
      {refund.bankReference && (
        <Detail label={t('money.bankReference')} value={leftToRight(refund.bankReference)} />
      )}
      {refund.actions.includes('give-iban') && <BuyerAccount refund={refund} />}
      {refund.actions.includes('mark-sent') && <Sending refund={refund} />}
      {linksToOrder && <OrderLink {...refund} />}
    </Card>
  );
}

function whatItWaitsFor({ isByHand, owedBy, iban }: Refund, t: TFunction): string {
  if (!isByHand) return t('refunds.toCard');
  if (owedBy === 'platform') return t('refunds.byModerator');
  return t(iban ? 'refunds.byShop' : 'refunds.needsAccount');
}

function BuyerAccount({ refund }: { refund: Refund }): ReactNode {
  const { t } = useTranslation();
  const giving = useGiveRefundIban(refund.id);
  const label = t(refund.iban ? 'refunds.changeAccount' : 'refunds.giveAccount');
  return (
    <>
      {refund.iban && (
        <Detail label={t('money.iban')} value={leftToRight(formatIban(refund.iban))} />
      )}
      <DialogButton kind={refund.iban ? 'plain' : 'main'} label={label} needsNetwork>
        {(close) => (
          <AskDialog
            title={label}
            message={t('refunds.accountPrivacy')}
            field={{ label: t('money.ribOrIban'), isCode: true, autoCapitalize: 'characters' }}
            schema={ibanSchema}
            confirmLabel={t('common.save')}
            doneText={t('common.saved')}
            onAnswer={giving.mutateAsync}
            onClose={close}
          />
        )}
      </DialogButton>
    </>
  );
}

function Sending({ refund }: { refund: Refund }): ReactNode {
  const { t } = useTranslation();
  const sending = useMarkRefundSent(refund.id);
  return (
    <>
      {refund.paymentRef && (
        <CopyableDetail label={t('refunds.paymentRef')} value={refund.paymentRef} />
      )}
      {refund.iban && (
        <BankDetails
          iban={refund.iban}
          amountMillimes={refund.amountMillimes}
          reference={refund.orderReference}
        />
      )}
      <MarkSentButton money={refund} onSent={sending.mutateAsync} />
    </>
  );
}
