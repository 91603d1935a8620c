import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConfirmation } from '../../hooks/feedback';
import { Button } from '../controls/Button';
import { useLargeAmountCheck } from '../dialogs/large-amount';
import { LeaveGuard } from '../dialogs/LeaveGuard';
import { Footer } from '../layout/Screen';
import { FailureNotice } from '../states/Notice';

interface FormFooterProps<Typed extends FieldValues, Checked, Saved> {
  form: UseFormReturn<Typed, unknown, Checked>;
  saving: UseMutationResult<Saved, Error, Checked>;
  label: string;
  doneText: string;
  /** The amount in this form that is questioned when it is large. */
  amountOf?: (checked: Checked) => number;
  /** In place of going back. */
  onSaved?: (saved: Saved) => void;
}

/** The foot of a screen that is one form: it saves, shows a refusal, and guards what was typed. */
export function FormFooter<Typed extends FieldValues, Checked, Saved>({
  form,
  saving,
  label,
  doneText,
  amountOf,
  onSaved,
}: FormFooterProps<Typed, Checked, Saved>): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const largeAmount = useLargeAmountCheck();
  const submit = form.handleSubmit((checked) =>
    largeAmount.check(amountOf?.(checked) ?? 0, () => saving.mutate(checked)),
  );

  const leave = useEffectEvent((saved: Saved) => {
    confirm(doneText);
    if (onSaved) onSaved(saved);
    else navigation.goBack();
  });
  // In an effect, so that the guard has already been lifted.
  useEffect(() => {
    if (saving.data) leave(saving.data);
  }, [saving.data]);

  return (
    <Footer>
      <FailureNotice error={saving.error} />
      <Button label={label} onPress={() => void submit()} isBusy={saving.isPending} needsNetwork />
      <LeaveGuard control={form.control} isSaved={saving.isSuccess} />
      {largeAmount.dialog}
    </Footer>
  );
}
