import { useIsFocused } from '@react-navigation/native';
import { qrChargeIdIn } from '@yedina/contract/links';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/text/Text';
import type { ScannerProps } from '../../device/camera';
import { useCameraAccess } from '../../hooks/camera-access';
import { useHasOnlinePayment, useIsOnline } from '../../hooks/connection';
import { useStack } from '../../navigation/hooks';
import { useDevice, useRuntime } from '../../providers/runtime-context';
import { themedStyles } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { QrUnavailable } from './QrUnavailable';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.title')}>
      {useHasOnlinePayment() ? (
        <Body>
          <Scanning />
        </Body>
      ) : (
        <QrUnavailable />
      )}
    </Screen>
  );
}

function Scanning(): ReactNode {
  const { t } = useTranslation();
  const { api, device } = useRuntime();
  const styles = useStyles();
  const stack = useStack();
  const access = useCameraAccess();
  const isInView = useIsFocused();
  const isOnline = useIsOnline();
  const [mishap, setMishap] = useState<'foreign' | 'broken' | null>(null);

  function read(text: string): void {
    const chargeId = qrChargeIdIn(text, api.url);
    device.haptics[chargeId ? 'success' : 'failure']();
    if (chargeId) stack.navigate('QrPayment', { chargeId });
    else setMishap('foreign');
  }

  if (!isOnline)
    return (
      <EmptyState
        icon="wifi-off"
        title={t('states.offlineTitle')}
        message={t('scan.needsNetwork')}
      />
    );
  if (access === 'denied') {
    return (
      <EmptyState
        icon="camera-off"
        title={t('photos.noCameraTitle')}
        message={t('scan.deniedMessage')}
      >
        <Button
          label={t('common.openPhoneSettings')}
          onPress={() => void device.links.openPhoneSettings()}
        />
      </EmptyState>
    );
  }
  if (mishap) {
    return (
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title={t(`scan.${mishap}Title`)}
        message={t(`scan.${mishap}Message`)}
      >
        <Button label={t('scan.again')} onPress={() => setMishap(null)} />
      </EmptyState>
    );
  }
  return (
    <>
      <View aria-hidden style={styles.window}>
        {access === 'granted' && isInView && (
          <OneScan onScan={read} onFailure={() => setMishap('broken')} />
        )}
        <View style={styles.sight} />
      </View>
      <Text align="center">{t('scan.advice')}</Text>
    </>
  );
}

/** Passes on the first reading alone. It is mounted anew each time the screen comes back. */
function OneScan({ onScan, onFailure }: ScannerProps): ReactNode {
  const { camera } = useDevice();
  const hasScanned = useRef(false);

  function scanOnce(text: string): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    onScan(text);
  }
  return <camera.Scanner onScan={scanOnce} onFailure={onFailure} />;
}

const useStyles = themedStyles(({ colours }) => ({
  window: {
    flexGrow: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.ink,
  },
  sight: {
    width: 232,
    height: 232,
    borderRadius: radius.dialog,
    borderWidth: 3,
    borderColor: colours.inverse,
    pointerEvents: 'none',
  },
}));
