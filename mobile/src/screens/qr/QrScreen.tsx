import { limits } from '@yedina/contract/limits';
import { readAmount } from '@yedina/contract/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useLargeAmountCheck } from '../../components/dialogs/large-amount';
import { Body } from '../../components/layout/Body';
import { Footer, Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { Loaded } from '../../components/states/Loaded';
import { FailureNotice } from '../../components/states/Notice';
import { Money } from '../../components/text/Money';
import { Text } from '../../components/text/Text';
import { useHasOnlinePayment } from '../../hooks/connection';
import { useAnnouncement } from '../../hooks/feedback';
import { useOpenQrCharge } from '../../hooks/qr-charges';
import { useDashboard } from '../../hooks/shops';
import { afterKey } from '../../lib/keypad';
import { moneyInWords } from '../../lib/spoken-form';
import { useStack } from '../../navigation/hooks';
import { NoShopYet, ShopStanding } from '../seller/shop-standing';
import { Keypad } from './Keypad';
import { QrUnavailable } from './QrUnavailable';

export function QrScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const query = useDashboard();
  const salesButton = query.data && (
    <IconButton icon="list" label={t('qr.todaysSales')} onPress={() => stack.navigate('QrSales')} />
  );

  return (
    <Screen title={t('qr.title')} actions={salesButton}>
      {useHasOnlinePayment() ? (
        <Loaded query={query}>
          {(dashboard) =>
            dashboard?.shop.status === 'verified' ? (
              <AmountEntry />
            ) : (
              <Body>{dashboard ? <ShopStanding shop={dashboard.shop} /> : <NoShopYet />}</Body>
            )
          }
        </Loaded>
      ) : (
        <QrUnavailable />
      )}
    </Screen>
  );
}

function AmountEntry(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const opening = useOpenQrCharge();
  const largeAmount = useLargeAmountCheck();
  const [typed, setTyped] = useState('');
  const amount = readAmount(typed);
  const millimes = 'millimes' in amount ? amount.millimes : 0;
  const words = moneyInWords(millimes, t);
  useAnnouncement(typed && words);

  function showCode(chargeId: string): void {
    setTyped('');
    stack.navigate('QrCode', { chargeId });
  }

  return (
    <>
      <Body>
        <Stack accessible aria-label={typed ? words : t('qr.enterAmount')} gap={0} isCentred>
          <Money millimes={millimes} variant="hero" tone={typed ? 'ink' : 'soft'} align="center" />
          <Text tone="soft" align="center">
            {typed ? words : t('qr.enterAmount')}
          </Text>
        </Stack>
        <Keypad onKey={(key) => setTyped((before) => afterKey(before, key))} />
      </Body>
      <Footer>
        <FailureNotice error={opening.error} />
        <Button
          icon="grid"
          label={t('qr.showCode')}
          onPress={() =>
            largeAmount.check(millimes, () =>
              opening.mutate(millimes, { onSuccess: ({ id }) => showCode(id) }),
            )
          }
          isBusy={opening.isPending}
          disabledBecause={
            millimes < limits.minimumSaleMillimes &&
            t('qr.minimum', { least: limits.minimumSaleMillimes })
          }
          needsNetwork
        />
      </Footer>
      {largeAmount.dialog}
    </>
  );
}
