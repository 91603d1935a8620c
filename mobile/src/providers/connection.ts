import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { failureKindOf } from '../services/call-failure';
import { fetchHealth } from '../services/health';
import type { Runtime } from './runtime';

const probeMilliseconds = 5000;

/** The app is online when our server answers, whatever the phone says of its network. */
export async function probeServer({ api, queryClient }: Runtime): Promise<void> {
  try {
    // Through the query client, so that probes asked for together are one request.
    await queryClient.fetchQuery({
      queryKey: ['probe'],
      queryFn: () => fetchHealth(api),
      networkMode: 'always',
      retry: false,
      staleTime: 0,
    });
    onlineManager.setOnline(true);
  } catch (error) {
    onlineManager.setOnline(failureKindOf(error) === 'refused');
  }
}

/** Keeps TanStack Query told of the network and of the app's place in front, until stopped. */
export function watchConnection(runtime: Runtime): () => void {
  function probeIfOffline(): void {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeServer(runtime);
  }

  const timer = setInterval(probeIfOffline, probeMilliseconds);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopListening = runtime.device.network.onChange((isConnected) => {
    if (isConnected) probeIfOffline();
    else onlineManager.setOnline(false);
  });

  return () => {
    clearInterval(timer);
    appState.remove();
    stopListening();
  };
}
