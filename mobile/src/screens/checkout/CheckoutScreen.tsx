import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { MoneyLine } from '../../components/text/Money';
import { useCartObstacle, useCheckOut, useFreshCart } from '../../hooks/cart';
import { useCart } from '../../providers/runtime-context';
import { parcelsOf, totalOf, type Parcel } from '../../stores/cart.store';
import { EmptyCart } from './CartScreen';
import { OrderForm } from './OrderForm';
import { PriceChange } from './PriceChange';

export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation();
  const lines = useCart((cart) => cart.lines);
  const obstacle = useCartObstacle();
  const ordering = useCheckOut();
  const hasNothingToOrder = lines.length === 0 && !ordering.isPending && !ordering.isSuccess;
  useFreshCart();

  return (
    <Screen title={t('checkout.title')}>
      {hasNothingToOrder ? (
        <EmptyCart />
      ) : (
        <OrderForm
          totalMillimes={totalOf(lines)}
          obstacle={obstacle}
          warnings={lines.map((line) => (
            <PriceChange key={line.productId} line={line} />
          ))}
          onOrder={ordering.mutateAsync}
        >
          {parcelsOf(lines).map((parcel) => (
            <ParcelSummary key={parcel.shopId} parcel={parcel} />
          ))}
        </OrderForm>
      )}
    </Screen>
  );
}

function ParcelSummary({ parcel }: { parcel: Parcel }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={parcel.shopName} gap={8}>
      {parcel.lines.map(({ productId, title, qty, unitMillimes }) => (
        <MoneyLine
          key={productId}
          label={t('orders.timesTitle', { qty, title })}
          millimes={unitMillimes * qty}
        />
      ))}
      <MoneyLine label={t('money.shipping')} millimes={parcel.shippingMillimes} />
    </Card>
  );
}
