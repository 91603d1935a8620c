import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { translatorFor } from '../i18n/translator';
import { watchConnection } from './connection';
import type { Runtime } from './runtime';
import { RuntimeContext } from './runtime-context';

export function Providers({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  const locale = useStore(runtime.settings, (settings) => settings.locale);
  useEffect(() => watchConnection(runtime), [runtime]);
  useEffect(() => persistQueryClientSubscribe(runtime.queryCache), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={translatorFor(locale)}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
