import { limits } from '@yedina/contract/limits';
import type { Order } from '@yedina/contract/order';
import { opinionSchema, reviewEditingDays, type Opinion } from '@yedina/contract/review';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../../components/controls/Tappable';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { FormFooter } from '../../components/fields/FormFooter';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { Photo } from '../../components/pictures/Photo';
import { Star } from '../../components/pictures/Star';
import { Loaded } from '../../components/states/Loaded';
import { starCounts } from '../../components/text/Rating';
import { Text } from '../../components/text/Text';
import { useCheckedForm } from '../../hooks/forms';
import { useOrder } from '../../hooks/orders';
import { useSaveReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/routes';

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reviews.yours')}>
      <Loaded query={useOrder(route.params.orderId)}>
        {(order) => <ReviewForm order={order} productId={route.params.productId} />}
      </Loaded>
    </Screen>
  );
}

function ReviewForm({ order, productId }: { order: Order; productId: string }): ReactNode {
  const { t } = useTranslation();
  const item = order.items.find((line) => line.productId === productId);
  const review = order.reviews.find((written) => written.productId === productId);
  const form = useCheckedForm(opinionSchema, { stars: review?.stars, text: review?.text ?? '' });

  return (
    <>
      <Body>
        <Card gap={16}>
          <Row>
            <Photo photoKey={item?.photoKey} size="thumbnail" width={54} />
            <Text variant="heading" isHeading>
              {item?.title ?? order.shopName}
            </Text>
          </Row>
          <StarsField control={form.control} />
          <TextField
            control={form.control}
            name="text"
            label={t('reviews.text')}
            dictationLimit={limits.reviewLength}
            multiline
          />
        </Card>
        <Text variant="small" tone="soft">
          {t('reviews.howItShows', { days: reviewEditingDays })}
        </Text>
      </Body>
      <FormFooter
        form={form}
        saving={useSaveReview(order.id, productId, review?.id)}
        label={t('reviews.publish')}
        doneText={t('reviews.thanks')}
      />
    </>
  );
}

function StarsField({ control }: { control: Control<Opinion> }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'stars' });
  return (
    <FieldFrame ref={ref} label={t('reviews.rating')} error={error?.message}>
      <Row
        role="radiogroup"
        aria-label={t('reviews.rating')}
        gap={0}
        style={{ justifyContent: 'center' }}
      >
        {starCounts.map((count) => (
          <Tappable
            key={count}
            role="radio"
            label={t('reviews.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={{ alignItems: 'center', justifyContent: 'center' }}
          >
            <Star size={36} isFilled={count <= value} />
          </Tappable>
        ))}
      </Row>
    </FieldFrame>
  );
}
