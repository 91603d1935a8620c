import { allowedActions } from '@yedina/contract/moves';
import type { Project } from '@yedina/contract/project';
import { openProjectStatuses, projectMoves } from '@yedina/contract/project-moves';
import { dayInTunis } from '@yedina/contract/tunis-time';
import type { FullProject } from '../repositories/project.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf } from '../rules/moves';
import { projectFactsOf } from '../rules/projects';
import { toNote } from './note.view';

export function toProject(project: FullProject, viewer: Account, now: Date): Project {
  const party = partyOf(project, viewer);
  return {
    id: project.id,
    businessId: project.buyerId,
    businessName: project.businessName,
    shopId: project.shopId,
    shopName: project.shopName,
    party,
    actions: allowedActions(projectMoves, projectFactsOf(project), party),
    title: project.title,
    type: project.type,
    quantity: project.quantity,
    budgetMillimes: project.budgetMillimes,
    deadline: project.deadline,
    isOverdue: openProjectStatuses.includes(project.status) && project.deadline < dayInTunis(now),
    brief: project.brief,
    status: project.status,
    quoteMillimes: project.quoteMillimes,
    orderId: project.orderId,
    order: project.order && { reference: project.order.reference, status: project.order.status },
    progressPercent: project.milestones.at(-1)?.percent ?? 0,
    milestones: project.milestones.map((milestone) => ({
      ...milestone,
      createdAt: milestone.createdAt.toISOString(),
    })),
    events: project.events.map(({ kind, quoteMillimes, note, createdAt }) => ({
      kind,
      quoteMillimes,
      note,
      createdAt: createdAt.toISOString(),
    })),
    notes: project.notes.map(toNote),
    createdAt: project.createdAt.toISOString(),
  };
}
