import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  isSaved: boolean;
}

/** Asks before a form with unsaved typing is left, by any button or gesture. */
export function LeaveGuard<Typed extends FieldValues, Checked>({
  control,
  isSaved,
}: LeaveGuardProps<Typed, Checked>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t('common.leaveTitle')}
      message={t('common.leaveMessage')}
      confirmLabel={t('common.leave')}
      isDestructive
      worksOffline
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
