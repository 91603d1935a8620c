import type { NewNote } from '@yedina/contract/note';
import { orderSchema, type Order } from '@yedina/contract/order';
import { pageSchema, type Page } from '@yedina/contract/page';
import {
  projectSchema,
  type Acceptance,
  type NewMilestone,
  type NewProject,
  type Project,
  type Quote,
} from '@yedina/contract/project';
import type { Api } from './api';

const projectPageSchema = pageSchema(projectSchema);

export function fetchProjects(api: Api, cursor?: string): Promise<Page<Project>> {
  return api.get(projectPageSchema, '/projects', { cursor });
}

export function fetchProject(api: Api, projectId: string): Promise<Project> {
  return api.get(projectSchema, `/projects/${projectId}`);
}

export function createProject(
  api: Api,
  project: NewProject,
  idempotencyKey: string,
): Promise<Project> {
  return api.post(projectSchema, '/projects', project, idempotencyKey);
}

export type ProjectMove =
  ({ action: 'quote' } & Quote) | { action: 'decline' | 'cancel'; note: string };

export function moveProject(
  api: Api,
  projectId: string,
  { action, ...body }: ProjectMove,
): Promise<Project> {
  return api.post(projectSchema, `/projects/${projectId}/${action}`, body);
}

export function acceptQuote(
  api: Api,
  projectId: string,
  acceptance: Acceptance,
  idempotencyKey: string,
): Promise<Order> {
  return api.post(orderSchema, `/projects/${projectId}/accept`, acceptance, idempotencyKey);
}

export function postMilestone(
  api: Api,
  projectId: string,
  milestone: NewMilestone,
  idempotencyKey: string,
): Promise<Project> {
  return api.post(projectSchema, `/projects/${projectId}/milestones`, milestone, idempotencyKey);
}

export function writeProjectNote(
  api: Api,
  projectId: string,
  note: NewNote,
  idempotencyKey: string,
): Promise<Project> {
  return api.post(projectSchema, `/projects/${projectId}/notes`, note, idempotencyKey);
}
