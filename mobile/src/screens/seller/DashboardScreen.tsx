import type { Dashboard } from '@yedina/contract/dashboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { LinkRow } from '../../components/controls/rows';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Footer, Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { InboxButton } from '../../components/subjects/header-buttons';
import { NotificationsCard } from '../../components/subjects/NotificationsCard';
import { useDashboard } from '../../hooks/shops';
import { useStack } from '../../navigation/hooks';
import { useSettings } from '../../providers/runtime-context';
import { EarningsCard, TasksCard } from './dashboard-sections';
import { AddProductFooter } from './ProductsScreen';
import { NoShopYet, ShopStanding } from './shop-standing';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDashboard();
  return (
    <Screen title={query.data?.shop.name ?? t('tabs.Dashboard')} actions={<InboxButton />}>
      <Loaded query={query}>
        {(dashboard) => (
          <>
            <Body onRefresh={query.refetch}>
              {dashboard ? <ShopOverview dashboard={dashboard} /> : <NoShopYet />}
              <Shortcuts shopId={dashboard?.shop.id} />
            </Body>
            {dashboard && <NextAction dashboard={dashboard} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ShopOverview({ dashboard }: { dashboard: Dashboard }): ReactNode {
  // As it was on arrival, so that the switch does not vanish under the finger.
  const [hadNotifications] = useState(useSettings((settings) => settings.notifications));
  const hasTraded = dashboard.shop.status === 'verified' || dashboard.shop.status === 'suspended';
  return (
    <>
      <ShopStanding shop={dashboard.shop} />
      {hasTraded && <TasksCard dashboard={dashboard} />}
      {hasTraded && <EarningsCard earnings={dashboard.earnings} />}
      {!hadNotifications && <NotificationsCard />}
    </>
  );
}

function Shortcuts({ shopId }: { shopId?: string }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Card gap={8}>
      {shopId && (
        <>
          <LinkRow
            icon="briefcase"
            label={t('projects.all')}
            onPress={() => stack.navigate('Projects')}
          />
          <LinkRow
            icon="edit-2"
            label={t('shopForm.editTitle')}
            onPress={() => stack.navigate('ShopForm')}
          />
          <LinkRow
            icon="eye"
            label={t('seller.seeShop')}
            onPress={() => stack.navigate('Shop', { shopId })}
          />
        </>
      )}
      <LinkRow
        icon="shopping-bag"
        label={t('seller.marketplace')}
        onPress={() => stack.navigate('Home')}
      />
    </Card>
  );
}

function NextAction({ dashboard: { shop, productCount } }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  if (shop.status === 'draft') {
    return (
      <Footer>
        <Button
          icon="edit-2"
          label={t('seller.completeShop')}
          onPress={() => stack.navigate('ShopForm')}
        />
      </Footer>
    );
  }
  return productCount === 0 && <AddProductFooter />;
}
