import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@yedina/backend/dependencies';
import { parseInput } from '@yedina/backend/errors/parse-input';
import { jobs } from '@yedina/backend/jobs/jobs';
import { answerErrors } from '@yedina/backend/middlewares/error.middleware';
import { upsertUser } from '@yedina/backend/repositories/user.repository';
import { openSession } from '@yedina/backend/services/session.service';
import { textSchema } from '@yedina/contract/fields';
import { roles } from '@yedina/contract/user';
import { json, Router } from 'express';
import { z } from 'zod';
import type { FakeClock } from './fakes/clock';

const newUserSchema = z.object({ name: textSchema(1, 200), role: z.enum(roles) });
const advanceSchema = z.object({ advanceSeconds: z.number().min(0).max(1e9) });

/** For scripts, and for trying the time rules by hand. */
export function scriptRoutes(dependencies: Dependencies, clock: FakeClock): Router {
  const routes = Router();

  routes.post('/sessions', json(), async (request, response) => {
    const identity = { provider: 'google', subject: randomUUID(), createdAt: clock.now() } as const;
    const user = await upsertUser(
      dependencies.database,
      identity,
      parseInput(newUserSchema, request.body),
    );
    response.status(201).json(await openSession(dependencies, user.id));
  });

  routes.post('/clock', json(), async (request, response) => {
    clock.advance({ seconds: parseInput(advanceSchema, request.body).advanceSeconds });
    for (const job of jobs) await job.run(dependencies);
    response.json({ now: clock.now() });
  });

  return routes.use(answerErrors(dependencies.logger));
}
