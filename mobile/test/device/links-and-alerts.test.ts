import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';
import { alerts } from '../../src/device/alerts';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('links', () => {
  const qrLink = 'yedina://qr/1';

  /** Loads the JavaScript afresh, as a restart does. The native side keeps what it had. */
  function startApp() {
    let links;
    jest.isolateModules(() => ({ links } = jest.requireActual('../../src/device/links')));
    return links;
  }

  function linkArrives(url) {
    Linking.getLinkingURL.mockReturnValue(url);
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  }

  beforeEach(() => {
    Linking.getLinkingURL.mockReturnValue(null);
    Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  });

  test('the one that started the app is given to all who ask', async () => {
    linkArrives(qrLink);
    const links = startApp();
    expect([await links.launchLink(), await links.launchLink()]).toEqual([qrLink, qrLink]);
  });

  test('the one that started the app outlasts a restart made before it was read', async () => {
    linkArrives(qrLink);
    startApp();
    expect(await startApp().launchLink()).toBe(qrLink);
  });

  test('the one that started the app is not followed again after a restart', async () => {
    linkArrives(qrLink);
    await startApp().launchLink();
    expect(await startApp().launchLink()).toBeNull();
  });

  test('one that reaches the open app is passed on', () => {
    const listener = jest.fn();
    startApp().onLink(listener);
    linkArrives(qrLink);
    expect(listener).toHaveBeenCalledWith(qrLink);
  });

  test('one that reached the open app is not followed again after a restart', async () => {
    startApp().onLink(jest.fn());
    linkArrives(qrLink);
    expect(await startApp().launchLink()).toBeNull();
  });

  test('signing in gives the one that closed the browser', async () => {
    openAuthSessionAsync.mockImplementation(async (_url, returnLink) => ({
      type: 'success',
      url: `${returnLink}?ticket=abc`,
    }));
    expect(await startApp().openSignIn('https://id.example')).toBe('yedina://sign-in?ticket=abc');
  });

  test.each(['cancel', 'dismiss'])(
    'signing in gives none when the browser says "%s"',
    async (type) => {
      openAuthSessionAsync.mockResolvedValue({ type });
      expect(await startApp().openSignIn('https://id.example')).toBeNull();
    },
  );
});

describe('an alert', () => {
  const item = {
    id: '0b0e7c0e-6d4f-4b53-9c53-0d1f6f1f8a01',
    kind: 'shop_verified',
    text: 'Votre boutique est ouverte.',
    subject: { type: 'shop', id: '0b0e7c0e-6d4f-4b53-9c53-0d1f6f1f8a02' },
    orderId: null,
    isRead: false,
    createdAt: '2027-12-20T10:00:00.000Z',
  };

  function userTaps(data) {
    const response = { notification: { request: { content: { data } } } };
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    for (const [listener] of Notifications.addNotificationResponseReceivedListener.mock.calls)
      listener(response);
  }

  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
  });

  test('is asked permission for once its channel exists, as Android 13 requires', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));
    expect(await alerts.requestPermission('Messages')).toBe(true);
  });

  test('may be refused by the user', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await alerts.requestPermission('Messages')).toBe(false);
  });

  test('shows at once, under its item’s id so that it never shows twice', async () => {
    await alerts.show(item);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: item.id,
      content: { body: item.text, data: item },
      trigger: { channelId: 'inbox' },
    });
  });

  test('gives its item when it is tapped', () => {
    const listener = jest.fn();
    alerts.onTap(listener);
    userTaps(item);
    expect(listener.mock.calls).toEqual([[item]]);
  });

  test('that started the app gives its item once', () => {
    const listener = jest.fn();
    userTaps(item);
    alerts.onTap(listener);
    alerts.onTap(listener);
    expect(listener.mock.calls).toEqual([[item]]);
  });

  test('is ignored when it carries no inbox item', () => {
    const listener = jest.fn();
    alerts.onTap(listener);
    userTaps({ campaign: 'winter' });
    expect(listener).not.toHaveBeenCalled();
  });
});
