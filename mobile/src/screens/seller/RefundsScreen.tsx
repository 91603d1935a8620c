import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { AllDone } from '../../components/states/AllDone';
import { RefundCard } from '../../components/subjects/RefundCard';
import { useRefunds } from '../../hooks/money';

export function RefundsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('refunds.title')}>
      <PagedList
        query={useRefunds()}
        renderItem={(refund) => <RefundCard key={refund.id} refund={refund} linksToOrder />}
        empty={<AllDone />}
      />
    </Screen>
  );
}
