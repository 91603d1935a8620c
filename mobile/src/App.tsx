import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Frame } from './components/layout/Frame';
import { CrashState } from './components/states/CrashState';
import type { Device } from './device/device';
import { Navigation } from './navigation/Navigation';
import { Announcer } from './providers/Announcer';
import { Providers } from './providers/Providers';
import { openRuntime, type Runtime } from './providers/runtime';
import { fonts } from './theme/fonts';

export function App({ device, apiUrl }: { device: Device; apiUrl: string }): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFonts, fontFailure] = useFonts(fonts);
  const isReady = runtime !== null && (hasFonts || fontFailure !== null);

  useEffect(() => {
    void openRuntime(device, apiUrl).then(setRuntime);
  }, [device, apiUrl]);

  useEffect(() => {
    if (isReady) device.display.hideSplash();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <Providers runtime={runtime}>
      <Announcer />
      <Frame>
        <ErrorBoundary FallbackComponent={CrashState}>
          <Navigation />
        </ErrorBoundary>
      </Frame>
    </Providers>
  );
}
