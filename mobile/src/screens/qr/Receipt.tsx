import { leftToRight } from '@yedina/contract/direction';
import { formatMoney } from '@yedina/contract/money';
import type { QrCharge } from '@yedina/contract/qr-charge';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Card, Divider } from '../../components/layout/Card';
import { Stack } from '../../components/layout/Stack';
import { IconDisc } from '../../components/pictures/IconDisc';
import { Text } from '../../components/text/Text';
import { sentences } from '../../lib/sentences';
import { useDevice, useLocale } from '../../providers/runtime-context';

/** What seller and payer hold side by side: shown, felt, and for the seller also spoken. */
export function Receipt({
  charge,
  isSpokenAtOnce,
}: {
  charge: Pick<QrCharge, 'shopName' | 'amountMillimes' | 'receiptCode'>;
  isSpokenAtOnce?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const amount = formatMoney(charge.amountMillimes, useLocale());
  const code = leftToRight(charge.receiptCode ?? '');
  useEffect(() => haptics.success(), [haptics]);

  return (
    <Card gap={24}>
      <Stack isCentred gap={8} style={{ paddingTop: 16 }}>
        <IconDisc icon="check" tone="success" size={112} />
        <Text variant="display" tone="success" isHeading>
          {t('qr.paid')}
        </Text>
        <Text variant="hero" align="center">
          {amount}
        </Text>
        <Text tone="soft" align="center">
          {charge.shopName}
        </Text>
      </Stack>
      <Divider />
      <Stack isCentred>
        <Stack accessible isCentred gap={0}>
          <Text variant="small" tone="soft">
            {t('qr.receiptCode')}
          </Text>
          <Text variant="figure">{code}</Text>
        </Stack>
        <ReadAloud
          text={sentences(t('qr.paid'), amount, `${t('qr.receiptCode')} ${code}`)}
          isSpokenAtOnce={isSpokenAtOnce}
        />
      </Stack>
    </Card>
  );
}
