import type { ComponentType } from 'react';
import type { Alerts } from './alerts';
import type { Camera } from './camera';
import type { Crypto } from './crypto';
import type { DatePickerProps } from './date-picker';
import type { Dictation } from './dictation';
import type { Display } from './display';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Locator } from './location';
import type { PinMapProps } from './map';
import type { Network } from './network';
import type { Photos } from './photos';
import type { PushGateway } from './push';
import type { ScreenReader } from './screen-reader';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage';
import type { WebPageProps } from './web-page';

/** All that the app asks of the phone. The entry point hands it in. */
export interface Device {
  alerts: Alerts;
  camera: Camera;
  copyText(text: string): Promise<unknown>;
  crypto: Crypto;
  dictation: Dictation;
  display: Display;
  documents: Documents;
  files: Files;
  haptics: Haptics;
  links: Links;
  locator: Locator;
  network: Network;
  photos: Photos;
  /** Null until an operator brings a vendor. The open app polls its inbox either way. */
  push: PushGateway | null;
  screenReader: ScreenReader;
  secrets: KeyValueStorage;
  speech: Speech;
  storage: KeyValueStorage;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null on an Android build without a Google Maps key. */
  PinMap: ComponentType<PinMapProps> | null;
  WebPage: ComponentType<WebPageProps>;
}
