import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/states/Notice';
import { NotificationsCard } from '../../components/subjects/NotificationsCard';
import { Text } from '../../components/text/Text';
import { signOut } from '../../flows/account';
import { useDrafts } from '../../hooks/drafts';
import { useRuntime, useUser } from '../../providers/runtime-context';
import { openSignedIn } from '../../stores/session.store';
import { AccessibilityCard, LanguageChips } from './preferences';
import { PrivacyCard } from './PrivacyCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('tabs.Settings')}>
      <Body>
        {user ? <ProfileCard user={user} /> : <GuestCard />}
        <Card title={t('settings.language')}>
          <LanguageChips layout="wrap" />
          <Text variant="small" tone="soft">
            {t('settings.restartsForArabic')}
          </Text>
        </Card>
        <AccessibilityCard />
        {user && <NotificationsCard />}
        <PrivacyCard />
        {user && <SignOutButton />}
      </Body>
    </Screen>
  );
}

function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <Card title={t('account.signInTitle')}>
      <Text tone="soft">{t('settings.guestMessage')}</Text>
      <Button
        icon="log-in"
        label={t('account.signIn')}
        onPress={() => openSignedIn(session, { name: 'Settings' })}
      />
    </Card>
  );
}

function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hasDrafts = useDrafts().length > 0;
  return (
    <DialogButton kind="plain" icon="log-out" label={t('settings.signOut')}>
      {(close) => (
        <ConfirmDialog
          title={t('settings.signOut')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('common.confirm')}
          worksOffline
          onConfirm={() => signOut(runtime)}
          onClose={close}
        >
          {hasDrafts && <Notice tone="warning">{t('settings.signOutDrafts')}</Notice>}
        </ConfirmDialog>
      )}
    </DialogButton>
  );
}
