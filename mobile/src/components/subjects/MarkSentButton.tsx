import { sentMoneySchema, type SentMoney } from '@yedina/contract/payout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogButton } from '../dialogs/DialogButton';
import { AskDialog } from '../dialogs/FormDialog';

interface MarkSentButtonProps {
  money: { amountMillimes: number; orderReference: string; iban: string | null };
  onSent: (sent: SentMoney) => Promise<unknown>;
}

export function MarkSentButton({ money, onSent }: MarkSentButtonProps): ReactNode {
  const { t } = useTranslation();
  const { amountMillimes: amount, orderReference: reference, iban } = money;
  return (
    <DialogButton
      icon="send"
      label={t('money.markSent')}
      subject={t('orders.numbered', { reference })}
      needsNetwork
    >
      {(close) => (
        <AskDialog
          title={t('money.markSent')}
          message={t('money.markSentMessage', { amount, reference })}
          field={{ label: t('money.bankReference'), isCode: true, autoCapitalize: 'characters' }}
          schema={sentMoneySchema.shape.bankReference}
          confirmLabel={t('common.confirm')}
          doneText={t('common.done')}
          onAnswer={(bankReference) => onSent({ bankReference, iban })}
          onClose={close}
        />
      )}
    </DialogButton>
  );
}
