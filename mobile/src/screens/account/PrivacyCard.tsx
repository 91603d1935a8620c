import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/controls/rows';
import { Card } from '../../components/layout/Card';
import { useStack } from '../../navigation/hooks';
import { useUser } from '../../providers/runtime-context';

export function PrivacyCard(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Card gap={8}>
      <LinkRow
        icon="shield"
        label={t('privacy.privacy')}
        onPress={() => stack.navigate('Legal', { name: 'privacy' })}
      />
      <LinkRow
        icon="file-text"
        label={t('privacy.terms')}
        onPress={() => stack.navigate('Legal', { name: 'terms' })}
      />
      {useUser() && (
        <LinkRow
          icon="trash-2"
          label={t('privacy.deleteTitle')}
          onPress={() => stack.navigate('DeleteAccount')}
        />
      )}
    </Card>
  );
}
