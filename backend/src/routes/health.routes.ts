import type { Health } from '@yedina/contract/health';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../errors/refusal';
import { hashSecret } from '../lib/secrets';
import { bearerTokenOf } from '../middlewares/session.middleware';
import { pingDatabase } from '../repositories/health.repository';

export function addHealthRoutes(
  router: Router,
  { database, paymentGateway, metrics, settings }: Dependencies,
): void {
  router.get('/health', async (_request, response) => {
    await pingDatabase(database);
    response.json({ status: 'ok', onlinePayment: paymentGateway !== null } satisfies Health);
  });

  router.get('/metrics', async (request, response) => {
    // Compared as hashes, so that the time taken says nothing of the token.
    const isOperator =
      settings.metricsToken &&
      hashSecret(bearerTokenOf(request)) === hashSecret(settings.metricsToken);
    if (!isOperator) throw new Refusal('not_found');
    response.type(metrics.contentType).send(await metrics.metrics());
  });
}
