import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, TappableCard } from '../../components/layout/Card';
import { Row, Stack } from '../../components/layout/Stack';
import { Photo } from '../../components/pictures/Photo';
import { Notice } from '../../components/states/Notice';
import { ProgressBar } from '../../components/states/ProgressBar';
import { StatusPill } from '../../components/text/StatusPill';
import { Text } from '../../components/text/Text';
import { useUploadProgress } from '../../hooks/drafts';
import { phrase } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import type { Draft } from '../../stores/drafts.store';

/** Work that is still on this phone alone. */
export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const progress = useUploadProgress(draft.id);
  const [photo] = draft.typed.photos;
  const title = draft.typed.title.trim() || t('products.untitled');
  const unsent = t(draft.original ? 'products.changesUnsent' : 'products.onThisPhone');
  const state = draft.isQueued ? t('products.waitingForNetwork') : unsent;

  const summary = (
    <Row>
      <Photo photoKey={photo?.key} fileName={photo?.fileName} size="thumbnail" width={72} />
      <Stack grows gap={8}>
        <Text variant="strong" lines={2}>
          {title}
        </Text>
        {progress === undefined ? (
          <StatusPill
            icon={draft.isQueued ? 'upload-cloud' : 'smartphone'}
            tone="warning"
            label={state}
          />
        ) : (
          <ProgressBar label={t('products.uploading')} percent={Math.round(progress * 100)} />
        )}
      </Stack>
    </Row>
  );

  if (progress !== undefined) return <Card>{summary}</Card>;
  return (
    <TappableCard
      label={phrase(title, state, draft.refusal)}
      onPress={() => stack.navigate('ProductForm', { draftId: draft.id })}
    >
      {summary}
      {draft.refusal && <Notice tone="error">{draft.refusal}</Notice>}
    </TappableCard>
  );
}
