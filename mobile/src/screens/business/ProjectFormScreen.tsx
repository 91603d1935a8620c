import { typedAmountSchema, typedCountSchema } from '@yedina/contract/fields';
import { limits } from '@yedina/contract/limits';
import { newProjectSchema, projectTypes, type Project } from '@yedina/contract/project';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { FormFooter } from '../../components/fields/FormFooter';
import { ListPicker } from '../../components/fields/ListPicker';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { Monogram } from '../../components/pictures/Monogram';
import { Detail } from '../../components/text/Detail';
import { useCheckedForm } from '../../hooks/forms';
import { useSendProject } from '../../hooks/projects';
import type { ScreenProps } from '../../navigation/routes';

const { shape } = newProjectSchema;
const projectFormSchema = newProjectSchema.extend({
  quantity: typedCountSchema.pipe(shape.quantity),
  budgetMillimes: typedAmountSchema.pipe(shape.budgetMillimes),
});

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>): ReactNode {
  const { t } = useTranslation();
  const { shopId, shopName } = route.params;
  const form = useCheckedForm(projectFormSchema, {
    shopId,
    title: '',
    type: 'corporate_gift',
    quantity: '',
    budgetMillimes: '',
    brief: '',
  });
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const typeChoices = projectTypes.map((value) => ({ value, label: t(`projects.type_${value}`) }));

  function openSent({ id }: Project): void {
    navigation.popToTop();
    navigation.navigate('Project', { projectId: id });
  }

  return (
    <Screen title={t('projects.new')}>
      <Body>
        <Row>
          <Monogram name={shopName} width={40} />
          <Stack grows>
            <Detail label={t('certificate.workshop')} value={shopName} />
          </Stack>
        </Row>
        <Card gap={16}>
          <TextField
            control={control}
            name="title"
            label={t('projects.title')}
            dictationLimit={limits.titleLength}
          />
          <FieldFrame label={t('projects.type')}>
            <ListPicker
              label={t('projects.type')}
              choices={typeChoices}
              chosen={type.value}
              onChoose={type.onChange}
            />
          </FieldFrame>
          <TextField
            control={control}
            name="quantity"
            label={t('cart.quantity')}
            inputMode="numeric"
            isCode
          />
          <AmountField
            control={control}
            name="budgetMillimes"
            label={t('projects.budget')}
            help={t('projects.wholePrice')}
          />
          <DateField control={control} name="deadline" label={t('projects.deadline')} />
          <TextField
            control={control}
            name="brief"
            label={t('projects.brief')}
            help={t('projects.briefHelp')}
            dictationLimit={limits.descriptionLength}
            multiline
          />
        </Card>
      </Body>
      <FormFooter
        form={form}
        saving={useSendProject()}
        label={t('projects.send')}
        doneText={t('projects.sent')}
        amountOf={({ budgetMillimes }) => budgetMillimes}
        onSaved={openSent}
      />
    </Screen>
  );
}
