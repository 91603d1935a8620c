import type { Page, PageQuery } from '@yedina/contract/page';
import { and, arrayContains, eq, or, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { notes, type NoteRow } from '../db/note.schema';
import type { OrderRow } from '../db/order.schema';
import {
  milestones,
  projectEvents,
  projects,
  type MilestoneRow,
  type ProjectEventRow,
  type ProjectRow,
} from '../db/project.schema';
import { afterCursor, inOrder, newestFirst, toPage } from './paging';
import { onlyRow } from './rows';
import type { Account } from './user.repository';

export type ProjectWithSeller = ProjectRow & { sellerId: string };

export interface FullProject extends ProjectWithSeller {
  order: Pick<OrderRow, 'reference' | 'status' | 'paidAt'> | null;
  events: ProjectEventRow[];
  milestones: MilestoneRow[];
  notes: NoteRow[];
}

export async function insertProject(
  transaction: Transaction,
  project: typeof projects.$inferInsert,
): Promise<ProjectRow> {
  return onlyRow(await transaction.insert(projects).values(project).returning());
}

export async function insertProjectEvent(
  transaction: Transaction,
  event: typeof projectEvents.$inferInsert,
): Promise<void> {
  await transaction.insert(projectEvents).values(event);
}

export async function insertMilestone(
  transaction: Transaction,
  milestone: typeof milestones.$inferInsert,
): Promise<void> {
  await transaction.insert(milestones).values(milestone);
}

export async function updateProject(
  transaction: Transaction,
  projectId: string,
  changes: Partial<ProjectRow>,
): Promise<void> {
  await transaction.update(projects).set(changes).where(eq(projects.id, projectId));
}

export async function findProject(
  database: Queryable,
  projectId: string,
): Promise<FullProject | undefined> {
  const { items } = await listProjects(database, eq(projects.id, projectId), { limit: 1 });
  return items[0];
}

export async function lockProject(
  transaction: Transaction,
  projectId: string,
): Promise<FullProject | undefined> {
  await transaction
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.id, projectId))
    .for('no key update');
  return findProject(transaction, projectId);
}

export function isPartyToProject({ id, shopId }: Account): SQL | undefined {
  return or(eq(projects.buyerId, id), shopId ? eq(projects.shopId, shopId) : undefined);
}

export function listOwnProjects(
  database: Queryable,
  user: Account,
  query: PageQuery,
): Promise<Page<FullProject>> {
  return listProjects(database, isPartyToProject(user), query);
}

export async function isOnProjectOf(
  database: Queryable,
  buyerId: string,
  photoKey: string,
): Promise<boolean> {
  const rows = await database
    .select({ id: milestones.id })
    .from(projects)
    .innerJoin(milestones, eq(milestones.projectId, projects.id))
    .where(and(eq(projects.buyerId, buyerId), arrayContains(milestones.photoKeys, [photoKey])));
  return rows.length > 0;
}

async function listProjects(
  database: Queryable,
  filter: SQL | undefined,
  query: PageQuery,
): Promise<Page<FullProject>> {
  const ordering = newestFirst(projects);
  const rows = await database.query.projects.findMany({
    where: and(filter, afterCursor(ordering, query)),
    orderBy: inOrder(ordering),
    limit: query.limit + 1,
    with: {
      shop: { columns: { ownerId: true } },
      order: { columns: { reference: true, status: true, paidAt: true } },
      events: { orderBy: projectEvents.id },
      milestones: { orderBy: milestones.createdAt },
      notes: { orderBy: notes.id },
    },
  });
  const fullProjects = rows.map(({ shop, ...project }) => ({ ...project, sellerId: shop.ownerId }));
  return toPage(fullProjects, query, (project) => project.createdAt);
}
