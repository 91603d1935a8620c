import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../providers/runtime-context';
import { fetchHealth } from '../services/health';
import { useScreenQuery } from './queries';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** True until the server says that it has no payment gateway. */
export function useHasOnlinePayment(): boolean {
  const { api } = useRuntime();
  const { data } = useScreenQuery({
    queryKey: ['health'],
    queryFn: () => fetchHealth(api),
    staleTime: 60 * 60_000,
  });
  return data?.onlinePayment ?? true;
}
