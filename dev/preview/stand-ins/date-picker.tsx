import type { DatePickerProps } from '@yedina/mobile/src/device/date-picker';
import type { ReactNode } from 'react';

export function DatePicker({ day, earliestDay, onChoose }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      required
      defaultValue={day}
      min={earliestDay}
      onChange={({ target }) => target.validity.valid && onChoose(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
