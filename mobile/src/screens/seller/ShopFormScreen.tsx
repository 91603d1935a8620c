import { limits } from '@yedina/contract/limits';
import type { PrivateShop } from '@yedina/contract/shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { FormFooter } from '../../components/fields/FormFooter';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { Notice } from '../../components/states/Notice';
import { useCheckedForm } from '../../hooks/forms';
import { useDashboard, useSaveShop } from '../../hooks/shops';
import { shopFormSchema, typedShopOf } from '../../lib/shop-form';
import { useLocale } from '../../providers/runtime-context';
import { PlaceCard } from './PlaceCard';

export function ShopFormScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDashboard();
  return (
    <Screen title={t(query.data ? 'shopForm.editTitle' : 'shopForm.openTitle')}>
      <Loaded query={query} waitsForRefresh>
        {(dashboard) => <ShopForm shop={dashboard?.shop} />}
      </Loaded>
    </Screen>
  );
}

function ShopForm({ shop }: { shop?: PrivateShop }): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(shopFormSchema, typedShopOf(shop, useLocale()));
  const { control } = form;
  const status = shop?.status ?? 'draft';

  return (
    <>
      <Body>
        {status === 'draft' && shop?.statusReason && (
          <Notice tone="warning">{t('seller.moderatorSaid', { reason: shop.statusReason })}</Notice>
        )}
        <Card title={t('shopForm.identity')}>
          <TextField
            control={control}
            name="name"
            label={t('shopForm.name')}
            dictationLimit={limits.titleLength}
          />
          <TextField
            control={control}
            name="description"
            label={t('shopForm.story')}
            help={t('shopForm.storyHelp')}
            dictationLimit={limits.descriptionLength}
            multiline
          />
          <TextField
            control={control}
            name="contact"
            label={t('shopForm.contact')}
            help={t('shopForm.contactHelp')}
            autoCapitalize="none"
            isCode
          />
        </Card>
        <Card title={t('shopForm.association')}>
          <TextField
            control={control}
            name="associationName"
            label={t('shopForm.associationName')}
            dictationLimit={limits.nameLength}
          />
          <TextField
            control={control}
            name="registrationNumber"
            label={t('shopForm.registration')}
            help={t('shopForm.registrationHelp')}
            autoCapitalize="characters"
            isCode
          />
        </Card>
        <PlaceCard control={control} />
        <Card title={t('shopForm.money')}>
          <TextField
            control={control}
            name="iban"
            label={t('money.ribOrIban')}
            help={t('shopForm.ibanHelp')}
            autoCapitalize="characters"
            isCode
          />
          <AmountField
            control={control}
            name="shippingMillimes"
            label={t('shopForm.shipping')}
            help={t('shopForm.shippingHelp', { most: limits.shippingMillimes })}
          />
        </Card>
        {status === 'verified' && <Notice>{t('shopForm.changesWait')}</Notice>}
      </Body>
      <FormFooter
        form={form}
        saving={useSaveShop(shop?.id)}
        label={t(status === 'draft' ? 'shopForm.submit' : 'common.save')}
        doneText={t('common.saved')}
      />
    </>
  );
}
