import { newReviewSchema, reviewChangesSchema } from '@yedina/contract/review';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser, userWithRole } from '../middlewares/session.middleware';
import { listProductReviews } from '../repositories/review.repository';
import { editReview, moderateReview, reportReview, writeReview } from '../services/review.service';
import { mapPage } from '../views/page.view';
import { toReview } from '../views/review.view';
import { asCreator, idOf, pageQueryOf } from './request';

export function addReviewRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/products/:id/reviews', async (request, response) => {
    const page = await listProductReviews(
      dependencies.database,
      idOf(request),
      pageQueryOf(request),
    );
    response.json(mapPage(page, toReview));
  });

  router.post('/orders/:id/reviews', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    const written = parseInput(newReviewSchema, request.body);
    response.status(201).json(await writeReview(dependencies, creator, idOf(request), written));
  });

  router.patch('/reviews/:id', async (request, response) => {
    const author = signedInUser(request);
    const changes = parseInput(reviewChangesSchema, request.body);
    response.json(await editReview(dependencies, author, idOf(request), changes));
  });

  router.post('/reviews/:id/report', async (request, response) => {
    signedInUser(request);
    response.json(await reportReview(dependencies, idOf(request)));
  });

  for (const verdict of ['keep', 'hide'] as const) {
    router.post(`/reviews/:id/${verdict}`, async (request, response) => {
      const moderator = userWithRole(request, 'moderator');
      response.json(await moderateReview(dependencies, moderator, idOf(request), verdict));
    });
  }
}
