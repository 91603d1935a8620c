import type { Project } from '@yedina/contract/project';
import type { ProjectStatus } from '@yedina/contract/project-moves';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Stack';
import { ProgressBar } from '../../components/states/ProgressBar';
import { StatusPill, type StatusLook } from '../../components/text/StatusPill';

const looks: Record<ProjectStatus, StatusLook> = {
  sent: { icon: 'send', tone: 'warning' },
  quoted: { icon: 'file-text', tone: 'bronze' },
  accepted: { icon: 'check', tone: 'success' },
  in_progress: { icon: 'scissors', tone: 'bronze' },
  completed: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'slash', tone: 'error' },
  cancelled: { icon: 'x-circle', tone: 'soft' },
};

export function ProjectPills({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wraps gap={8}>
      <StatusPill {...looks[project.status]} label={t(`projects.status_${project.status}`)} />
      {project.isOverdue && (
        <StatusPill icon="alert-triangle" tone="error" label={t('projects.overdue')} />
      )}
    </Row>
  );
}

export function ProjectProgress({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  return (
    project.status === 'in_progress' && (
      <ProgressBar label={t('projects.progress')} percent={project.progressPercent} />
    )
  );
}

export function otherSideOf(project: Project): string {
  return project.party === 'seller' ? project.businessName : project.shopName;
}
