import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BackgroundWork } from '../providers/BackgroundWork';
import { useRuntime, useSession } from '../providers/runtime-context';
import type { SessionState } from '../stores/session.store';
import { useTheme } from '../theme/styles';
import { fadeMilliseconds } from '../theme/theme';
import { useTabNames } from './hooks';
import { useQrChargeLinks } from './links';
import type { Destination, Routes, TabName } from './routes';
import { RootStack, screensAt, type Stage } from './screens';

function stageOf({ user, isGuest }: SessionState): Stage {
  if (!user) return isGuest ? 'inside' : 'welcome';
  return user.role ? 'inside' : 'choosing-role';
}

/** Starts afresh for each user and each role, so that no screen outlives whom it was for. */
export function Navigation(): ReactNode {
  const stage = useSession(stageOf);
  const identity = useSession(({ user }) => `${user?.id}:${user?.role}`);
  useQrChargeLinks();
  return <Navigator key={`${stage}:${identity}`} stage={stage} />;
}

function Navigator({ stage }: { stage: Stage }): ReactNode {
  const { device, session } = useRuntime();
  const { colours } = useTheme();
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const tabNames = useTabNames();
  const isMember = useSession(({ user }) => Boolean(user?.role));
  const destination = useSession((state) => state.destination);
  const animation = useReducedMotion() ? 'none' : 'fade';

  useEffect(() => {
    if (!isReady || !isMember || !destination) return;
    container.dispatch(actionToOpen(destination, tabNames));
    session.setState({ destination: null });
  }, [isReady, isMember, destination, tabNames, container, session]);

  // A guest is asked over the screens they were on, and can go back to them.
  const isSigningIn = useSession(
    (state) => state.isGuest && Boolean(state.destination ?? state.signInUnderWay),
  );
  useEffect(() => {
    if (isReady && isSigningIn) container.navigate('Welcome');
  }, [isReady, isSigningIn, container]);

  return (
    <NavigationContainer
      ref={container}
      onReady={() => setIsReady(true)}
      direction={device.display.isRightToLeft ? 'rtl' : 'ltr'}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.page } }}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation, animationDuration: fadeMilliseconds }}
      >
        {screensAt(stage, tabNames)}
      </RootStack.Navigator>
      {isMember && <BackgroundWork />}
    </NavigationContainer>
  );
}

function actionToOpen({ name, params }: Destination, tabNames: TabName[]): NavigationAction {
  const isTab = tabNames.some((tabName) => tabName === name);
  return isTab ? StackActions.popTo('Tabs', { screen: name }) : StackActions.push(name, params);
}
