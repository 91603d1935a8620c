import { limits } from '@yedina/contract/limits';
import { isListed, type Product } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { Footer, Screen } from '../../components/layout/Screen';
import { isGone, NoData, RefreshFailure } from '../../components/states/Loaded';
import { CartButton } from '../../components/subjects/header-buttons';
import { ShopCard } from '../../components/subjects/ShopCard';
import { SectionHeading } from '../../components/text/SectionHeading';
import { Text } from '../../components/text/Text';
import { useListedProduct, useProduct } from '../../hooks/products';
import { useStack } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useCart, useRuntime, useUser } from '../../providers/runtime-context';
import { addToCart } from '../../stores/cart.store';
import { ProductModeration } from '../moderator/ProductModeration';
import { FavouriteButton } from './FavouriteButton';
import { PhotoPager } from './PhotoPager';
import { Headline, LatestReviews, MoreFromShop } from './product-sections';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  const { t } = useTranslation();
  const { productId } = route.params;
  const query = useProduct(productId);
  const listed = useListedProduct(productId);
  const product = isGone(query) ? undefined : query.data;
  const summary = isGone(query) ? undefined : (product ?? listed);

  return (
    <Screen
      title={summary?.shopName ?? t('market.product')}
      actions={
        <>
          <FavouriteButton productId={productId} />
          <CartButton />
        </>
      }
    >
      <Body cover={summary && <PhotoPager product={summary} />} onRefresh={query.refetch}>
        {summary && <Headline summary={summary} product={product} />}
        {product && <RefreshFailure query={query} />}
        {product ? (
          <Details product={product} />
        ) : (
          <NoData query={query} skeleton={summary ? 'cards' : 'photo'} />
        )}
      </Body>
      {product && (
        <Footer>
          <MainAction product={product} />
        </Footer>
      )}
    </Screen>
  );
}

function Details({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const isModerator = useUser()?.role === 'moderator';
  return (
    <>
      {product.description !== '' && <Text align="script">{product.description}</Text>}
      {isModerator && <ProductModeration product={product} />}
      <SectionHeading>{t('market.maker')}</SectionHeading>
      <ShopCard
        shop={product.shop}
        onPress={() => stack.push('Shop', { shopId: product.shopId })}
      />
      {product.ratingCount > 0 && <LatestReviews product={product} />}
      <MoreFromShop product={product} />
    </>
  );
}

function MainAction({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { cart } = useRuntime();
  const stack = useStack();
  const lines = useCart((state) => state.lines);
  const isOwn = useUser()?.id === product.shop.ownerId;

  function add(): void {
    addToCart(cart, product);
    stack.navigate('Cart');
  }

  function obstacle(): string | null {
    if (!isListed(product)) return t('market.notOnSale');
    if (product.stock === 0) return t('market.soldOutWhy');
    return lines.length >= limits.checkoutLines
      ? t('cart.full', { most: limits.checkoutLines })
      : null;
  }

  if (isOwn)
    return (
      <Button
        icon="edit-2"
        label={t('products.edit')}
        onPress={() => stack.navigate('ProductForm', { productId: product.id })}
      />
    );
  if (lines.some((line) => line.productId === product.id)) {
    return (
      <Button
        kind="plain"
        icon="check"
        label={t('cart.alreadyIn')}
        onPress={() => stack.navigate('Cart')}
      />
    );
  }
  return (
    <Button icon="shopping-bag" label={t('cart.add')} onPress={add} disabledBecause={obstacle()} />
  );
}
