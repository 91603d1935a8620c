import { newQrChargeSchema } from '@yedina/contract/qr-charge';
import { dayInTunis, startOfDayInTunis } from '@yedina/contract/tunis-time';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser, userWithRole } from '../middlewares/session.middleware';
import { listQrSales, sumQrSales } from '../repositories/qr-charge.repository';
import { ownShopIdOf } from '../rules/shops';
import {
  cancelQrCharge,
  openQrCharge,
  orderFromQrCharge,
  readQrCharge,
} from '../services/qr-charge.service';
import { mapPage } from '../views/page.view';
import { toQrCharge } from '../views/qr-charge.view';
import { asCreator, idOf, pageQueryOf } from './request';

export function addQrChargeRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const midnight = (): Date => startOfDayInTunis(dayInTunis(clock.now()));

  router.get('/qr-charges/:id', async (request, response) => {
    response.json(await readQrCharge(dependencies, request.user, idOf(request)));
  });

  router.post('/qr-charges', async (request, response) => {
    const creator = asCreator(request, userWithRole(request, 'artisan'));
    const { amountMillimes } = parseInput(newQrChargeSchema, request.body);
    response.status(201).json(await openQrCharge(dependencies, creator, amountMillimes));
  });

  router.post('/qr-charges/:id/cancel', async (request, response) => {
    response.json(
      await cancelQrCharge(dependencies, userWithRole(request, 'artisan'), idOf(request)),
    );
  });

  router.post('/qr-charges/:id/orders', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    response.status(201).json(await orderFromQrCharge(dependencies, creator, idOf(request)));
  });

  router.get('/me/qr-sales', async (request, response) => {
    const seller = userWithRole(request, 'artisan');
    const page = await listQrSales(database, ownShopIdOf(seller), midnight(), pageQueryOf(request));
    response.json(mapPage(page, (charge) => toQrCharge(charge, seller, dependencies)));
  });

  router.get('/me/qr-takings', async (request, response) => {
    response.json(
      await sumQrSales(database, ownShopIdOf(userWithRole(request, 'artisan')), midnight()),
    );
  });
}
