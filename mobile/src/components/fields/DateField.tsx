import { formatDay } from '@yedina/contract/dates';
import { dayInTunis } from '@yedina/contract/tunis-time';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice, useLocale } from '../../providers/runtime-context';
import { Button } from '../controls/Button';
import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './TextField';

/** A day from today on. */
export function DateField<Typed extends FieldValues, Checked>({
  label,
  ...binding
}: FieldBinding<Typed, Checked> & { label: string }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [today] = useState(() => dayInTunis(new Date()));
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(binding);

  function choose(day: string): void {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <FieldFrame ref={ref} label={label} error={error?.message}>
      <Button
        kind="plain"
        icon="calendar"
        label={value ? formatDay(value, locale) : t('common.choose')}
        subject={label}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          day={value ?? today}
          earliestDay={today}
          locale={locale}
          onChoose={choose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
