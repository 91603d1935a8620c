import { textSchema } from '@yedina/contract/fields';
import { limits } from '@yedina/contract/limits';
import { appLinks } from '@yedina/contract/links';
import express, { type RequestHandler, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import { found } from '../errors/refusal';
import { asWebPage } from '../middlewares/error.middleware';
import { signedInUser } from '../middlewares/session.middleware';
import { returnPage } from '../pages/return.page';
import { findAttempt, findAttemptByRef } from '../repositories/payment.repository';
import { checkAttempt, checkOrderPayment, startPayment } from '../services/payment.service';
import { idOf, localeOf } from './request';

export function addPaymentRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/orders/:id/pay', async (request, response) => {
    response.json(
      await startPayment(dependencies, signedInUser(request), idOf(request), localeOf(request)),
    );
  });

  router.post('/orders/:id/check-payment', async (request, response) => {
    response.json(await checkOrderPayment(dependencies, signedInUser(request), idOf(request)));
  });

  router.get('/payments/return/:id', asWebPage, async (request, response) => {
    const attempt = found(await findAttempt(dependencies.database, idOf(request)));
    // The payer goes back to the app even if this fails: the app and the sweep both ask again.
    await checkAttempt(dependencies, attempt).catch((error: unknown) => {
      dependencies.logger.warn({ err: error }, 'A returning payer could not be checked');
    });
    response.send(returnPage(appLinks.paymentReturn, localeOf(request)));
  });
}

const paymentRefSchema = textSchema(1, 200);

/** Added ahead of the JSON parser, since a gateway may sign the body exactly as it sent it. */
export function addNotificationRoutes(router: Router, dependencies: Dependencies): void {
  const receive: RequestHandler = async (request, response) => {
    const named = dependencies.paymentGateway?.paymentRefIn({
      query: new URL(request.originalUrl, dependencies.settings.publicUrl).searchParams,
      headers: request.headers,
      body: typeof request.body === 'string' ? request.body : '',
    });
    const paymentRef = found(paymentRefSchema.safeParse(named).data);
    await checkAttempt(
      dependencies,
      found(await findAttemptByRef(dependencies.database, paymentRef)),
    );
    response.json({ received: true });
  };

  router.get('/payments/notification', receive);
  router.post(
    '/payments/notification',
    express.text({ type: '*/*', limit: limits.jsonBodyBytes }),
    receive,
  );
}
