import type { Project } from '@yedina/contract/project';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { useAcceptQuote, useProject } from '../../hooks/projects';
import type { ScreenProps } from '../../navigation/routes';
import { OrderForm } from '../checkout/OrderForm';
import { PriceCard } from './project-sections';

export function AcceptQuoteScreen({ route }: ScreenProps<'AcceptQuote'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('checkout.title')}>
      <Loaded query={useProject(route.params.projectId)}>
        {(project) => <Acceptance project={project} />}
      </Loaded>
    </Screen>
  );
}

function Acceptance({ project }: { project: Project }): ReactNode {
  const accepting = useAcceptQuote(project.id);
  const quoteMillimes = project.quoteMillimes ?? 0;
  return (
    <OrderForm
      totalMillimes={quoteMillimes}
      onOrder={async (terms) => [await accepting.mutateAsync({ ...terms, quoteMillimes })]}
    >
      <PriceCard project={project} />
    </OrderForm>
  );
}
