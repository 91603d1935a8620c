import { inboxItemSchema, type InboxItem } from '@yedina/contract/inbox';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';

/** Notifications that the app raises on the phone itself, with no server involved. */
export interface Alerts {
  /** Android lists the alerts under `channelName` in its settings. */
  requestPermission(channelName: string): Promise<boolean>;
  show(item: InboxItem): Promise<void>;
  onTap(listener: (item: InboxItem) => void): () => void;
}

const channelId = 'inbox';

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const alerts: Alerts = {
  async requestPermission(channelName) {
    // Android 13 shows its prompt only once a channel exists.
    await setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
    const { granted } = await requestPermissionsAsync();
    return granted;
  },

  async show(item) {
    await scheduleNotificationAsync({
      identifier: item.id,
      content: { body: item.text, data: item },
      trigger: { channelId },
    });
  },

  onTap(listener) {
    function receive(response: NotificationResponse | null): void {
      const item = inboxItemSchema.safeParse(response?.notification.request.content.data).data;
      if (!item) return;
      clearLastNotificationResponse();
      listener(item);
    }
    // The tap that launched the app came before anyone listened.
    receive(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(receive);
    return () => subscription.remove();
  },
};
