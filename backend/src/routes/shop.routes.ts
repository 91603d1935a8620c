import { reasonRequestSchema } from '@yedina/contract/fields';
import { shopApprovalSchema, shopChangesSchema, shopDetailsSchema } from '@yedina/contract/shop';
import { shopQuerySchema } from '@yedina/contract/shop-query';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { userWithRole } from '../middlewares/session.middleware';
import { findShops } from '../repositories/shop-finder.repository';
import {
  refusing,
  reinstating,
  ruleOnShop,
  suspending,
  verifying,
} from '../services/shop-moderation.service';
import {
  changeShop,
  openShop,
  readDashboard,
  readShop,
  submitShop,
} from '../services/shop.service';
import { mapPage } from '../views/page.view';
import { toListedShop } from '../views/shop.view';
import { asCreator, idOf } from './request';

export function addShopRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/shops', async (request, response) => {
    const page = await findShops(dependencies.database, parseInput(shopQuerySchema, request.query));
    response.json(mapPage(page, toListedShop));
  });

  router.get('/shops/:id', async (request, response) => {
    response.json(await readShop(dependencies, request.user, idOf(request)));
  });
  addOwnerRoutes(router, dependencies);
  addModeratorRoutes(router, dependencies);
}

function addOwnerRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/shops', async (request, response) => {
    const creator = asCreator(request, userWithRole(request, 'artisan'));
    response
      .status(201)
      .json(await openShop(dependencies, creator, parseInput(shopDetailsSchema, request.body)));
  });

  router.patch('/shops/:id', async (request, response) => {
    const owner = userWithRole(request, 'artisan');
    const changes = parseInput(shopChangesSchema, request.body);
    response.json(await changeShop(dependencies, owner, idOf(request), changes));
  });

  router.post('/shops/:id/submit', async (request, response) => {
    response.json(await submitShop(dependencies, userWithRole(request, 'artisan'), idOf(request)));
  });

  router.get('/me/dashboard', async (request, response) => {
    response.json(await readDashboard(dependencies, userWithRole(request, 'artisan')));
  });
}

function addModeratorRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/shops/:id/verify', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    const { submittedAt } = parseInput(shopApprovalSchema, request.body);
    response.json(await ruleOnShop(dependencies, moderator, idOf(request), verifying(submittedAt)));
  });

  router.post('/shops/:id/refuse', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    const { reason } = parseInput(reasonRequestSchema, request.body);
    response.json(await ruleOnShop(dependencies, moderator, idOf(request), refusing(reason)));
  });

  router.post('/shops/:id/suspend', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    const { reason } = parseInput(reasonRequestSchema, request.body);
    response.json(await ruleOnShop(dependencies, moderator, idOf(request), suspending(reason)));
  });

  router.post('/shops/:id/reinstate', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    response.json(await ruleOnShop(dependencies, moderator, idOf(request), reinstating()));
  });
}
