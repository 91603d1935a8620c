import { governorateName, governorates, type Governorate } from '@yedina/contract/governorates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../providers/runtime-context';
import { ListPicker } from './ListPicker';

export function GovernoratePicker(choice: {
  chosen: Governorate | null;
  onChoose: (governorate: Governorate) => void;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const choices = governorates
    .map((value) => ({ value, label: governorateName(value, locale) }))
    .sort((first, second) => first.label.localeCompare(second.label, locale));
  return <ListPicker {...choice} label={t('places.governorate')} choices={choices} />;
}
