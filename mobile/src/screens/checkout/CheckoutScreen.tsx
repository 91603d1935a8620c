import type { Address } from '@yedina/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Body, Footer, Screen } from '../../components/layout/Screen';
import { FailureNotice } from '../../components/states/Notice';
import { useCompanyNameCheck } from '../../components/subjects/company-name';
import { MoneyLine } from '../../components/text/Money';
import { useCartObstacle, useCheckOut, useFreshCart } from '../../hooks/cart';
import type { ScreenProps } from '../../navigation/routes';
import { useCart } from '../../providers/runtime-context';
import { parcelsOf, totalOf, type Parcel } from '../../stores/cart.store';
import { EmptyCart } from './CartScreen';
import { AddressFields, MethodChoice, useAddressForm, useChosenMethod } from './delivery-sections';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const lines = useCart((cart) => cart.lines);
  const form = useAddressForm();
  const method = useChosenMethod();
  const obstacle = useCartObstacle();
  const ordering = useCheckOut();
  const companyName = useCompanyNameCheck();
  useFreshCart();

  function order(address: Address): void {
    ordering.mutate(
      { address, method },
      {
        onSuccess: (orders) => {
          const orderIds = orders.map(({ id }) => id);
          navigation.popToTop();
          navigation.navigate('Placed', { orderIds });
          if (orders.every(({ actions }) => actions.includes('pay')))
            navigation.navigate('Payment', { orderIds });
        },
      },
    );
  }

  if (lines.length === 0 && !ordering.isPending && !ordering.isSuccess)
    return (
      <Screen title={t('checkout.title')}>
        <EmptyCart />
      </Screen>
    );
  return (
    <Screen title={t('checkout.title')}>
      <Body>
        <AddressFields control={form.control} />
        <MethodChoice />
        {parcelsOf(lines).map((parcel) => (
          <ParcelSummary key={parcel.shopId} parcel={parcel} />
        ))}
      </Body>
      <Footer>
        <FailureNotice error={ordering.error} />
        <Button
          label={t(`checkout.submit_${method}`, { total: totalOf(lines) })}
          onPress={() =>
            void form.handleSubmit((address) => companyName.check(() => order(address)))()
          }
          isBusy={ordering.isPending}
          disabledBecause={obstacle}
          needsNetwork
        />
      </Footer>
      {companyName.dialog}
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
