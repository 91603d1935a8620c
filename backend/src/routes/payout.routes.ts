import { sentMoneySchema } from '@yedina/contract/payout';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser, userWithRole } from '../middlewares/session.middleware';
import { listOwnPayouts } from '../repositories/payout.repository';
import { markPayoutSent } from '../services/payout.service';
import { mapPage } from '../views/page.view';
import { toPayout } from '../views/payout.view';
import { idOf, pageQueryOf } from './request';

export function addPayoutRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/payouts', async (request, response) => {
    const page = await listOwnPayouts(
      dependencies.database,
      signedInUser(request).id,
      pageQueryOf(request),
    );
    response.json(mapPage(page, toPayout));
  });

  router.post('/payouts/:id/mark-sent', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    const sent = parseInput(sentMoneySchema, request.body);
    response.json(await markPayoutSent(dependencies, moderator, idOf(request), sent));
  });
}
