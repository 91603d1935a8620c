import { currencySigns, readAmount } from '@yedina/contract/money';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { moneyInWords } from '../../lib/spoken-form';
import { useLocale } from '../../providers/runtime-context';
import { Text } from '../text/Text';
import { TextField, type FieldBinding } from './TextField';

/** Reads the amount back in words as it is typed, since 45,500 can be meant two ways. */
export function AmountField<Typed extends FieldValues, Checked>({
  help,
  ...field
}: FieldBinding<Typed, Checked> & { label: string; help?: string }): ReactNode {
  const { t } = useTranslation();
  const amount = readAmount(useWatch({ control: field.control, name: field.name }));
  return (
    <TextField
      {...field}
      inputMode="decimal"
      isCode
      help={'millimes' in amount ? moneyInWords(amount.millimes, t) : help}
      after={
        <Text tone="soft" style={{ paddingHorizontal: 12 }}>
          {currencySigns[useLocale()]}
        </Text>
      }
    />
  );
}
