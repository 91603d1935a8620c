import { withNumbersInOrder } from '@yedina/contract/direction';
import { governorateName } from '@yedina/contract/governorates';
import type { Shop } from '@yedina/contract/shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Card, Divider } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { Monogram } from '../../components/pictures/Monogram';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { CartButton } from '../../components/subjects/header-buttons';
import { ProductGrid } from '../../components/subjects/ProductGrid';
import { VerifiedBadge } from '../../components/subjects/ShopCard';
import { CopyableDetail } from '../../components/text/Detail';
import { Rating, useRatingLabel } from '../../components/text/Rating';
import { SectionHeading } from '../../components/text/SectionHeading';
import { StatusPill } from '../../components/text/StatusPill';
import { Text } from '../../components/text/Text';
import { useCatalogue } from '../../hooks/products';
import { useShop } from '../../hooks/shops';
import { sentences } from '../../lib/sentences';
import { describeShipping } from '../../lib/shipping';
import type { ScreenProps } from '../../navigation/routes';
import { useLocale, useUser } from '../../providers/runtime-context';
import { SendProjectButton } from '../business/project-start';
import { SuspensionButton } from '../moderator/shop-rulings';

export function ShopScreen({ route }: ScreenProps<'Shop'>): ReactNode {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const products = useCatalogue({ shopId });
  return (
    <Screen title={t('market.shop')} actions={<CartButton />}>
      <Loaded query={useShop(shopId)}>
        {(shop) => (
          <ProductGrid
            query={products}
            header={<ShopFront shop={shop} />}
            empty={
              <EmptyState
                icon="tag"
                title={t('market.emptyTitle')}
                message={t('market.shopEmptyMessage')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function ShopFront({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const role = useUser()?.role;
  const place = governorateName(shop.governorate, useLocale());
  const shipping = describeShipping(shop.shippingMillimes, t);
  const spoken = sentences(
    shop.name,
    shop.associationName,
    place,
    useRatingLabel(shop),
    shop.description,
    shipping,
  );

  return (
    <>
      <Stack isCentred gap={8} style={{ paddingVertical: 8 }}>
        <Monogram name={shop.name} width={64} />
        <Text variant="display" align="center" isHeading>
          {shop.name}
        </Text>
        <Text tone="soft" align="center">
          {shop.associationName}
        </Text>
        <Rating of={shop} />
        <Row wraps isCentred gap={8}>
          {shop.status === 'verified' && <VerifiedBadge />}
          <StatusPill icon="map-pin" tone="soft" label={place} />
          <StatusPill icon="truck" tone="soft" label={shipping} />
        </Row>
      </Stack>
      <Card>
        <Row isSpread>
          <Text variant="heading" isHeading>
            {t('market.story')}
          </Text>
          <ReadAloud text={spoken} />
        </Row>
        <Text align="script" tone={shop.description ? 'ink' : 'soft'}>
          {shop.description || t('market.noStory')}
        </Text>
        {shop.contact && (
          <>
            <Divider />
            <CopyableDetail
              label={t('market.contact')}
              value={shop.contact}
              shown={withNumbersInOrder(shop.contact)}
            />
          </>
        )}
      </Card>
      {role === 'business' && <SendProjectButton shop={shop} />}
      {role === 'moderator' && <SuspensionButton shop={shop} />}
      <SectionHeading>{t('market.creations')}</SectionHeading>
    </>
  );
}
