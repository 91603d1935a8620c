import type { PrivateShop } from '@yedina/contract/shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Card } from '../../components/layout/Card';
import { Row, Stack } from '../../components/layout/Stack';
import { IconDisc } from '../../components/pictures/IconDisc';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { Text } from '../../components/text/Text';
import { sentences } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';

export function NoShopYet(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <EmptyState icon="scissors" title={t('seller.noShopTitle')} message={t('seller.noShopMessage')}>
      <Button label={t('shopForm.openTitle')} onPress={() => stack.navigate('ShopForm')} />
    </EmptyState>
  );
}

const looks = {
  draft: { icon: 'edit-2', tone: 'warning' },
  pending: { icon: 'clock', tone: 'warning' },
  suspended: { icon: 'pause-circle', tone: 'error' },
} as const;

/** Where the shop stands with the moderators. Nothing, when all is well. */
export function ShopStanding({ shop }: { shop: PrivateShop }): ReactNode {
  const { t } = useTranslation();
  const { status, statusReason: reason } = shop;
  if (status === 'verified') {
    if (shop.submittedAt) return <Notice>{t('seller.changeWaiting')}</Notice>;
    return reason ? <Notice tone="warning">{t('seller.changeRefused', { reason })}</Notice> : null;
  }

  const title = t(`seller.standing_${status}`);
  const message = t(`seller.about_${status}`);
  const verdict = reason ? t('seller.moderatorSaid', { reason }) : null;
  return (
    <Card>
      <Row>
        <IconDisc {...looks[status]} />
        <Stack grows>
          <Text variant="heading" isHeading>
            {title}
          </Text>
        </Stack>
        <ReadAloud text={sentences(title, message, verdict)} />
      </Row>
      <Text>{message}</Text>
      {verdict && <Notice tone="warning">{verdict}</Notice>}
    </Card>
  );
}
