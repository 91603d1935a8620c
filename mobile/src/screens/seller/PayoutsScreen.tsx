import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PayoutCard } from '../../components/subjects/PayoutCard';
import { usePayouts } from '../../hooks/money';

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('payouts.title')}>
      <PagedList
        query={usePayouts()}
        renderItem={(payout) => <PayoutCard payout={payout} />}
        empty={
          <EmptyState
            icon="credit-card"
            title={t('payouts.emptyTitle')}
            message={t('payouts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
