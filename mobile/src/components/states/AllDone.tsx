import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

/** The empty state of a list of things to do. */
export function AllDone(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="check"
      tone="success"
      title={t('states.allDoneTitle')}
      message={t('states.allDoneMessage')}
    >
      <Button kind="plain" label={t('states.seeTheRest')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
