import { useImperativeHandle, useRef, type ComponentRef, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useDevice } from '../../providers/runtime-context';
import { focusNow } from '../layout/focus-memory';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';

/** How a field is tied to its form. */
export interface FieldBinding<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
}

export type TextFieldLook = Omit<InputProps, 'value' | 'onChange' | 'error' | 'ref'> & {
  help?: string;
};

export function TextField<Typed extends FieldValues, Checked>({
  control,
  name,
  help,
  ...input
}: FieldBinding<Typed, Checked> & TextFieldLook): ReactNode {
  const { screenReader } = useDevice();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const box = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => ({
    focus(): void {
      box.current?.focus();
      if (box.current) focusNow(screenReader, box.current);
    },
  }));

  return (
    <FieldFrame label={input.label} help={help} error={error?.message}>
      <Input {...input} ref={box} value={value} onChange={onChange} error={error?.message} />
    </FieldFrame>
  );
}
