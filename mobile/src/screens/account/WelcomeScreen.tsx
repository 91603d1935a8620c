import { providers } from '@yedina/contract/auth';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { Mark } from '../../components/pictures/Mark';
import { FailureNotice, Notice } from '../../components/states/Notice';
import { Text } from '../../components/text/Text';
import { useSignIn } from '../../hooks/account';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime, useSession, useSettings } from '../../providers/runtime-context';
import { AccessibilityCard, LanguageChips } from './preferences';
import { PrivacyCard } from './PrivacyCard';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const isGuest = useSession((state) => state.isGuest);
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => void session.setState({ destination: null, signInUnderWay: null }),
      ),
    [navigation, session],
  );

  return (
    <Screen title={isGuest ? t('account.signIn') : undefined}>
      <Body>
        <Stack isCentred gap={8} style={{ paddingTop: 16, paddingBottom: 4 }}>
          <Mark width={68} />
          <Text variant="display" align="center" isHeading>
            {t('account.welcome')}
          </Text>
          <Text tone="soft" align="center">
            {t('account.promise')}
          </Text>
        </Stack>
        <LanguageChips layout="centre" />
        <SignInButtons />
        {!isGuest && (
          <Button
            kind="quiet"
            label={t('account.lookAround')}
            onPress={() =>
              session.setState({
                isGuest: true,
                hasExpired: false,
                destination: null,
                signInUnderWay: null,
              })
            }
          />
        )}
        <AccessibilityCard />
        <PrivacyCard />
      </Body>
    </Screen>
  );
}

function SignInButtons(): ReactNode {
  const { t } = useTranslation();
  const signingIn = useSignIn();
  const lastProvider = useSettings((settings) => settings.lastProvider);
  const { hasExpired, destination, signInUnderWay } = useSession((session) => session);

  return (
    <Stack gap={8} style={{ paddingTop: 8 }}>
      {hasExpired && (
        <Notice tone="warning" isAnnounced>
          {t('account.expired')}
        </Notice>
      )}
      {destination && <Notice isAnnounced>{t('account.signInToGoOn')}</Notice>}
      <FailureNotice error={signingIn.error} />
      {signingIn.data === false && <Notice isAnnounced>{t('account.notFinished')}</Notice>}
      {providers.map((provider) => (
        <Stack key={provider} gap={4}>
          <Button
            kind={provider === (lastProvider ?? 'google') ? 'main' : 'plain'}
            label={t(`account.continueWith_${provider}`)}
            subject={provider === lastProvider ? t('account.lastUsed') : undefined}
            onPress={() => signingIn.mutate({ provider })}
            isBusy={signingIn.isPending && signInUnderWay?.provider === provider}
            needsNetwork
          />
          {provider === lastProvider && (
            <Text variant="label" tone="bronze" align="center">
              {t('account.lastUsed')}
            </Text>
          )}
        </Stack>
      ))}
      <Text variant="small" tone="soft" align="center">
        {t('account.whatIsKept')}
      </Text>
    </Stack>
  );
}
