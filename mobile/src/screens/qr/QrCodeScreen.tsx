import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import type { QrCharge } from '@yedina/contract/qr-charge';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Body } from '../../components/layout/Body';
import { Footer, Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { NoData } from '../../components/states/Loaded';
import { Notice } from '../../components/states/Notice';
import { Money } from '../../components/text/Money';
import { Text } from '../../components/text/Text';
import { useIsOnline } from '../../hooks/connection';
import { useCancelQrCharge, useWatchedQrCharge } from '../../hooks/qr-charges';
import { useReturnAfterRestart, useStack } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useDevice } from '../../providers/runtime-context';
import { cardSurface, useTheme } from '../../theme/styles';
import { Receipt } from './Receipt';

export function QrCodeScreen({ route, navigation }: ScreenProps<'QrCode'>): ReactNode {
  const { t } = useTranslation();
  const query = useWatchedQrCharge(route.params.chargeId);
  const cannotCheck = !useIsOnline() || query.isError;
  const charge = query.data;
  useFocusEffect(useDevice().display.keepAwake);

  return (
    <Screen title={t('qr.title')}>
      <Body>
        {!charge && <NoData query={query} skeleton="cards" />}
        {charge?.status === 'open' && cannotCheck && (
          <Notice tone="warning" isAnnounced>
            {t('qr.cannotCheck')}
          </Notice>
        )}
        {charge?.status === 'open' && (
          <OpenCode charge={charge} endsAt={query.dataUpdatedAt + charge.secondsLeft * 1000} />
        )}
        {charge?.status === 'paid' && <Receipt charge={charge} isSpokenAtOnce />}
        {charge?.status === 'expired' && (
          <EmptyState
            icon="clock"
            tone="warning"
            title={t('qr.expiredTitle')}
            message={t('qr.expiredForSeller')}
          />
        )}
      </Body>
      <Footer>
        {charge?.status === 'open' ? (
          <Cancellation chargeId={charge.id} isWatched={!cannotCheck} />
        ) : (
          <Button label={t('qr.nextSale')} onPress={navigation.goBack} />
        )}
      </Footer>
    </Screen>
  );
}

/** Leaving has to cancel the code. Otherwise it could be paid with nobody there to hear of it. */
function Cancellation({
  chargeId,
  isWatched,
}: {
  chargeId: string;
  isWatched: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const cancelling = useCancelQrCharge(chargeId);
  const [isAsking, setIsAsking] = useState(false);
  const [mayLeave, setMayLeave] = useState(false);
  usePreventRemove(!mayLeave, () => setIsAsking(true));
  useEffect(() => {
    if (mayLeave) stack.goBack();
  }, [mayLeave, stack]);

  async function leave(): Promise<void> {
    if (isWatched) await cancelling.mutateAsync();
    setMayLeave(true);
  }

  return (
    <>
      <Button kind="plain" label={t('qr.cancel')} onPress={() => setIsAsking(true)} needsNetwork />
      {isAsking && (
        <ConfirmDialog
          title={t(isWatched ? 'qr.cancel' : 'common.leave')}
          message={t(isWatched ? 'qr.cancelMessage' : 'qr.staysPayable')}
          worksOffline
          confirmLabel={t('common.confirm')}
          onConfirm={leave}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function OpenCode({ charge, endsAt }: { charge: QrCharge; endsAt: number }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  useReturnAfterRestart({ name: 'QrCode', params: { chargeId: charge.id } });
  const size = Math.min(width - 40, height * 0.45);
  return (
    <Stack isCentred>
      <Money millimes={charge.amountMillimes} variant="hero" align="center" />
      <View
        accessible
        role="img"
        aria-label={t('qr.codeLabel')}
        style={[cardSurface(useTheme()), { overflow: 'hidden' }]}
      >
        <QRCode value={charge.link} size={size} quietZone={size / 9} />
      </View>
      <Text align="center">{t('qr.showToBuyer')}</Text>
      <Countdown endsAt={endsAt} />
    </Stack>
  );
}

/** Only a guide: at zero it waits for the server to say what happened. */
function Countdown({ endsAt }: { endsAt: number }): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const left = Math.max(0, Math.floor((endsAt - now) / 1000));
  return (
    <Text variant="lead" tone="bronze" align="center">
      {t('qr.timeLeft', { minutes: Math.floor(left / 60), seconds: left % 60 })}
    </Text>
  );
}
