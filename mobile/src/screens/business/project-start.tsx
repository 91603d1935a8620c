import type { Shop } from '@yedina/contract/shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useCompanyNameCheck } from '../../components/subjects/company-name';
import { useStack } from '../../navigation/hooks';

/** Opens the project form, once the workshop can be told which company is asking. */
export function useProjectStart(): { startWith(shop: Shop): void; dialog: ReactNode } {
  const stack = useStack();
  const { check, dialog } = useCompanyNameCheck();
  return {
    dialog,
    startWith: (shop) =>
      check(() => stack.navigate('ProjectForm', { shopId: shop.id, shopName: shop.name })),
  };
}

export function SendProjectButton({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { startWith, dialog } = useProjectStart();
  return (
    <>
      <Button icon="briefcase" label={t('projects.propose')} onPress={() => startWith(shop)} />
      {dialog}
    </>
  );
}
