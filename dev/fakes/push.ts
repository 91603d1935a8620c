import type { PushSender } from '@yedina/backend/gateways/push.gateway';
import type { InboxItem } from '@yedina/contract/inbox';
import { Router } from 'express';

export interface FakePush extends PushSender {
  routes: Router;
}

/** Keeps each message until the phone's stand-in collects it. */
export function createFakePush(): FakePush {
  const waiting = new Map<string, InboxItem[]>();
  return {
    async send(pushToken, item): Promise<void> {
      waiting.set(pushToken, [...(waiting.get(pushToken) ?? []), item]);
    },
    routes: Router().post('/push/:token/collect', (request, response) => {
      response.json(waiting.get(request.params.token) ?? []);
      waiting.delete(request.params.token);
    }),
  };
}
