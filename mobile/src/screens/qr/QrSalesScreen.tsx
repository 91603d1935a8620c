import { formatMoment } from '@yedina/contract/dates';
import { leftToRight } from '@yedina/contract/direction';
import { formatMoney } from '@yedina/contract/money';
import type { QrCharge } from '@yedina/contract/qr-charge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TappableCard } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { Detail } from '../../components/text/Detail';
import { Money } from '../../components/text/Money';
import { Text } from '../../components/text/Text';
import { useQrSales, useQrTakings } from '../../hooks/qr-charges';
import { phrase } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import { useLocale } from '../../providers/runtime-context';

export function QrSalesScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const takings = useQrTakings().data;
  const total = takings && takings.count > 0 && (
    <Stack accessible isCentred gap={0}>
      <Money millimes={takings.totalMillimes} variant="hero" tone="bronze" align="center" />
      <Text tone="soft">{t('qr.sales', { count: takings.count })}</Text>
    </Stack>
  );

  return (
    <Screen title={t('qr.todaysSales')}>
      <PagedList
        query={useQrSales()}
        header={total}
        renderItem={(charge) => <SaleCard charge={charge} />}
        empty={
          <EmptyState icon="grid" title={t('qr.noSalesTitle')} message={t('qr.noSalesMessage')}>
            <Button label={t('qr.nextSale')} onPress={stack.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function SaleCard({ charge }: { charge: QrCharge }): ReactNode {
  const stack = useStack();
  const locale = useLocale();
  const { orderId } = charge;
  const amount = formatMoney(charge.amountMillimes, locale);
  const code = leftToRight(charge.receiptCode ?? '');
  const moment = formatMoment(charge.paidAt ?? charge.expiresAt, locale);
  return (
    <TappableCard
      label={phrase(amount, moment, code)}
      onPress={() => orderId && stack.navigate('Order', { orderId })}
    >
      <Row isSpread wraps>
        <Detail label={moment} value={code} />
        <Text variant="lead">{amount}</Text>
      </Row>
    </TappableCard>
  );
}
