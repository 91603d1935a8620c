import { leftToRight, withNumbersInOrder } from '@yedina/contract/direction';
import { governorateName } from '@yedina/contract/governorates';
import { formatIban } from '@yedina/contract/iban';
import type { PrivateShop } from '@yedina/contract/shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/states/Notice';
import { Detail } from '../../components/text/Detail';
import { Text } from '../../components/text/Text';
import { useLocale } from '../../providers/runtime-context';
import { SuspensionButton, VerdictButtons } from './shop-rulings';

/** All that a moderator needs in order to rule on a shop. */
export function ShopCase({ shop }: { shop: PrivateShop }): ReactNode {
  const { t } = useTranslation();
  const { requestedAssociationName, requestedIban, registrationNumber } = shop;
  return (
    <Card title={shop.name || t('moderator.closedShop')}>
      <Detail label={t('shopForm.association')} value={shop.associationName} />
      {requestedAssociationName && (
        <Notice tone="warning">
          {t('moderator.newAssociation', { name: requestedAssociationName })}
        </Notice>
      )}
      <Detail
        label={t('moderator.registration')}
        value={registrationNumber ? leftToRight(registrationNumber) : t('account.notGiven')}
      />
      <Detail label={t('money.iban')} value={leftToRight(formatIban(shop.iban))} />
      {requestedIban && (
        <Notice tone="warning">
          {t('moderator.newIban', { iban: formatIban(requestedIban) })}
        </Notice>
      )}
      <Detail
        label={t('places.governorate')}
        value={governorateName(shop.governorate, useLocale())}
      />
      {shop.contact && (
        <Detail label={t('market.contact')} value={withNumbersInOrder(shop.contact)} />
      )}
      {shop.description !== '' && (
        <Text align="script" tone="soft">
          {shop.description}
        </Text>
      )}
      {shop.statusReason && (
        <Notice>{t('seller.moderatorSaid', { reason: shop.statusReason })}</Notice>
      )}
      {/* An edit that arrives while the dialog is open closes it, so that it is read first. */}
      {shop.submittedAt && <VerdictButtons key={shop.submittedAt} shop={shop} />}
      {shop.status === 'suspended' && <SuspensionButton shop={shop} />}
    </Card>
  );
}
