import { providerSchema, ticketExchangeSchema } from '@yedina/contract/auth';
import { deletionRequestSchema } from '@yedina/contract/deletion';
import { parse as parseCookies } from 'cookie';
import { urlencoded, type CookieOptions, type Request, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { found, Refusal } from '../errors/refusal';
import { hashSecret, randomSecret } from '../lib/secrets';
import { asWebPage } from '../middlewares/error.middleware';
import { deletedPage, deletionConfirmPage, deletionPage } from '../pages/deletion.page';
import { getOpenMatters } from '../repositories/open-matters.repository';
import type { Account } from '../repositories/user.repository';
import { deleteAccount } from '../services/deletion.service';
import { findSessionUser } from '../services/session.service';
import { signInBriefly, startSignIn } from '../services/sign-in.service';
import { localeOf } from './request';

/** Deletion without the app. The browser signs in as a phone does, with its secrets in cookies. */
export function addWebDeletionRoutes(router: Router, dependencies: Dependencies): void {
  const { database, settings } = dependencies;
  addSignInRoutes(router, dependencies);

  async function visitorOf(request: Request): Promise<Account> {
    const account = await findSessionUser(dependencies, cookieOf(request, 'session'));
    if (!account) throw new Refusal('sign_in_failed');
    return account;
  }

  router.get('/delete-account', asWebPage, (request, response) => {
    response.send(deletionPage(settings.operator, localeOf(request)));
  });

  router.get('/confirm-deletion', asWebPage, async (request, response) => {
    const account = await visitorOf(request);
    response.send(
      deletionConfirmPage(account.name, await getOpenMatters(database, account), localeOf(request)),
    );
  });

  router.post('/confirm-deletion', asWebPage, urlencoded(), async (request, response) => {
    const account = await visitorOf(request);
    await deleteAccount(
      dependencies,
      account,
      parseInput(deletionRequestSchema, request.body).iban,
    );
    response.clearCookie('session').send(deletedPage(true, localeOf(request)));
  });
}

function addSignInRoutes(router: Router, dependencies: Dependencies): void {
  const { publicUrl } = dependencies.settings;
  // "Lax" keeps the cookies out of a form that another site posts here.
  const cookieOptions: CookieOptions = {
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
  };

  router.get('/delete-account/:provider', asWebPage, async (request, response) => {
    const provider = found(providerSchema.safeParse(request.params.provider).data);
    const verifier = randomSecret();
    const { authorizationUrl } = await startSignIn(
      dependencies,
      { provider, challenge: hashSecret(verifier) },
      `${publicUrl}/signed-in?lang=${localeOf(request)}`,
    );
    response.cookie('verifier', verifier, cookieOptions).redirect(303, authorizationUrl);
  });

  router.get('/signed-in', asWebPage, async (request, response) => {
    const exchange = ticketExchangeSchema.safeParse({
      ...request.query,
      verifier: cookieOf(request, 'verifier'),
    }).data;
    if (!exchange) throw new Refusal('sign_in_failed');

    const locale = localeOf(request);
    const token = await signInBriefly(dependencies, exchange);
    if (token)
      response
        .cookie('session', token, cookieOptions)
        .redirect(303, `confirm-deletion?lang=${locale}`);
    else response.send(deletedPage(false, locale));
  });
}

function cookieOf(request: Request, name: string): string {
  return parseCookies(request.headers.cookie ?? '')[name] ?? '';
}
