import { formatMoney } from '@yedina/contract/money';
import { type Product, type ProductSummary } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Row, Stack } from '../../components/layout/Stack';
import { ProductCard } from '../../components/subjects/ProductCard';
import { ReviewCard } from '../../components/subjects/ReviewCard';
import { Rating, useRatingLabel } from '../../components/text/Rating';
import { SectionHeading } from '../../components/text/SectionHeading';
import { StatusPill } from '../../components/text/StatusPill';
import { Text } from '../../components/text/Text';
import { useCatalogue } from '../../hooks/products';
import { useReviews } from '../../hooks/reviews';
import { sentences } from '../../lib/sentences';
import { describeShipping } from '../../lib/shipping';
import { useStack } from '../../navigation/hooks';
import { useLocale } from '../../providers/runtime-context';
import { useIsCramped } from '../../theme/styles';
import { cardGap } from '../../theme/theme';

/** `product` is missing until the server answers. The list's `summary` is enough to begin with. */
export function Headline({
  summary,
  product,
}: {
  summary: ProductSummary;
  product?: Product;
}): ReactNode {
  const { t } = useTranslation();
  const { title, stock, shopName } = summary;
  const price = formatMoney(summary.priceMillimes, useLocale());
  const availability = stock === 0 ? t('market.soldOut') : t('market.inStock', { stock });
  const shipping = product && describeShipping(product.shop.shippingMillimes, t);
  const spoken = sentences(
    title,
    price,
    availability,
    shipping,
    product?.description,
    t('market.madeBy', { shop: shopName }),
    useRatingLabel(summary),
  );

  return (
    <Stack gap={8}>
      <Text variant="label" tone="bronze">
        {t(`categories.${summary.category}`)}
      </Text>
      <Row alignsTops>
        <Stack grows>
          <Text variant="title" isHeading>
            {title}
          </Text>
        </Stack>
        {product && <ReadAloud text={spoken} />}
      </Row>
      <Rating of={summary} />
      <Text variant="figure">{price}</Text>
      <Row wraps gap={8}>
        <StatusPill
          icon={stock === 0 ? 'x-circle' : 'check'}
          tone={stock === 0 ? 'error' : 'success'}
          label={availability}
        />
        {shipping && <StatusPill icon="truck" tone="soft" label={shipping} />}
      </Row>
    </Stack>
  );
}

const reviewsShown = 2;

export function LatestReviews({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const shown = useReviews(product.id).data?.slice(0, reviewsShown) ?? [];
  return (
    <>
      <SectionHeading>{t('reviews.title')}</SectionHeading>
      {shown.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {product.ratingCount > shown.length && (
        <Button
          kind="plain"
          label={t('reviews.seeAll')}
          onPress={() => stack.navigate('Reviews', { productId: product.id })}
        />
      )}
    </>
  );
}

const othersShown = 4;

export function MoreFromShop({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const width = useIsCramped() ? '100%' : '50%';
  const { data = [] } = useCatalogue({ shopId: product.shopId, limit: othersShown + 1 });
  const others = data.filter(({ id }) => id !== product.id).slice(0, othersShown);
  if (others.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('market.moreFromShop')}</SectionHeading>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -cardGap / 2 }}>
        {others.map((other) => (
          <View key={other.id} style={{ width, padding: cardGap / 2 }}>
            <ProductCard product={other} />
          </View>
        ))}
      </View>
    </>
  );
}
