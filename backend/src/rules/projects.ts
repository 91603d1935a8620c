import type { ProjectFacts } from '@yedina/contract/project-moves';
import type { FullProject } from '../repositories/project.repository';

export function projectFactsOf({ status, order }: FullProject): ProjectFacts {
  return { status, isPaid: Boolean(order?.paidAt) };
}
