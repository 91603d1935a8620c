import * as NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { Appearance, I18nManager, Platform } from 'react-native';
import { PinMap } from '../../src/device/map';
import { phone } from '../../src/device/phone';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://yedina.example', hasAndroidMapKey: false } },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ar' }, { languageCode: null }, { languageCode: 'fr' }],
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('react-native/Libraries/Utilities/Appearance', () => ({ setColorScheme: jest.fn() }));

// These reach for their native side as they load.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

test('a build without a Google Maps key has a map on iOS, and none on Android', () => {
  expect(phone.PinMap).toBe(Platform.OS === 'android' ? null : PinMap);
});

describe('the display', () => {
  test('lists the phone’s languages, the favourite first', () => {
    expect(phone.display.languages).toEqual(['ar', 'fr']);
  });

  test('keeps the phone’s own controls light', () => {
    expect(Appearance.setColorScheme).toHaveBeenCalledWith('light');
  });

  test.each([true, false])('both allows and forces right-to-left as %s', (isRightToLeft) => {
    jest.spyOn(I18nManager, 'allowRTL');
    jest.spyOn(I18nManager, 'forceRTL');
    phone.display.setRightToLeft(isRightToLeft);
    expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(isRightToLeft);
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(isRightToLeft);
  });

  test('stays awake until it is let go', () => {
    const letGo = phone.display.keepAwake();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    letGo();
    expect(deactivateKeepAwake).toHaveBeenCalled();
  });
});

describe('the network', () => {
  test('is never tested against a third party’s server', () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports a connection that is %s as %s', (isConnected, reported) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation((report) => report({ isConnected }));
    phone.network.onChange(listener);
    expect(listener).toHaveBeenCalledWith(reported);
  });
});

describe('the locator', () => {
  const positionAt = (latitude, longitude) => ({ coords: { latitude, longitude } });

  beforeEach(() => {
    jest.useFakeTimers();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(positionAt(35.67, 10.1));
  });
  afterEach(() => jest.useRealTimers());

  test('prefers a recent position to waiting for a new one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(positionAt(36.45, 10.73));
    expect(await phone.locator.locate()).toEqual({ lat: 36.45, lng: 10.73 });
  });

  test('finds a new position when none is recent', async () => {
    expect(await phone.locator.locate()).toEqual({ lat: 35.67, lng: 10.1 });
  });

  test('reports a refused permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await phone.locator.locate()).toBe('denied');
  });

  test('finds nothing when location is switched off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
    expect(await phone.locator.locate()).toBe('unavailable');
  });

  test('gives up after 15 seconds without a fix', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const locating = phone.locator.locate();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await locating).toBe('unavailable');
  });
});
