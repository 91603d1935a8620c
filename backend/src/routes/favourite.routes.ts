import type { Favourite } from '@yedina/contract/product';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { signedInUser } from '../middlewares/session.middleware';
import {
  deleteFavourite,
  hasFavourite,
  insertFavourite,
  listFavourites,
} from '../repositories/favourite.repository';
import { readProduct } from '../services/product.service';
import { mapPage } from '../views/page.view';
import { toProductSummary } from '../views/product.view';
import { idOf, pageQueryOf } from './request';

export function addFavouriteRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  router.get('/me/favourites', async (request, response) => {
    const page = await listFavourites(database, signedInUser(request).id, pageQueryOf(request));
    response.json(mapPage(page, toProductSummary));
  });

  router.get('/me/favourites/:id', async (request, response) => {
    const isFavourite = await hasFavourite(database, signedInUser(request).id, idOf(request));
    response.json({ isFavourite } satisfies Favourite);
  });

  router.put('/me/favourites/:id', async (request, response) => {
    const user = signedInUser(request);
    const product = await readProduct(dependencies, user, idOf(request));
    await insertFavourite(database, {
      userId: user.id,
      productId: product.id,
      createdAt: clock.now(),
    });
    response.json({ isFavourite: true } satisfies Favourite);
  });

  router.delete('/me/favourites/:id', async (request, response) => {
    await deleteFavourite(database, signedInUser(request).id, idOf(request));
    response.json({ isFavourite: false } satisfies Favourite);
  });
}
