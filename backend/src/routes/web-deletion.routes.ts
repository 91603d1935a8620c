import { providerSchema, ticketExchangeSchema } from '@yedina/contract/auth';
import { deletionRequestSchema } from '@yedina/contract/deletion';
import { parse as parseCookies } from 'cookie';
import { urlencoded, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { found, Refusal } from '../errors/refusal';
import { hashSecret, randomSecret } from '../lib/secrets';
import { asWebPage } from '../middlewares/error.middleware';
import { deletedPage, deletionConfirmPage, deletionPage } from '../pages/deletion.page';
import { findAccountByIdentity } from '../repositories/user.repository';
import { deleteAccount } from '../services/deletion.service';
import { exchangeTicket, proveIdentity, startSignIn } from '../services/sign-in.service';
import { localeOf } from './request';

/** Deletion without the app. The browser signs in as a phone does, with its verifier in a cookie. */
export function addWebDeletionRoutes(router: Router, dependencies: Dependencies): void {
  const { database, settings } = dependencies;

  router.get('/delete-account', asWebPage, (request, response) => {
    const { ticket } = request.query;
    const locale = localeOf(request);
    response.send(
      typeof ticket === 'string'
        ? deletionConfirmPage(ticket, locale)
        : deletionPage(settings.operator, locale),
    );
  });

  router.get('/delete-account/:provider', asWebPage, async (request, response) => {
    const provider = found(providerSchema.safeParse(request.params.provider).data);
    const verifier = randomSecret();
    const returnUrl = `${settings.publicUrl}/delete-account?lang=${localeOf(request)}`;
    const { authorizationUrl } = await startSignIn(
      dependencies,
      { provider, challenge: hashSecret(verifier) },
      returnUrl,
    );
    response.cookie('verifier', verifier, {
      httpOnly: true,
      sameSite: 'lax',
      secure: settings.publicUrl.startsWith('https:'),
    });
    response.redirect(303, authorizationUrl);
  });

  router.post('/delete-account', asWebPage, urlencoded(), async (request, response) => {
    const { iban } = parseInput(deletionRequestSchema, request.body);
    const { verifier } = parseCookies(request.headers.cookie ?? '');
    const exchange = ticketExchangeSchema.safeParse({ ...request.body, verifier }).data;
    if (!exchange) throw new Refusal('sign_in_failed');

    const token = await exchangeTicket(dependencies, exchange);
    const { subject } = await proveIdentity(dependencies, token);
    const account = await findAccountByIdentity(database, token.provider, subject);
    if (account) await deleteAccount(dependencies, account, iban);
    response.clearCookie('verifier').send(deletedPage(account !== undefined, localeOf(request)));
  });
}
