import { leftToRight } from '@yedina/contract/direction';
import { formatIban } from '@yedina/contract/iban';
import { formatAmount, formatMoney } from '@yedina/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../providers/runtime-context';
import { CopyableDetail } from '../text/Detail';

interface BankDetailsProps {
  iban: string;
  amountMillimes: number;
  reference: string;
}

/** All that a bank's app asks for, each one tap from the clipboard. */
export function BankDetails({ iban, amountMillimes, reference }: BankDetailsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const rib = iban.slice('TN59'.length);
  return (
    <>
      <CopyableDetail
        label={t('money.amount')}
        value={formatAmount(amountMillimes, 'en').replace(/,/g, '')}
        shown={formatMoney(amountMillimes, locale)}
      />
      <CopyableDetail label={t('money.reference')} value={reference} />
      <CopyableDetail label={t('money.rib')} value={rib} shown={leftToRight(formatIban(rib))} />
      <CopyableDetail label={t('money.iban')} value={iban} shown={leftToRight(formatIban(iban))} />
    </>
  );
}
