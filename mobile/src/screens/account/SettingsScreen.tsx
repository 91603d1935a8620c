import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/rows';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Card } from '../../components/layout/Card';
import { Body, Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/states/Notice';
import { Text } from '../../components/text/Text';
import { signOut } from '../../flows/account';
import { useDeviceTask } from '../../hooks/device-task';
import { useDrafts } from '../../hooks/drafts';
import { useRuntime, useSettings, useUser } from '../../providers/runtime-context';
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
        onPress={() => openSignedIn(session, null)}
      />
    </Card>
  );
}

function NotificationsCard(): ReactNode {
  const { t } = useTranslation();
  const { settings, device } = useRuntime();
  const isOn = useSettings((all) => all.notifications);
  const switching = useDeviceTask(async (isWanted: boolean) => {
    const notifications = isWanted && (await device.alerts.requestPermission(t('inbox.title')));
    settings.setState({ notifications });
    return { isDenied: isWanted && !notifications };
  });

  return (
    <Card>
      <SwitchRow
        icon="bell"
        label={t('settings.notifications')}
        detail={t('settings.notificationsDetail')}
        isOn={isOn}
        onChange={switching.mutate}
      />
      {switching.data?.isDenied && (
        <>
          <Notice tone="warning" isAnnounced>
            {t('settings.notificationsDenied')}
          </Notice>
          <Button
            kind="plain"
            label={t('common.openPhoneSettings')}
            onPress={() => void device.links.openPhoneSettings()}
          />
        </>
      )}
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
