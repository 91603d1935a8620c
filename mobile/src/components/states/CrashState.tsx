import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

export function CrashState({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t('states.failedTitle')}
      message={t('states.crashed')}
    >
      <Button label={t('states.retry')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
