import type { Device } from '@yedina/mobile/src/device/device';
import type { KeyValueStorage } from '@yedina/mobile/src/device/storage';
import { camera } from './camera';
import { DatePicker } from './date-picker';
import { documents } from './documents';
import { files } from './files';
import { PinMap } from './map';
import { isAllowed } from './options';
import { openSignIn, WebPage } from './pages';
import { photos } from './photos';
import { push } from './push';
import { dictation, speech } from './voice';

function nothing(): void {
  // A browser has no such thing.
}

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const display: Device['display'] = {
  languages: navigator.languages.map((tag) => tag.slice(0, 2)),
  isRightToLeft: localStorage.getItem('right-to-left') === 'true',
  setRightToLeft: (isRightToLeft) => localStorage.setItem('right-to-left', String(isRightToLeft)),
  restart: async () => window.location.reload(),
  hideSplash: nothing,
  keepAwake: () => nothing,
};

const network: Device['network'] = {
  onChange(listener) {
    const listening = new AbortController();
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: listening.signal });
    window.addEventListener('offline', report, { signal: listening.signal });
    return () => listening.abort();
  },
};

const links: Device['links'] = {
  openSignIn,
  launchLink: async () => new URLSearchParams(window.location.search).get('link'),
  onLink: () => nothing,
  openOutside: async (url) => window.open(url),
  openPhoneSettings: async () => window.alert('On a phone, this opens its settings for Yedina.'),
};

/** The phone's services, as near as a browser comes to them. */
export const browser: Device = {
  alerts: {
    requestPermission: async () => isAllowed('notifications'),
    show: async (item) => console.info(`Notification: ${item.text}`),
    onTap: () => nothing,
  },
  camera,
  copyText: (text) => navigator.clipboard.writeText(text),
  crypto: { randomId: () => crypto.randomUUID(), sha256 },
  dictation,
  display,
  documents,
  files,
  haptics: { tap: nothing, success: nothing, failure: nothing },
  links,
  // In the medina of Tunis, wherever this computer is.
  locator: {
    locate: async () => (isAllowed('location') ? { lat: 36.798, lng: 10.171 } : 'denied'),
  },
  network,
  photos,
  push,
  screenReader: { isOn: async () => false, announce: nothing, focus: nothing },
  secrets: storage,
  speech,
  storage,
  DatePicker,
  PinMap,
  WebPage,
};
