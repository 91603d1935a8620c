import { newNoteSchema } from '@yedina/contract/note';
import { explanationSchema } from '@yedina/contract/order';
import {
  acceptanceSchema,
  newMilestoneSchema,
  newProjectSchema,
  quoteSchema,
} from '@yedina/contract/project';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser, userWithRole } from '../middlewares/session.middleware';
import { listOwnProjects } from '../repositories/project.repository';
import { writeProjectNote } from '../services/note.service';
import {
  acceptQuote,
  endProject,
  postMilestone,
  quoteProject,
  readProject,
  sendProject,
} from '../services/project.service';
import { mapPage } from '../views/page.view';
import { toProject } from '../views/project.view';
import { asCreator, idOf, pageQueryOf } from './request';

export function addProjectRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/projects', async (request, response) => {
    const creator = asCreator(request, userWithRole(request, 'business'));
    response
      .status(201)
      .json(await sendProject(dependencies, creator, parseInput(newProjectSchema, request.body)));
  });

  router.get('/projects', async (request, response) => {
    const user = signedInUser(request);
    const page = await listOwnProjects(dependencies.database, user, pageQueryOf(request));
    response.json(mapPage(page, (project) => toProject(project, user, dependencies.clock.now())));
  });

  router.get('/projects/:id', async (request, response) => {
    response.json(await readProject(dependencies, signedInUser(request), idOf(request)));
  });
  addActionRoutes(router, dependencies);
}

function addActionRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/projects/:id/quote', async (request, response) => {
    response.json(
      await quoteProject(
        dependencies,
        signedInUser(request),
        idOf(request),
        parseInput(quoteSchema, request.body),
      ),
    );
  });

  for (const action of ['decline', 'cancel'] as const) {
    router.post(`/projects/:id/${action}`, async (request, response) => {
      const move = { user: signedInUser(request), projectId: idOf(request), action };
      response.json(
        await endProject(dependencies, move, parseInput(explanationSchema, request.body)),
      );
    });
  }

  router.post('/projects/:id/accept', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    const acceptance = parseInput(acceptanceSchema, request.body);
    response.status(201).json(await acceptQuote(dependencies, creator, idOf(request), acceptance));
  });

  router.post('/projects/:id/milestones', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    const milestone = parseInput(newMilestoneSchema, request.body);
    response.status(201).json(await postMilestone(dependencies, creator, idOf(request), milestone));
  });

  router.post('/projects/:id/notes', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    const note = parseInput(newNoteSchema, request.body);
    response.status(201).json(await writeProjectNote(dependencies, creator, idOf(request), note));
  });
}
