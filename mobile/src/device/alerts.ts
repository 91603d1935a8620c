import { inboxItemSchema, type InboxItem } from '@yedina/contract/inbox';
import * as Notifications from 'expo-notifications';

/** Notifications that the app raises on the phone itself, with no server involved. */
export interface Alerts {
  /** Android lists the alerts under `channelName` in its settings. */
  requestPermission(channelName: string): Promise<boolean>;
  show(item: InboxItem): Promise<void>;
  onTap(listener: (item: InboxItem) => void): () => void;
}

const channelId = 'inbox';

Notifications.setNotificationHandler({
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
    await Notifications.setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async show(item) {
    await Notifications.scheduleNotificationAsync({
      identifier: item.id,
      content: { body: item.text, data: item },
      trigger: { channelId },
    });
  },

  onTap(listener) {
    function receive(response: Notifications.NotificationResponse | null): void {
      const item = inboxItemSchema.safeParse(response?.notification.request.content.data).data;
      if (!item) return;
      Notifications.clearLastNotificationResponse();
      listener(item);
    }
    // The tap that launched the app came before anyone listened.
    receive(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(receive);
    return () => subscription.remove();
  },
};
