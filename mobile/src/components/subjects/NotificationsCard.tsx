import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceTask } from '../../hooks/device-task';
import { useRuntime, useSettings } from '../../providers/runtime-context';
import { Button } from '../controls/Button';
import { SwitchRow } from '../controls/rows';
import { Card } from '../layout/Card';
import { Notice } from '../states/Notice';

export function NotificationsCard(): ReactNode {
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
