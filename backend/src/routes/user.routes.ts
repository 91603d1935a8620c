import { userChangesSchema } from '@yedina/contract/user';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser } from '../middlewares/session.middleware';
import { changeUser } from '../services/user.service';
import { toUser } from '../views/user.view';

export function addUserRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me', (request, response) => {
    response.json(toUser(signedInUser(request), dependencies.settings.publicUrl));
  });

  router.patch('/me', async (request, response) => {
    const user = signedInUser(request);
    response.json(
      await changeUser(dependencies, user.id, parseInput(userChangesSchema, request.body)),
    );
  });
}
