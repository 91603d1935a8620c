import { typedCountSchema } from '@yedina/contract/fields';
import { limits } from '@yedina/contract/limits';
import { newMilestoneSchema } from '@yedina/contract/project';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormFooter } from '../../components/fields/FormFooter';
import { PhotosField } from '../../components/fields/PhotosField';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ProgressBar } from '../../components/states/ProgressBar';
import { useCheckedForm } from '../../hooks/forms';
import { usePostMilestone } from '../../hooks/projects';
import type { ScreenProps } from '../../navigation/routes';
import type { DraftPhoto } from '../../stores/drafts.store';

const { shape } = newMilestoneSchema;
const milestoneFormSchema = z.object({
  percent: z
    .string()
    .transform((typed) => typed.replace(/[%٪]/, ''))
    .pipe(typedCountSchema)
    .pipe(shape.percent),
  note: shape.note,
  photos: z.array(z.custom<DraftPhoto>()),
});

export function MilestoneFormScreen({ route }: ScreenProps<'MilestoneForm'>): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(milestoneFormSchema, { percent: '', note: '', photos: [] });
  const { control } = form;
  const [progress, setProgress] = useState(0);
  const posting = usePostMilestone(route.params.projectId, setProgress);
  return (
    <Screen title={t('projects.do_post-milestone')}>
      <Body>
        <Card gap={16}>
          <TextField
            control={control}
            name="percent"
            label={t('projects.percentDone')}
            help={t('projects.percentHelp')}
            inputMode="numeric"
            isCode
          />
          <TextField
            control={control}
            name="note"
            label={t('common.optionalNote')}
            dictationLimit={limits.reasonLength}
            multiline
          />
          <PhotosField control={control} name="photos" most={limits.photosPerProduct} />
          {posting.isPending && (
            <ProgressBar label={t('products.uploading')} percent={Math.round(progress * 100)} />
          )}
        </Card>
      </Body>
      <FormFooter
        form={form}
        saving={posting}
        label={t('notes.send')}
        doneText={t('common.done')}
      />
    </Screen>
  );
}
