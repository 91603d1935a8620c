import { formatMoney } from '@yedina/contract/money';
import type { Product, ProductStatus } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { phrase } from '../../lib/sentences';
import { useLocale } from '../../providers/runtime-context';
import { TappableCard } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Photo } from '../pictures/Photo';
import { StatusPill, type StatusLook } from '../text/StatusPill';
import { Text } from '../text/Text';

const looks: Record<ProductStatus | 'moderated', StatusLook> = {
  draft: { icon: 'edit-2', tone: 'soft' },
  published: { icon: 'eye', tone: 'success' },
  hidden: { icon: 'eye-off', tone: 'warning' },
  moderated: { icon: 'slash', tone: 'error' },
};

/** A product as its seller, or a moderator, sees it in a list. */
export function ProductLine({
  product,
  onPress,
}: {
  product: Product;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const state = product.hiddenReason === null ? product.status : 'moderated';
  const status = t(`products.status_${state}`);
  const price = formatMoney(product.priceMillimes, useLocale());
  const stock =
    product.stock === 0 ? t('market.soldOut') : t('market.inStock', { stock: product.stock });

  return (
    <TappableCard label={phrase(product.title, status, price, stock)} onPress={onPress}>
      <Row>
        <Photo photoKey={product.photoKeys[0]} size="thumbnail" width={72} />
        <Stack grows gap={4}>
          <Text variant="strong" lines={2}>
            {product.title}
          </Text>
          <Text variant="small" tone="soft">{`${price} · ${stock}`}</Text>
          <StatusPill {...looks[state]} label={status} />
        </Stack>
      </Row>
    </TappableCard>
  );
}
