import { formatDay } from '@yedina/contract/dates';
import type { Locale } from '@yedina/contract/locale';
import { formatMoney } from '@yedina/contract/money';
import type { Project } from '@yedina/contract/project';
import type { TFunction } from 'i18next';
import { describeLatestNote } from './note-words';
import { phrase, sentences } from './sentences';

/** What happens next and who must act, in words that suit either side. */
export function describeProjectStep({ status, order }: Project, t: TFunction): string {
  if (order?.status === 'awaiting_payment') return t('projects.next_unpaid');
  if (order?.status === 'shipped') return t('projects.next_shipped');
  return t(`projects.next_${status}`);
}

export function describePricePerPiece(
  totalMillimes: number,
  quantity: number,
  t: TFunction,
): string {
  const price = Math.round(totalMillimes / quantity);
  return t(totalMillimes % quantity === 0 ? 'projects.perPiece' : 'projects.aboutPerPiece', {
    price,
  });
}

/** The whole project, for read-aloud. */
export function describeProject(project: Project, t: TFunction, locale: Locale): string {
  const { quoteMillimes, quantity } = project;
  return sentences(
    project.title,
    describeProjectStep(project, t),
    project.events.at(-1)?.note,
    project.status === 'in_progress' &&
      phrase(t('projects.progress'), t('common.percent', { percent: project.progressPercent })),
    project.milestones.at(-1)?.note,
    t('projects.pieces', { count: quantity }),
    t('projects.dueOn', { day: formatDay(project.deadline, locale) }),
    project.isOverdue && t('projects.overdue'),
    phrase(t('projects.budget'), formatMoney(project.budgetMillimes, locale)),
    quoteMillimes !== null &&
      phrase(
        t('projects.quote'),
        formatMoney(quoteMillimes, locale),
        describePricePerPiece(quoteMillimes, quantity, t),
      ),
    project.brief,
    describeLatestNote(project.notes, t),
  );
}
