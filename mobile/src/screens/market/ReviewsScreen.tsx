import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { ReviewCard } from '../../components/subjects/ReviewCard';
import { useReviews } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/routes';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reviews.title')}>
      <PagedList
        query={useReviews(route.params.productId)}
        renderItem={(review) => <ReviewCard key={review.id} review={review} />}
        empty={
          <EmptyState
            icon="star"
            title={t('reviews.emptyTitle')}
            message={t('reviews.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
