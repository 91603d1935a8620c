import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { Card, Divider } from '../../components/layout/Card';
import { Footer, Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { MoneyLine } from '../../components/text/Money';
import { useCartObstacle, useFreshCart } from '../../hooks/cart';
import { useOpenMain } from '../../navigation/hooks';
import { useCart, useRuntime } from '../../providers/runtime-context';
import { parcelsOf, totalOf } from '../../stores/cart.store';
import { openSignedIn } from '../../stores/session.store';
import { CartLineRow } from './CartLineRow';

export function CartScreen(): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useCart(({ lines }) => lines.length === 0);
  return <Screen title={t('cart.title')}>{isEmpty ? <EmptyCart /> : <FilledCart />}</Screen>;
}

export function EmptyCart(): ReactNode {
  const { t } = useTranslation();
  const openMain = useOpenMain();
  return (
    <Body>
      <EmptyState icon="shopping-bag" title={t('cart.emptyTitle')} message={t('cart.emptyMessage')}>
        <Button label={t('market.browse')} onPress={() => openMain('Home')} />
      </EmptyState>
    </Body>
  );
}

function FilledCart(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const lines = useCart((cart) => cart.lines);
  const parcels = parcelsOf(lines);
  useFreshCart();

  return (
    <>
      <Body>
        {parcels.map((parcel) => (
          <Card key={parcel.shopId} title={parcel.shopName}>
            {parcel.lines.map((line) => (
              <CartLineRow key={line.productId} line={line} />
            ))}
            <Divider />
            <MoneyLine label={t('money.shipping')} millimes={parcel.shippingMillimes} />
          </Card>
        ))}
        {parcels.length > 1 && <Notice>{t('cart.oneOrderPerShop')}</Notice>}
      </Body>
      <Footer>
        <MoneyLine label={t('money.total')} millimes={totalOf(lines)} isTotal />
        <Button
          label={t('cart.checkOut')}
          onPress={() => openSignedIn(session, { name: 'Checkout' })}
          disabledBecause={useCartObstacle()}
          needsNetwork
        />
      </Footer>
    </>
  );
}
