import { formatMoney } from '@yedina/contract/money';
import type { ProductSummary } from '@yedina/contract/product';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { phrase } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import { useLocale } from '../../providers/runtime-context';
import { cardSurface, themedStyles } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Tappable } from '../controls/Tappable';
import { Stack } from '../layout/Stack';
import { Photo } from '../pictures/Photo';
import { Rating, useRatingLabel } from '../text/Rating';
import { Text } from '../text/Text';

/** Room for four Arabic lines. Cards of unequal height can overlap when FlashList reorders them. */
const wordsHeight = 112;

export const ProductCard = memo(function ProductCard({
  product,
}: {
  product: ProductSummary;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stack = useStack();
  const { fontScale } = useWindowDimensions();
  const price = formatMoney(product.priceMillimes, useLocale());
  const soldOut = product.stock === 0 && t('market.soldOut');
  const label = phrase(
    product.title,
    price,
    t('market.madeBy', { shop: product.shopName }),
    useRatingLabel(product),
    soldOut,
  );

  return (
    <Tappable
      label={label}
      onPress={() => stack.push('Product', { productId: product.id })}
      style={styles.card}
    >
      <View>
        <Photo photoKey={product.photoKeys[0]} size="card" />
        {soldOut && (
          <View style={[styles.tag, styles.soldOut]}>
            <Text variant="label" tone="inverse">
              {soldOut}
            </Text>
          </View>
        )}
        {product.ratingCount > 0 && (
          <View style={[styles.tag, styles.rating]}>
            <Rating of={product} isBrief />
          </View>
        )}
      </View>
      <Stack gap={4} style={[styles.words, { minHeight: wordsHeight * fontScale }]}>
        <Stack gap={0}>
          <Text variant="small" tone="soft" lines={1}>
            {product.shopName}
          </Text>
          <Text lines={2}>{product.title}</Text>
        </Stack>
        <Text variant="strong" tone="bronze">
          {price}
        </Text>
      </Stack>
    </Tappable>
  );
});

const useStyles = themedStyles((theme) => ({
  card: { ...cardSurface(theme), flexGrow: 1, overflow: 'hidden' },
  words: { flexGrow: 1, justifyContent: 'space-between', marginHorizontal: 12, marginVertical: 8 },
  tag: {
    position: 'absolute',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  soldOut: { top: 8, start: 8, backgroundColor: theme.colours.ink },
  rating: { bottom: 8, end: 8, backgroundColor: theme.colours.card },
}));
