import { reasonRequestSchema, textSchema } from '@yedina/contract/fields';
import { limits } from '@yedina/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AskDialog, type AskDialogProps } from './FormDialog';

interface ReasonDialogProps extends Omit<AskDialogProps<string>, 'field' | 'schema'> {
  isOptional?: boolean;
}

/** Asks for the few words that the other side will read. */
export function ReasonDialog({ isOptional, ...dialog }: ReasonDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AskDialog
      {...dialog}
      schema={isOptional ? textSchema(0, limits.reasonLength) : reasonRequestSchema.shape.reason}
      field={{
        label: t(isOptional ? 'common.optionalNote' : 'common.explanation'),
        dictationLimit: limits.reasonLength,
        multiline: true,
      }}
    />
  );
}
