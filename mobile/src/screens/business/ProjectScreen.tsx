import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { useProject } from '../../hooks/projects';
import type { ScreenProps } from '../../navigation/routes';
import { MainAction, OtherActions } from './project-actions';
import { BriefCard, PriceCard, ProjectHistory, StandingCard } from './project-sections';

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactNode {
  const { t } = useTranslation();
  const query = useProject(route.params.projectId);
  return (
    <Screen title={t('projects.project')}>
      <Loaded query={query}>
        {(project) => (
          <>
            <Body onRefresh={query.refetch}>
              <StandingCard project={project} />
              <PriceCard project={project} />
              <ProjectHistory project={project} />
              <BriefCard project={project} />
              <OtherActions project={project} />
            </Body>
            <MainAction project={project} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
