import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { alerts } from './alerts';
import { buildSettings } from './build-settings';
import { camera } from './camera';
import { crypto } from './crypto';
import { DatePicker } from './date-picker';
import type { Device } from './device';
import { dictation } from './dictation';
import { display } from './display';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { locator } from './location';
import { PinMap } from './map';
import { network } from './network';
import { photos } from './photos';
import { screenReader } from './screen-reader';
import { speech } from './speech';
import { secrets, storage } from './storage';
import { WebPage } from './web-page';

export const phone: Device = {
  alerts,
  camera,
  copyText: setStringAsync,
  crypto,
  dictation,
  display,
  documents,
  files,
  haptics,
  links,
  locator,
  network,
  photos,
  push: null,
  screenReader,
  secrets,
  speech,
  storage,
  DatePicker,
  // Android crashes when a map mounts without a key.
  PinMap: Platform.OS === 'android' && !buildSettings.hasAndroidMapKey ? null : PinMap,
  WebPage,
};
