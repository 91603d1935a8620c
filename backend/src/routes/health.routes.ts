import type { Health } from '@yedina/contract/health';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { pingDatabase } from '../repositories/health.repository';

export function addHealthRoutes(router: Router, { database, paymentGateway }: Dependencies): void {
  router.get('/health', async (_request, response) => {
    await pingDatabase(database);
    response.json({ status: 'ok', onlinePayment: paymentGateway !== null } satisfies Health);
  });
}
