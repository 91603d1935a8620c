import { typedAmountSchema } from '@yedina/contract/fields';
import { limits } from '@yedina/contract/limits';
import { formatAmount, readAmount } from '@yedina/contract/money';
import { quoteSchema, type Project } from '@yedina/contract/project';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { FormFooter } from '../../components/fields/FormFooter';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { Text } from '../../components/text/Text';
import { useCheckedForm } from '../../hooks/forms';
import { useMoveProject, useProject } from '../../hooks/projects';
import type { ScreenProps } from '../../navigation/routes';
import { useLocale } from '../../providers/runtime-context';
import type { ProjectMove } from '../../services/projects';
import { PriceCard } from './project-sections';

const quoteFormSchema = quoteSchema
  .extend({ quoteMillimes: typedAmountSchema.pipe(quoteSchema.shape.quoteMillimes) })
  .transform((quote): ProjectMove => ({ ...quote, action: 'quote' }));

export function QuoteFormScreen({ route }: ScreenProps<'QuoteForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('projects.yourQuote')}>
      <Loaded query={useProject(route.params.projectId)}>
        {(project) => <QuoteForm project={project} />}
      </Loaded>
    </Screen>
  );
}

function QuoteForm({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useCheckedForm(quoteFormSchema, {
    quoteMillimes: project.quoteMillimes ? formatAmount(project.quoteMillimes, locale) : '',
    note: '',
  });
  const { control } = form;
  const typed = readAmount(useWatch({ control, name: 'quoteMillimes' }));
  const quoteMillimes = 'millimes' in typed ? typed.millimes : null;

  return (
    <>
      <Body>
        <Card title={project.title}>
          <Text tone="soft">{t('projects.pieces', { count: project.quantity })}</Text>
          <AmountField
            control={control}
            name="quoteMillimes"
            label={t('projects.totalPrice')}
            help={t('projects.wholePrice')}
          />
          <TextField
            control={control}
            name="note"
            label={t('common.optionalNote')}
            dictationLimit={limits.reasonLength}
            multiline
          />
        </Card>
        <PriceCard project={{ ...project, quoteMillimes, status: 'quoted' }} />
      </Body>
      <FormFooter
        form={form}
        saving={useMoveProject(project.id)}
        label={t('projects.sendQuote')}
        doneText={t('common.done')}
        amountOf={() => quoteMillimes ?? 0}
      />
    </>
  );
}
