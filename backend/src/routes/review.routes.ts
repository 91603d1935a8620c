import { newReviewSchema, reviewChangesSchema } from '@yedina/contract/review';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser, userWithRole } from '../middlewares/session.middleware';
import { listProductReviews } from '../repositories/review.repository';
import { editReview, moderateReview, reportReview, writeReview } from '../services/review.service';
import { mapPage } from '../views/page.view';
import { toAuthoredReview, toReview } from '../views/review.view';
import { asCreator, idOf, localeOf, pageQueryOf } from './request';

export function addReviewRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/products/:id/reviews', async (request, response) => {
    const page = await listProductReviews(
      dependencies.database,
      idOf(request),
      pageQueryOf(request),
    );
    response.json(mapPage(page, (review) => toReview(review, localeOf(request))));
  });

  router.post('/orders/:id/reviews', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    const written = parseInput(newReviewSchema, request.body);
    const review = await writeReview(dependencies, creator, idOf(request), written);
    response.status(201).json(toAuthoredReview(review, localeOf(request)));
  });

  router.patch('/reviews/:id', async (request, response) => {
    const author = signedInUser(request);
    const changes = parseInput(reviewChangesSchema, request.body);
    const review = await editReview(dependencies, author, idOf(request), changes);
    response.json(toAuthoredReview(review, localeOf(request)));
  });

  router.post('/reviews/:id/report', async (request, response) => {
    signedInUser(request);
    response.json(toReview(await reportReview(dependencies, idOf(request)), localeOf(request)));
  });

  for (const verdict of ['keep', 'hide'] as const) {
    router.post(`/reviews/:id/${verdict}`, async (request, response) => {
      const moderator = userWithRole(request, 'moderator');
      const review = await moderateReview(dependencies, moderator, idOf(request), verdict);
      response.json(toReview(review, localeOf(request)));
    });
  }
}
