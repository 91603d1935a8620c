import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { App } from './src/App';
import { buildSettings } from './src/device/build-settings';
import { phone } from './src/device/phone';

void preventAutoHideAsync();

function Yedina(): ReactNode {
  return <App device={phone} apiUrl={buildSettings.apiUrl} />;
}

registerRootComponent(Yedina);
