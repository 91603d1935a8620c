import { App } from '@yedina/mobile/src/App';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { browser } from './stand-ins/browser';
import { apiUrl } from './stand-ins/options';

const widestPhone = 520;

// `I18nManager` does nothing in a browser, which mirrors by `dir`. Dialogs take the page's.
const direction = { dir: browser.display.isRightToLeft ? 'rtl' : 'ltr' };
document.dir = direction.dir;

function Preview(): ReactNode {
  if (window.innerWidth > widestPhone) return <PhoneShapedWindow />;
  return (
    <View {...direction} style={{ flex: 1 }}>
      <App device={browser} apiUrl={apiUrl} />
    </View>
  );
}

/** This same page in a frame, so that the app measures a phone's screen. */
function PhoneShapedWindow(): ReactNode {
  return (
    <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: '#E8E2D9' }}>
      <iframe
        title="Yedina"
        src={window.location.href}
        style={{
          width: 390,
          height: 'min(844px, 94vh)',
          border: '8px solid #2C2825',
          borderRadius: 32,
        }}
      />
    </div>
  );
}

registerRootComponent(Preview);
