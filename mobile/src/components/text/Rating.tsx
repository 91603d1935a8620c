import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTenths } from '../../lib/numbers';
import { useLocale } from '../../providers/runtime-context';
import { Row } from '../layout/Stack';
import { Star } from '../pictures/Star';
import { Text } from './Text';

interface Rated {
  ratingAvg: number;
  ratingCount: number;
}

/** Null when nobody has rated, since no rating is ever made up. */
export function useRatingLabel(rated: Rated): string | null {
  const { t } = useTranslation();
  const average = formatTenths(rated.ratingAvg, useLocale());
  return rated.ratingCount > 0 ? t('reviews.average', { average, count: rated.ratingCount }) : null;
}

export function Rating({ of: rated, isBrief }: { of: Rated; isBrief?: boolean }): ReactNode {
  const label = useRatingLabel(rated);
  const locale = useLocale();
  if (!label) return null;
  return (
    <Row accessible aria-label={label} gap={4}>
      <Star size={15} isFilled />
      <Text variant="label">{formatTenths(rated.ratingAvg, locale)}</Text>
      {!isBrief && <Text variant="small" tone="soft">{`(${rated.ratingCount})`}</Text>}
    </Row>
  );
}

export const starCounts = [1, 2, 3, 4, 5];

export function Stars({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible aria-label={t('reviews.stars', { count })} gap={4}>
      {starCounts.map((star) => (
        <Star key={star} size={17} isFilled={star <= count} />
      ))}
    </Row>
  );
}
