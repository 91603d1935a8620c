import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useSession } from '../providers/runtime-context';
import { tabsByRole, type Routes, type TabName } from './routes';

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
