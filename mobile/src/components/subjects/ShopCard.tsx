import { governorateName } from '@yedina/contract/governorates';
import type { Shop } from '@yedina/contract/shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { phrase } from '../../lib/sentences';
import { useLocale } from '../../providers/runtime-context';
import { TappableCard } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../pictures/Icon';
import { Monogram } from '../pictures/Monogram';
import { Rating, useRatingLabel } from '../text/Rating';
import { StatusPill } from '../text/StatusPill';
import { Text } from '../text/Text';

interface ShopCardProps {
  shop: Pick<Shop, 'name' | 'associationName' | 'governorate' | 'status'> & Partial<Shop>;
  distance?: string;
  onPress: () => void;
}

export function ShopCard({ shop, distance, onPress }: ShopCardProps): ReactNode {
  const { t } = useTranslation();
  const rated = { ratingAvg: 0, ratingCount: 0, ...shop };
  const place = [governorateName(shop.governorate, useLocale()), distance]
    .filter(Boolean)
    .join(' · ');
  const isVerified = shop.status === 'verified';
  const label = phrase(
    shop.name,
    shop.associationName,
    place,
    useRatingLabel(rated),
    isVerified && t('market.verified'),
  );

  return (
    <TappableCard label={label} onPress={onPress}>
      <Row>
        <Monogram name={shop.name} width={48} />
        <Stack grows gap={4}>
          <Stack gap={0}>
            <Text variant="heading">{shop.name}</Text>
            <Text variant="small" tone="soft">
              {shop.associationName}
            </Text>
            <Text variant="small" tone="soft">
              {place}
            </Text>
          </Stack>
          <Row wraps gap={8}>
            {isVerified && <VerifiedBadge />}
            <Rating of={rated} />
          </Row>
        </Stack>
        <Icon name="chevron-right" tone="soft" />
      </Row>
    </TappableCard>
  );
}

export function VerifiedBadge(): ReactNode {
  const { t } = useTranslation();
  return <StatusPill icon="check-circle" tone="success" label={t('market.verified')} />;
}
