import type { Unread } from '@yedina/contract/inbox';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { signedInUser } from '../middlewares/session.middleware';
import { findLatestUnread, listInbox, markInboxRead } from '../repositories/inbox.repository';
import { toInboxItem } from '../views/inbox.view';
import { mapPage } from '../views/page.view';
import { idOf, localeOf, pageQueryOf } from './request';

export function addInboxRoutes(router: Router, { database }: Dependencies): void {
  router.get('/inbox', async (request, response) => {
    const page = await listInbox(database, signedInUser(request).id, pageQueryOf(request));
    const locale = localeOf(request);
    response.json(mapPage(page, (item) => toInboxItem(item, locale)));
  });

  router.get('/inbox/unread', async (request, response) => {
    const item = await findLatestUnread(database, signedInUser(request).id);
    const latest = item ? toInboxItem(item, localeOf(request)) : null;
    response.json({ count: item?.unreadCount ?? 0, latest } satisfies Unread);
  });

  router.post('/inbox/read', async (request, response) => {
    await markInboxRead(database, signedInUser(request).id);
    response.status(204).end();
  });

  router.post('/inbox/:id/read', async (request, response) => {
    await markInboxRead(database, signedInUser(request).id, idOf(request));
    response.status(204).end();
  });
}
