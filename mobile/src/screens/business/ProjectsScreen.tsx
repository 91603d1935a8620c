import { formatDay } from '@yedina/contract/dates';
import { formatMoney } from '@yedina/contract/money';
import type { Project } from '@yedina/contract/project';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Divider, TappableCard } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Footer, Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { InboxButton } from '../../components/subjects/header-buttons';
import { Text } from '../../components/text/Text';
import { useProjects } from '../../hooks/projects';
import { phrase } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import { useLocale, useUser } from '../../providers/runtime-context';
import { otherSideOf, ProjectPills, ProjectProgress } from './project-status';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const isBusiness = useUser()?.role === 'business';
  return (
    <Screen title={t('tabs.Projects')} actions={<InboxButton />}>
      <PagedList
        query={useProjects()}
        renderItem={(project) => <ProjectCard project={project} />}
        empty={
          <EmptyState
            icon="briefcase"
            title={t('projects.emptyTitle')}
            message={t(isBusiness ? 'projects.empty_buyer' : 'projects.empty_seller')}
          />
        }
      />
      {isBusiness && (
        <Footer>
          <Button
            icon="plus"
            label={t('projects.new')}
            onPress={() => stack.navigate('Workshops')}
          />
        </Footer>
      )}
    </Screen>
  );
}

function ProjectCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const stack = useStack();
  const pieces = t('projects.pieces', { count: project.quantity });
  const due = t('projects.dueOn', { day: formatDay(project.deadline, locale) });
  const quote = project.quoteMillimes !== null && formatMoney(project.quoteMillimes, locale);
  const progress =
    project.status === 'in_progress' && t('common.percent', { percent: project.progressPercent });
  const label = phrase(
    project.title,
    t(`projects.status_${project.status}`),
    progress,
    project.isOverdue && t('projects.overdue'),
    otherSideOf(project),
    pieces,
    quote,
    due,
  );

  return (
    <TappableCard
      label={label}
      onPress={() => stack.navigate('Project', { projectId: project.id })}
    >
      <ProjectPills project={project} />
      <Stack gap={0}>
        <Text variant="heading">{project.title}</Text>
        <Text variant="small" tone="soft">
          {otherSideOf(project)}
        </Text>
        <Text variant="small" tone="soft">
          {pieces}
        </Text>
      </Stack>
      <ProjectProgress project={project} />
      <Divider />
      <Row isSpread wraps gap={4}>
        <Text variant="small" tone="soft">
          {due}
        </Text>
        {quote && <Text variant="strong">{quote}</Text>}
      </Row>
    </TappableCard>
  );
}
