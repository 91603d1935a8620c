import { reasonRequestSchema } from '@yedina/contract/fields';
import {
  catalogueQuerySchema,
  productChangesSchema,
  productDetailsSchema,
} from '@yedina/contract/product';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { userWithRole } from '../middlewares/session.middleware';
import { listOwnProducts } from '../repositories/product.repository';
import {
  addProduct,
  changeProduct,
  moderateProduct,
  readProduct,
} from '../services/product.service';
import { searchCatalogue } from '../services/search.service';
import { mapPage } from '../views/page.view';
import { toProduct, toProductSummary } from '../views/product.view';
import { asCreator, filledQueryOf, idOf, pageQueryOf } from './request';

export function addProductRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/products', async (request, response) => {
    const query = parseInput(catalogueQuerySchema, filledQueryOf(request));
    response.json(mapPage(await searchCatalogue(dependencies.database, query), toProductSummary));
  });

  router.get('/products/:id', async (request, response) => {
    response.json(await readProduct(dependencies, request.user, idOf(request)));
  });
  addOwnerRoutes(router, dependencies);
  addModeratorRoutes(router, dependencies);
}

function addOwnerRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me/products', async (request, response) => {
    const owner = userWithRole(request, 'artisan');
    const page = await listOwnProducts(dependencies.database, owner.id, pageQueryOf(request));
    response.json(mapPage(page, toProduct));
  });

  router.post('/products', async (request, response) => {
    const creator = asCreator(request, userWithRole(request, 'artisan'));
    const details = parseInput(productDetailsSchema, request.body);
    response.status(201).json(await addProduct(dependencies, creator, details));
  });

  router.patch('/products/:id', async (request, response) => {
    const owner = asCreator(request, userWithRole(request, 'artisan'));
    const changes = parseInput(productChangesSchema, request.body);
    response.json(await changeProduct(dependencies, owner, idOf(request), changes));
  });
}

function addModeratorRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/products/:id/hide', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    const { reason } = parseInput(reasonRequestSchema, request.body);
    response.json(await moderateProduct(dependencies, moderator, idOf(request), reason));
  });

  router.post('/products/:id/restore', async (request, response) => {
    const moderator = userWithRole(request, 'moderator');
    response.json(await moderateProduct(dependencies, moderator, idOf(request), null));
  });
}
