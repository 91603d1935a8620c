import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime, useSession } from '../providers/runtime-context';
import { openSignedIn } from '../stores/session.store';
import { tabsByRole, type Destination, type Routes, type TabName } from './routes';

/** From a tab as well, since what a tab cannot do passes up to the stack around it. */
export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useTabNames(): TabName[] {
  return useSession(({ user }) => tabsByRole[user?.role ?? 'shopper']);
}

/** Goes to one of the main screens, whether or not this user has it as a tab. */
export function useOpenMain(): (name: TabName) => void {
  const stack = useStack();
  const tabNames = useTabNames();
  return (name) =>
    tabNames.includes(name)
      ? stack.popTo('Tabs', { screen: name })
      : stack.navigate(name, undefined, { pop: true });
}

/** Names the screen to open next time, should the app be killed while this one is open. */
export function useReturnAfterRestart(destination: Destination): void {
  const { session } = useRuntime();
  const remember = useEffectEvent(() => session.setState({ destinationAfterRestart: destination }));
  useEffect(() => {
    remember();
    return () => void session.setState({ destinationAfterRestart: null });
  }, [session]);
}

/** Names the screen to open after sign-in, should the session end while this one is open. */
export function useReturnAfterExpiry(destination: Destination): void {
  const { session } = useRuntime();
  const remember = useEffectEvent(() => {
    if (session.getState().hasExpired) openSignedIn(session, destination);
  });
  useEffect(() => () => remember(), []);
}
