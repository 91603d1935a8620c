import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useCheckedForm } from '../../hooks/forms';
import { TextField, type TextFieldLook } from '../fields/TextField';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface FormDialogProps<Typed extends FieldValues, Checked> extends Omit<
  ConfirmDialogProps,
  'onConfirm'
> {
  form: UseFormReturn<Typed, unknown, Checked>;
  onSubmit: (checked: Checked) => unknown;
}

export function FormDialog<Typed extends FieldValues, Checked>({
  form,
  onSubmit,
  ...dialog
}: FormDialogProps<Typed, Checked>): ReactNode {
  async function submitIfValid(): Promise<boolean> {
    let isSubmitted = false;
    await form.handleSubmit(async (checked) => {
      await onSubmit(checked);
      isSubmitted = true;
    })();
    return isSubmitted;
  }

  return (
    <ConfirmDialog
      {...dialog}
      hasTyping={useFormState({ control: form.control }).isDirty}
      onConfirm={submitIfValid}
    />
  );
}

export interface AskDialogProps<Answer> extends Omit<ConfirmDialogProps, 'onConfirm'> {
  field: TextFieldLook;
  schema: z.ZodType<Answer, string>;
  initialAnswer?: string;
  onAnswer: (answer: Answer) => unknown;
}

/** A dialog that asks one thing. */
export function AskDialog<Answer>({
  field,
  schema,
  initialAnswer = '',
  onAnswer,
  children,
  ...dialog
}: AskDialogProps<Answer>): ReactNode {
  const form = useCheckedForm(z.object({ answer: schema }), { answer: initialAnswer });
  return (
    <FormDialog {...dialog} form={form} onSubmit={({ answer }) => onAnswer(answer)}>
      {children}
      <TextField {...field} control={form.control} name="answer" />
    </FormDialog>
  );
}
