import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { Locale } from '@yedina/contract/locale';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** Days are written "2027-12-20". */
export interface DatePickerProps {
  day: string;
  earliestDay: string;
  locale: Locale;
  onChoose: (day: string) => void;
  onDismiss: () => void;
}

const dayOf = (date: Date): string => format(date, 'yyyy-MM-dd');

function InlineCalendar({ day, earliestDay, locale, onChoose }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(day)}
      minimumDate={parseISO(earliestDay)}
      locale={`${locale}-TN`}
      themeVariant="light"
      onValueChange={(_event, date) => onChoose(dayOf(date))}
    />
  );
}

/** The library's component would jump back to `day` each time the form behind it renders. */
function AndroidDialog({ day, earliestDay, onChoose, onDismiss }: DatePickerProps): null {
  const choose = useEffectEvent(onChoose);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(day),
      minimumDate: parseISO(earliestDay),
      onValueChange: (_event, date) => choose(dayOf(date)),
      onDismiss: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [day, earliestDay]);
  return null;
}

/** Open while it is mounted. */
export const DatePicker = Platform.OS === 'android' ? AndroidDialog : InlineCalendar;
