import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Spins for a pull alone, never for a refresh that the app began by itself. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh(): void {
      // Offline it would spin until the network came back.
      if (!refresh || !onlineManager.isOnline()) return;
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
