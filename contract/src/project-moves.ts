import type { Move } from './moves';

export const projectStatuses = [
  'sent',
  'quoted',
  'accepted',
  'in_progress',
  'completed',
  'declined',
  'cancelled',
] as const;
export type ProjectStatus = (typeof projectStatuses)[number];

export const openProjectStatuses: ProjectStatus[] = ['sent', 'quoted', 'accepted', 'in_progress'];

export const projectActions = ['quote', 'accept', 'post-milestone', 'decline', 'cancel'] as const;
export type ProjectAction = (typeof projectActions)[number];

export interface ProjectFacts {
  status: ProjectStatus;
  isPaid: boolean;
}

/** Who may do what to a project. Once it is accepted, the rest follows from its order. */
export const projectMoves: Move<ProjectAction, ProjectFacts>[] = [
  { action: 'quote', by: ['seller'], from: ['sent', 'quoted'] },
  { action: 'accept', by: ['buyer'], from: ['quoted'] },
  {
    action: 'post-milestone',
    by: ['seller'],
    from: ['accepted', 'in_progress'],
    onlyIf: (project) => project.isPaid,
  },
  { action: 'decline', by: ['seller'], from: ['sent', 'quoted'] },
  { action: 'cancel', by: ['buyer'], from: ['sent', 'quoted'] },
];
