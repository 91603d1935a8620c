import type { OrderEventKind } from '@yedina/contract/order';
import { undoneStatuses } from '@yedina/contract/order-moves';
import type { ProjectEventKind } from '@yedina/contract/project';
import type { Transaction } from '../db/database';
import type { ProjectRow } from '../db/project.schema';
import type { NoticeKind } from '../locales/notices';
import type { TextValues } from '../locales/translate';
import { insertInboxItems } from '../repositories/inbox.repository';
import {
  insertProjectEvent,
  lockProject,
  updateProject,
  type ProjectWithSeller,
} from '../repositories/project.repository';
import type { OrderStep } from './order-event.service';

/** One thing happening to one project, which the transaction has locked. */
export interface ProjectStep {
  transaction: Transaction;
  project: ProjectWithSeller;
  userId: string | null;
  note: string | null;
  now: Date;
}

/** Payment is told by the order, and the start of work by its milestone. */
const notices: Record<ProjectEventKind, NoticeKind | null> = {
  sent: 'project_sent',
  quoted: 'project_quoted',
  accepted: 'project_accepted',
  reopened: 'project_reopened',
  paid: null,
  started: null,
  completed: 'project_completed',
  declined: 'project_declined',
  cancelled: 'project_cancelled',
};

/** The only way a project changes, so that no change misses the timeline or the inbox. */
export async function changeProject(
  step: ProjectStep,
  kind: ProjectEventKind,
  changes: Partial<ProjectRow>,
): Promise<void> {
  await updateProject(step.transaction, step.project.id, changes);
  await recordProjectEvent({ ...step, project: { ...step.project, ...changes } }, kind);
}

export async function recordProjectEvent(step: ProjectStep, kind: ProjectEventKind): Promise<void> {
  const { transaction, project, userId, note, now } = step;
  await insertProjectEvent(transaction, {
    projectId: project.id,
    kind,
    quoteMillimes: project.quoteMillimes,
    userId,
    note,
    createdAt: now,
  });
  if (notices[kind])
    await tellOtherSide(step, notices[kind], { amount: project.quoteMillimes ?? 0 });
}

/** Both sides, when neither of them acted. */
export function tellOtherSide(
  { transaction, project, userId: actorId, now }: ProjectStep,
  kind: NoticeKind,
  values: TextValues,
): Promise<void> {
  const item = {
    kind,
    values: { ...values, title: project.title },
    subjectType: 'project',
    subjectId: project.id,
    createdAt: now,
  } as const;
  const readerIds = [project.buyerId, project.sellerId].filter((id) => id !== actorId);
  return insertInboxItems(
    transaction,
    readerIds.map((userId) => ({ ...item, userId })),
  );
}

/** Brings a project into line with what has just happened to its live order. */
export async function followOrderInProject(
  { order, transaction, userId, now }: OrderStep,
  kind: OrderEventKind,
): Promise<void> {
  const project = order.projectId ? await lockProject(transaction, order.projectId) : undefined;
  if (project?.orderId !== order.id || project.status === 'cancelled') return;
  const step = { transaction, project, userId, note: null, now };

  if (kind === 'paid') return recordProjectEvent(step, 'paid');
  if (kind === 'delivered') return changeProject(step, 'completed', { status: 'completed' });
  if (!undoneStatuses.includes(order.status)) return;
  if (order.paidAt) return changeProject(step, 'cancelled', { status: 'cancelled' });
  return changeProject(step, 'reopened', { status: 'quoted', orderId: null });
}
