import { useAccountSync } from '../hooks/account-sync';
import { useUnansweredCheckout } from '../hooks/cart';
import { useDraftQueue } from '../hooks/drafts';
import { useNews } from '../hooks/news';

/** What the app does by itself for a signed-in user, whichever screen is open. */
export function BackgroundWork(): null {
  useAccountSync();
  useNews();
  useDraftQueue();
  useUnansweredCheckout();
  return null;
}
