import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Choice } from '../controls/Chips';
import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './TextField';

export function ChipsField<Typed extends FieldValues, Checked>({
  label,
  choices,
  ...binding
}: FieldBinding<Typed, Checked> & { label: string; choices: Choice<string>[] }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(binding);
  return (
    <FieldFrame ref={ref} label={label} error={error?.message}>
      <Chips<string> label={label} choices={choices} chosen={value} onChoose={onChange} />
    </FieldFrame>
  );
}
