import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Destination } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime-context';
import { openSignedIn } from '../../stores/session.store';
import { Button } from '../controls/Button';
import { Body } from '../layout/Body';
import { EmptyState } from './EmptyState';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt({ message, then }: { message: string; then: Destination }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <Body>
      <EmptyState icon="user" title={t('account.signInTitle')} message={message}>
        <Button
          label={t('account.signIn')}
          icon="log-in"
          onPress={() => openSignedIn(session, then)}
        />
      </EmptyState>
    </Body>
  );
}
