import { deletionRequestSchema } from '@yedina/contract/deletion';
import { userChangesSchema } from '@yedina/contract/user';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser } from '../middlewares/session.middleware';
import { getOpenMatters } from '../repositories/open-matters.repository';
import { deleteAccount } from '../services/deletion.service';
import { changeUser, describeUser } from '../services/user.service';

export function addUserRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me', async (request, response) => {
    response.json(await describeUser(dependencies, signedInUser(request)));
  });

  router.patch('/me', async (request, response) => {
    const { id } = signedInUser(request);
    const account = await changeUser(dependencies, id, parseInput(userChangesSchema, request.body));
    response.json(await describeUser(dependencies, account));
  });

  router.get('/me/open-matters', async (request, response) => {
    response.json(await getOpenMatters(dependencies.database, signedInUser(request)));
  });

  router.delete('/me', async (request, response) => {
    const user = signedInUser(request);
    await deleteAccount(dependencies, user, parseInput(deletionRequestSchema, request.body).iban);
    response.status(204).end();
  });
}
