import type { InboxItem } from '@yedina/contract/inbox';

/** Carries a copy of an inbox item to the phone that registered the token. */
export interface PushSender {
  send(pushToken: string, item: InboxItem): Promise<void>;
}
