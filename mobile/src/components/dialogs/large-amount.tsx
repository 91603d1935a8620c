import type { Locale } from '@yedina/contract/locale';
import { formatAmount, mayBeMeantInMillimes, splitDinars } from '@yedina/contract/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moneyInWords } from '../../lib/spoken-form';
import { useLocale } from '../../providers/runtime-context';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';
import { Dialog } from './Dialog';

interface LargeAmountCheck {
  /** Runs `proceed` at once, or for a large amount once the user has said that it is meant. */
  check(amountMillimes: number, proceed: () => void): void;
  dialog: ReactNode;
}

export function useLargeAmountCheck(): LargeAmountCheck {
  const { t } = useTranslation();
  const locale = useLocale();
  const [doubt, setDoubt] = useState<{ amountMillimes: number; proceed: () => void } | null>(null);

  function goOn(): void {
    setDoubt(null);
    doubt?.proceed();
  }

  return {
    check: (amountMillimes, proceed) =>
      mayBeMeantInMillimes(amountMillimes) ? setDoubt({ amountMillimes, proceed }) : proceed(),
    dialog: doubt && (
      <Dialog
        title={t('money.largeTitle')}
        closeLabel={t('money.correct')}
        onClose={() => setDoubt(null)}
      >
        <Text variant="lead">{moneyInWords(doubt.amountMillimes, t)}</Text>
        <Text>
          {t('money.largeMessage', {
            smaller: asMeantInMillimes(doubt.amountMillimes, locale),
          })}
        </Text>
        <Button label={t('money.largeConfirm')} onPress={goOn} />
      </Dialog>
    ),
  };
}

/** "45" for 45000, and "45,500" for 45500. */
function asMeantInMillimes(amountMillimes: number, locale: Locale): string {
  return formatAmount(splitDinars(amountMillimes).dinars, locale).replace(/[.,]000$/, '');
}
