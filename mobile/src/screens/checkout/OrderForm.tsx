import type { Checkout } from '@yedina/contract/checkout';
import type { Order } from '@yedina/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body, Footer } from '../../components/layout/Screen';
import { FailureNotice } from '../../components/states/Notice';
import { useCompanyNameCheck } from '../../components/subjects/company-name';
import { useStack } from '../../navigation/hooks';
import { AddressFields, MethodChoice, useAddressForm, useChosenMethod } from './delivery-sections';

interface OrderFormProps {
  totalMillimes: number;
  obstacle?: string | null;
  progress: { isPending: boolean; error: Error | null };
  onOrder: (
    terms: Pick<Checkout, 'address' | 'method'>,
    onPlaced: (orders: Order[]) => void,
  ) => void;
  /** What is being ordered. */
  children: ReactNode;
}

/** Asks where to deliver and how to pay, for a cart or a quote, and then leads on to the payment. */
export function OrderForm({
  totalMillimes,
  obstacle,
  progress,
  onOrder,
  children,
}: OrderFormProps): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const form = useAddressForm();
  const method = useChosenMethod();
  const companyName = useCompanyNameCheck();
  const submit = form.handleSubmit((address) =>
    companyName.check(() => onOrder({ address, method }, showPlaced)),
  );

  function showPlaced(orders: Order[]): void {
    const orderIds = orders.map(({ id }) => id);
    stack.popToTop();
    stack.navigate('Placed', { orderIds });
    if (orders.every(({ actions }) => actions.includes('pay')))
      stack.navigate('Payment', { orderIds });
  }

  return (
    <>
      <Body>
        <AddressFields control={form.control} />
        <MethodChoice />
        {children}
      </Body>
      <Footer>
        <FailureNotice error={progress.error} />
        <Button
          label={t(`checkout.submit_${method}`, { total: totalMillimes })}
          onPress={() => void submit()}
          isBusy={progress.isPending}
          disabledBecause={obstacle}
          needsNetwork
        />
      </Footer>
      {companyName.dialog}
    </>
  );
}
