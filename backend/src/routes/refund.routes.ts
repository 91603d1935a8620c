import { sentMoneySchema } from '@yedina/contract/payout';
import { refundAccountSchema } from '@yedina/contract/refund';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser } from '../middlewares/session.middleware';
import { listOwnRefunds } from '../repositories/refund.repository';
import { giveRefundIban, markRefundSent } from '../services/refund.service';
import { mapPage } from '../views/page.view';
import { toRefund } from '../views/refund.view';
import { idOf, pageQueryOf } from './request';

export function addRefundRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/refunds', async (request, response) => {
    const user = signedInUser(request);
    const page = await listOwnRefunds(dependencies.database, user, pageQueryOf(request));
    response.json(mapPage(page, (refund) => toRefund(refund, user)));
  });

  router.post('/refunds/:id/give-iban', async (request, response) => {
    const buyer = signedInUser(request);
    const { iban } = parseInput(refundAccountSchema, request.body);
    response.json(await giveRefundIban(dependencies, buyer, idOf(request), iban));
  });

  router.post('/refunds/:id/mark-sent', async (request, response) => {
    const sender = signedInUser(request);
    const sent = parseInput(sentMoneySchema, request.body);
    response.json(await markRefundSent(dependencies, sender, idOf(request), sent));
  });
}
