import { formatDay } from '@yedina/contract/dates';
import type { Milestone, Project } from '@yedina/contract/project';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { Row, Stack } from '../../components/layout/Stack';
import { Photo } from '../../components/pictures/Photo';
import { Notice } from '../../components/states/Notice';
import { HistoryCard } from '../../components/subjects/HistoryCard';
import { OrderLink } from '../../components/subjects/OrderLink';
import { Detail } from '../../components/text/Detail';
import { Money } from '../../components/text/Money';
import { Text } from '../../components/text/Text';
import {
  describePricePerPiece,
  describeProject,
  describeProjectStep,
} from '../../lib/project-words';
import { useStack } from '../../navigation/hooks';
import { useLocale } from '../../providers/runtime-context';
import { otherSideOf, ProjectPills, ProjectProgress } from './project-status';

export function StandingCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { orderId, order } = project;
  return (
    <Card>
      <Row alignsTops>
        <Stack grows gap={0}>
          <Text variant="title" isHeading>
            {project.title}
          </Text>
          <Text tone="soft">{otherSideOf(project)}</Text>
        </Stack>
        <ReadAloud text={describeProject(project, t, useLocale())} />
      </Row>
      <ProjectPills project={project} />
      <Text>{describeProjectStep(project, t)}</Text>
      <ProjectProgress project={project} />
      {orderId && order && <OrderLink orderId={orderId} orderReference={order.reference} />}
    </Card>
  );
}

export function PriceCard({
  project: { budgetMillimes, quoteMillimes, quantity, status },
}: {
  project: Project;
}): ReactNode {
  const { t } = useTranslation();
  const excess = (quoteMillimes ?? 0) - budgetMillimes;

  const price = (label: string, millimes: number, tone: 'ink' | 'bronze'): ReactNode => (
    <Stack accessible gap={0} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="label" tone="soft">
        {label}
      </Text>
      <Money millimes={millimes} variant="lead" tone={tone} />
      <Text variant="small" tone="soft">
        {describePricePerPiece(millimes, quantity, t)}
      </Text>
    </Stack>
  );

  return (
    <Card>
      <Row wraps alignsTops>
        {price(t('projects.budget'), budgetMillimes, 'ink')}
        {quoteMillimes !== null && price(t('projects.quote'), quoteMillimes, 'bronze')}
      </Row>
      {status === 'quoted' && excess > 0 && (
        <Notice tone="warning">{t('projects.overBudget', { excess })}</Notice>
      )}
    </Card>
  );
}

export function BriefCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('projects.request')}>
      <Detail
        label={t(`projects.type_${project.type}`)}
        value={t('projects.pieces', { count: project.quantity })}
      />
      <Detail label={t('projects.deadline')} value={formatDay(project.deadline, useLocale())} />
      {project.brief !== '' && <Text align="script">{project.brief}</Text>}
    </Card>
  );
}

export function ProjectHistory({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const events = project.events.map(({ kind, quoteMillimes, note, createdAt }) => ({
    title: t(`projects.event_${kind}`, { amount: quoteMillimes ?? 0 }),
    quote: note,
    createdAt,
  }));
  const milestones = project.milestones.map((milestone) => ({
    title: t('projects.milestoneAt', { percent: milestone.percent }),
    quote: milestone.note,
    createdAt: milestone.createdAt,
    extra: milestone.photoKeys.length > 0 && (
      <MilestonePhotos title={project.title} milestone={milestone} />
    ),
  }));
  return <HistoryCard subject="project" of={project} entries={[...events, ...milestones]} />;
}

function MilestonePhotos({
  title,
  milestone: { photoKeys },
}: {
  title: string;
  milestone: Milestone;
}): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Row wraps gap={8}>
      {photoKeys.map((photoKey, index) => (
        <Tappable
          key={photoKey}
          label={t('photos.enlarge', { number: index + 1 })}
          onPress={() =>
            stack.navigate('PhotoViewer', { title, photoKeys, index, isPrivate: true })
          }
        >
          <Photo photoKey={photoKey} size="thumbnail" width={84} isPrivate />
        </Tappable>
      ))}
    </Row>
  );
}
