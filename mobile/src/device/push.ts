import type { InboxItem } from '@yedina/contract/inbox';

export interface PushGateway {
  /** From now on, what the server sends to this token reaches this phone. */
  register(token: string): Promise<void>;
  onMessage(listener: (item: InboxItem) => void): () => void;
}
