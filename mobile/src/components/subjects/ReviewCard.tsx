import { formatDay } from '@yedina/contract/dates';
import type { Review } from '@yedina/contract/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActOnReview } from '../../hooks/reviews';
import { useLocale, useUser } from '../../providers/runtime-context';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { DialogButton } from '../dialogs/DialogButton';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Stars } from '../text/Rating';
import { Text } from '../text/Text';

export function ReviewCard({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Card gap={8}>
      <Row isSpread wraps>
        <Stack accessible gap={0}>
          <Text variant="strong">{review.authorName}</Text>
          <Text variant="small" tone="soft">
            {formatDay(review.createdAt, useLocale())}
          </Text>
        </Stack>
        <Stars count={review.stars} />
      </Row>
      {review.text !== '' && <Text align="script">{review.text}</Text>}
      {user && !review.reported && (
        <Row>
          <ActionButton review={review} action="report" />
        </Row>
      )}
      {user && user.role !== 'moderator' && review.reported && (
        <Text variant="small" tone="soft">
          {t('reviews.reported')}
        </Text>
      )}
      {user?.role === 'moderator' && review.reported && (
        <>
          <ActionButton review={review} action="keep" />
          <ActionButton review={review} action="hide" />
        </>
      )}
    </Card>
  );
}

const buttons = {
  report: { kind: 'quiet', icon: 'flag' },
  keep: { kind: 'plain', icon: 'check' },
  hide: { kind: 'danger', icon: 'eye-off' },
} as const;

function ActionButton({
  review,
  action,
}: {
  review: Review;
  action: keyof typeof buttons;
}): ReactNode {
  const { t } = useTranslation();
  const acting = useActOnReview(review.id);
  const label = t(`reviews.${action}`);
  return (
    <DialogButton {...buttons[action]} label={label} subject={review.authorName}>
      {(close) => (
        <ConfirmDialog
          title={label}
          message={t(`reviews.${action}Message`)}
          confirmLabel={t('common.confirm')}
          doneText={t('common.done')}
          onConfirm={() => acting.mutateAsync(action)}
          onClose={close}
        />
      )}
    </DialogButton>
  );
}
