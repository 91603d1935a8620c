import type { Order } from '@yedina/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { Footer } from '../../components/layout/Screen';
import { FailureNotice } from '../../components/states/Notice';
import { useCompanyNameCheck } from '../../components/subjects/company-name';
import { AddressFields, MethodChoice, useAddressForm, useChosenMethod } from './delivery-sections';
import { usePlacing, type Terms } from './placing';

interface OrderFormProps {
  totalMillimes: number;
  obstacle?: string | null;
  warnings?: ReactNode;
  onOrder: (terms: Terms) => Promise<Order[]>;
  /** What is being ordered. */
  children: ReactNode;
}

/** Asks where to deliver and how to pay, for a cart or a quote, and then leads on to the payment. */
export function OrderForm({
  totalMillimes,
  obstacle,
  warnings,
  onOrder,
  children,
}: OrderFormProps): ReactNode {
  const { t } = useTranslation();
  const placing = usePlacing(totalMillimes, onOrder);
  const form = useAddressForm();
  const method = useChosenMethod();
  const companyName = useCompanyNameCheck();
  const submit = form.handleSubmit((address) =>
    companyName.check(() => placing.mutate({ address, method })),
  );

  return (
    <>
      <Body>
        {warnings}
        <AddressFields control={form.control} />
        <MethodChoice />
        {children}
      </Body>
      <Footer>
        <FailureNotice error={placing.error} />
        <Button
          label={t(`checkout.submit_${method}`, { total: totalMillimes })}
          onPress={() => void submit()}
          isBusy={placing.isPending}
          disabledBecause={obstacle}
          needsNetwork
        />
      </Footer>
      {companyName.dialog}
    </>
  );
}
