import { addressSchema, type CheckoutMethod } from '@yedina/contract/checkout';
import { limits } from '@yedina/contract/limits';
import type { Address } from '@yedina/contract/order';
import { useEffect, type ReactNode } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../components/controls/rows';
import { TextField } from '../../components/fields/TextField';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/states/Notice';
import { useHasOnlinePayment } from '../../hooks/connection';
import { useCheckedForm } from '../../hooks/forms';
import { useCart, useRuntime, useUser } from '../../providers/runtime-context';

/** The address is kept as it is typed, for this order and the next. */
export function useAddressForm(): UseFormReturn<Address, unknown, Address> {
  const { cart } = useRuntime();
  const user = useUser();
  const form = useCheckedForm(
    addressSchema,
    cart.getState().address ?? {
      name: user?.name ?? '',
      line: '',
      city: '',
      postal: '',
      phone: '',
    },
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => cart.setState({ address: { ...values } }),
      }),
    [form, cart],
  );
  return form;
}

export function AddressFields({
  control,
}: {
  control: Control<Address, unknown, Address>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('checkout.address')}>
      <TextField
        control={control}
        name="name"
        label={t('checkout.recipient')}
        autoComplete="name"
        dictationLimit={limits.nameLength}
      />
      <TextField
        control={control}
        name="line"
        label={t('checkout.street')}
        autoComplete="street-address"
        dictationLimit={limits.streetLength}
      />
      <TextField
        control={control}
        name="city"
        label={t('checkout.city')}
        dictationLimit={limits.titleLength}
      />
      <TextField
        control={control}
        name="postal"
        label={t('checkout.postal')}
        autoComplete="postal-code"
        inputMode="numeric"
        isCode
      />
      <TextField
        control={control}
        name="phone"
        label={t('checkout.phone')}
        help={t('checkout.phoneHelp')}
        autoComplete="tel"
        inputMode="tel"
        isCode
      />
    </Card>
  );
}

export function useChosenMethod(): CheckoutMethod {
  const preferred = useCart((cart) => cart.method);
  return useHasOnlinePayment() ? preferred : 'transfer';
}

const icons = { online: 'credit-card', transfer: 'repeat' } as const;

export function MethodChoice(): ReactNode {
  const { t } = useTranslation();
  const { cart } = useRuntime();
  const chosen = useChosenMethod();
  const hasOnlinePayment = useHasOnlinePayment();
  const methods: CheckoutMethod[] = hasOnlinePayment ? ['online', 'transfer'] : ['transfer'];
  return (
    <Card title={t('checkout.payment')} role="radiogroup">
      {methods.map((method) => (
        <OptionRow
          key={method}
          icon={icons[method]}
          label={t(`orders.method_${method}`)}
          detail={t(`checkout.about_${method}`)}
          isChosen={method === chosen}
          onChoose={() => cart.setState({ method })}
        />
      ))}
      {!hasOnlinePayment && <Notice>{t('checkout.onlineOff')}</Notice>}
    </Card>
  );
}
