import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '../hooks/connection';
import { useAnnouncement } from '../hooks/feedback';
import { useRuntime } from './runtime-context';

const readingMilliseconds = (text: string): number => 3500 + 60 * text.length;

/** Says once what every screen shows: confirmations, and the network going and coming back. */
export function Announcer(): null {
  const { t } = useTranslation();
  const { toast } = useRuntime();
  const shown = useStore(toast);
  useAnnouncement(shown.text);
  useEffect(() => {
    if (!shown.text) return;
    const timer = setTimeout(() => toast.setState({ text: null }), readingMilliseconds(shown.text));
    return () => clearTimeout(timer);
  }, [shown, toast]);

  const isOnline = useIsOnline();
  const [hasBeenOffline, setHasBeenOffline] = useState(false);
  if (!isOnline && !hasBeenOffline) setHasBeenOffline(true);
  useAnnouncement(
    hasBeenOffline ? t(isOnline ? 'states.backOnline' : 'states.offlineStrip') : null,
  );
  return null;
}
