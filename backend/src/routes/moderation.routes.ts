import type { Locale } from '@yedina/contract/locale';
import type { Queue } from '@yedina/contract/moderation';
import { referenceQuerySchema } from '@yedina/contract/order';
import type { Page, PageQuery } from '@yedina/contract/page';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { userWithRole } from '../middlewares/session.middleware';
import { listOrderQueue, listOrdersByReference } from '../repositories/full-order.repository';
import { countQueues } from '../repositories/moderation.repository';
import { listPayoutQueue } from '../repositories/payout.repository';
import { listHiddenProducts } from '../repositories/product.repository';
import { listRefundQueue } from '../repositories/refund.repository';
import { listReportedReviews } from '../repositories/review.repository';
import { listShopQueue } from '../repositories/shop.repository';
import type { Account } from '../repositories/user.repository';
import { toOrder } from '../views/order.view';
import { mapPage } from '../views/page.view';
import { toPayout } from '../views/payout.view';
import { toProduct } from '../views/product.view';
import { toRefund } from '../views/refund.view';
import { toReview } from '../views/review.view';
import { toPrivateShop } from '../views/shop.view';
import { localeOf, pageQueryOf } from './request';

export function addModerationRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  router.get('/moderation/counts', async (request, response) => {
    userWithRole(request, 'moderator');
    response.json(await countQueues(database, clock.now()));
  });

  router.get('/moderation/orders', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    const { reference } = parseInput(referenceQuerySchema, request.query);
    const page = await listOrdersByReference(database, reference);
    response.json(mapPage(page, (order) => toOrder(order, moderator, clock.now())));
  });
  addQueueRoutes(router, dependencies);
}

function addQueueRoutes(router: Router, { database, clock }: Dependencies): void {
  function addQueue<Row>(
    queue: Queue,
    list: (query: PageQuery) => Promise<Page<Row>>,
    toItem: (row: Row, moderator: Account, locale: Locale) => unknown,
  ): void {
    router.get(`/moderation/${queue}`, async (request, response) => {
      const moderator = userWithRole(request, 'moderator');
      const page = await list(pageQueryOf(request));
      response.json(mapPage(page, (row) => toItem(row, moderator, localeOf(request))));
    });
  }

  for (const queue of ['shops', 'shop-changes', 'suspended-shops'] as const) {
    addQueue(queue, (query) => listShopQueue(database, queue, query), toPrivateShop);
  }
  for (const queue of ['transfers', 'problems', 'unanswered-orders'] as const) {
    addQueue(
      queue,
      (query) => listOrderQueue(database, queue, clock.now(), query),
      (order, moderator) => toOrder(order, moderator, clock.now()),
    );
  }
  addQueue('payouts', (query) => listPayoutQueue(database, query), toPayout);
  addQueue('refunds', (query) => listRefundQueue(database, query), toRefund);
  addQueue(
    'reviews',
    (query) => listReportedReviews(database, query),
    (review, _moderator, locale) => toReview(review, locale),
  );
  addQueue('hidden-products', (query) => listHiddenProducts(database, query), toProduct);
}
