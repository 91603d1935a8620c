import {
  providerSchema,
  signInStartSchema,
  socialSignInSchema,
  ticketExchangeSchema,
} from '@yedina/contract/auth';
import { textSchema } from '@yedina/contract/fields';
import { appLinks } from '@yedina/contract/links';
import type { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { bearerTokenOf, signedInUser } from '../middlewares/session.middleware';
import { returnPage } from '../pages/return.page';
import { closeSession } from '../services/session.service';
import {
  exchangeTicket,
  issueTicket,
  signInWithIdToken,
  startSignIn,
} from '../services/sign-in.service';
import { localeOf } from './request';

const callbackSchema = z.object({
  provider: providerSchema,
  state: textSchema(1, 200),
  code: textSchema(1, 4000).optional(),
});

export function addAuthRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/attempts', async (request, response) => {
    response
      .status(201)
      .json(await startSignIn(dependencies, parseInput(signInStartSchema, request.body)));
  });

  // Whatever went wrong at the provider, the user goes back to the app, which explains.
  router.get('/auth/callback/:provider', async (request, response) => {
    const answer = callbackSchema.safeParse({ ...request.query, ...request.params });
    const { ticket, returnUrl } =
      (answer.data && (await issueTicket(dependencies, answer.data))) ?? {};
    if (returnUrl)
      return response.redirect(303, ticket ? `${returnUrl}&ticket=${ticket}` : returnUrl);
    const link = ticket ? `${appLinks.signInReturn}?ticket=${ticket}` : appLinks.signInReturn;
    response.send(returnPage(link, localeOf(request)));
  });

  router.post('/auth/tickets', async (request, response) => {
    response.json(
      await exchangeTicket(dependencies, parseInput(ticketExchangeSchema, request.body)),
    );
  });

  router.post('/auth/social', async (request, response) => {
    response.json(
      await signInWithIdToken(
        dependencies,
        parseInput(socialSignInSchema, request.body),
        localeOf(request),
      ),
    );
  });

  router.delete('/auth/session', async (request, response) => {
    await closeSession(dependencies, signedInUser(request), bearerTokenOf(request));
    response.status(204).end();
  });
}
