import type { InboxItem } from '@yedina/contract/inbox';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime, useSettings } from '../providers/runtime-context';
import { changeMe } from '../services/me';
import { useIsOnline } from './connection';
import { useTelling } from './feedback';
import { useOpenInboxItem, useUnread } from './inbox';

const pollMilliseconds = 30_000;

/** Hears of new inbox items, by polling or by push; refreshes the screen and raises one alert. */
export function useNews(): void {
  const { device, queryClient, settings, toast } = useRuntime();
  const { data: unread } = useUnread(pollMilliseconds);
  const tellOnScreen = useTelling();
  const openItem = useEffectEvent(useOpenInboxItem());
  /** When the latest item that the user has been told of was written. */
  const toldUpTo = useRef<string | null>(null);

  const tell = useEffectEvent((item: InboxItem) => {
    if (toldUpTo.current !== null && item.createdAt <= toldUpTo.current) return;
    toldUpTo.current = item.createdAt;
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [subject] }) => subject !== 'catalogue',
    });
    if (settings.getState().notifications) void device.alerts.show(item);
    // A toast that is showing answers something that the user did, which comes first.
    else if (!toast.getState().text) tellOnScreen(item.text);
  });

  useEffect(() => {
    if (!unread) return;
    // What was already there at the start shows in the count, with no alert.
    toldUpTo.current ??= unread.latest?.createdAt ?? '';
    if (unread.latest) tell(unread.latest);
  }, [unread]);

  useEffect(() => device.push?.onMessage((item) => tell(item)), [device]);
  useEffect(() => device.alerts.onTap((item) => openItem(item)), [device]);
  usePushRegistration();
}

function usePushRegistration(): void {
  const { api, device } = useRuntime();
  const isWanted = useSettings((settings) => settings.notifications);
  const isOnline = useIsOnline();

  useEffect(() => {
    async function register(): Promise<void> {
      if (!device.push || !isOnline) return;
      const pushToken = isWanted ? device.crypto.randomId() : null;
      if (pushToken) await device.push.register(pushToken);
      await changeMe(api, { pushToken });
    }
    // The inbox holds everything anyway, and the next start tries again.
    register().catch(() => undefined);
  }, [api, device, isWanted, isOnline]);
}
