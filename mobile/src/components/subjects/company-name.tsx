import { limits } from '@yedina/contract/limits';
import { companyNameSchema } from '@yedina/contract/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMe } from '../../hooks/account';
import { useUser } from '../../providers/runtime-context';
import { AskDialog } from '../dialogs/FormDialog';

export function CompanyNameDialog({
  onSaved,
  onClose,
}: {
  onSaved?: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const changing = useChangeMe();
  return (
    <AskDialog
      title={t('account.yourCompany')}
      message={t('account.companyNameWhy')}
      field={{
        label: t('account.companyName'),
        dictationLimit: limits.nameLength,
        autoComplete: 'organization',
      }}
      schema={companyNameSchema}
      initialAnswer={useUser()?.companyName ?? ''}
      confirmLabel={t(onSaved ? 'common.continue' : 'common.save')}
      onAnswer={(companyName) => changing.mutateAsync({ companyName }).then(() => onSaved?.())}
      onClose={onClose}
    />
  );
}

interface CompanyNameCheck {
  /** Runs `proceed` at once, or for a nameless business once it has given its name. */
  check(proceed: () => void): void;
  dialog: ReactNode;
}

export function useCompanyNameCheck(): CompanyNameCheck {
  const user = useUser();
  const [waiting, setWaiting] = useState<{ proceed: () => void } | null>(null);
  return {
    check: (proceed) =>
      user?.role === 'business' && !user.companyName ? setWaiting({ proceed }) : proceed(),
    dialog: waiting && (
      <CompanyNameDialog onSaved={waiting.proceed} onClose={() => setWaiting(null)} />
    ),
  };
}
