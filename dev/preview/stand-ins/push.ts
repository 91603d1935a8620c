import { inboxItemSchema } from '@yedina/contract/inbox';
import type { PushGateway } from '@yedina/mobile/src/device/push';
import { apiUrl } from './options';

let registeredToken: string | null = null;

/** Collects what the dev server's fake sender holds for this token. */
export const push: PushGateway = {
  async register(token) {
    registeredToken = token;
  },
  onMessage(listener) {
    async function collect(): Promise<void> {
      if (!registeredToken || !navigator.onLine) return;
      const response = await fetch(`${apiUrl}/dev/push/${registeredToken}/collect`, {
        method: 'POST',
      });
      for (const item of inboxItemSchema.array().parse(await response.json())) listener(item);
    }
    const timer = setInterval(() => void collect().catch(console.warn), 5000);
    return () => clearInterval(timer);
  },
};
