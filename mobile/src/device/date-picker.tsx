import DateTimePicker from '@react-native-community/datetimepicker';
import type { Locale } from '@yedina/contract/locale';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** Days are written "2027-12-20". */
export interface DatePickerProps {
  day: string;
  earliestDay: string;
  locale: Locale;
  onChoose: (day: string) => void;
  onDismiss: () => void;
}

/** Open while it is mounted: a dialog on Android, a calendar in the page on iOS. */
export function DatePicker({
  day,
  earliestDay,
  locale,
  onChoose,
  onDismiss,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(day)}
      minimumDate={parseISO(earliestDay)}
      locale={`${locale}-TN`}
      themeVariant="light"
      onValueChange={(_event, date) => onChoose(format(date, 'yyyy-MM-dd'))}
      onDismiss={onDismiss}
    />
  );
}
