import { formatMoment } from '@yedina/contract/dates';
import type { InboxItem, Subject } from '@yedina/contract/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TappableCard } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Footer, Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import type { IconName } from '../../components/pictures/Icon';
import { IconDisc } from '../../components/pictures/IconDisc';
import { EmptyState } from '../../components/states/EmptyState';
import { FailureNotice } from '../../components/states/Notice';
import { Text } from '../../components/text/Text';
import { useInbox, useMarkRead, useOpenInboxItem, useUnread } from '../../hooks/inbox';
import { phrase } from '../../lib/sentences';
import { useLocale } from '../../providers/runtime-context';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const marking = useMarkRead();
  const openItem = useOpenInboxItem();
  const hasUnread = Boolean(useUnread().data?.count);
  return (
    <Screen title={t('inbox.title')}>
      <PagedList
        query={useInbox()}
        renderItem={(item) => <ItemCard item={item} onPress={() => openItem(item)} />}
        empty={
          <EmptyState icon="bell" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
        }
      />
      {hasUnread && (
        <Footer>
          <FailureNotice error={marking.error} />
          <Button
            kind="plain"
            icon="check"
            label={t('inbox.markAllRead')}
            onPress={() => marking.mutate(null)}
            isBusy={marking.isPending}
            needsNetwork
          />
        </Footer>
      )}
    </Screen>
  );
}

const icons: Record<Subject['type'], IconName> = {
  order: 'package',
  payout: 'credit-card',
  shop: 'home',
  product: 'tag',
  project: 'briefcase',
  projects: 'briefcase',
};

function ItemCard({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const moment = formatMoment(item.createdAt, useLocale());
  return (
    <TappableCard
      label={phrase(!item.isRead && t('inbox.new'), item.text, moment)}
      onPress={onPress}
    >
      <Row alignsTops>
        <IconDisc
          icon={icons[item.subject.type]}
          tone={item.isRead ? 'soft' : 'bronze'}
          size={40}
        />
        <Stack grows gap={4}>
          <Text variant={item.isRead ? 'body' : 'strong'}>{item.text}</Text>
          <Row isSpread wraps gap={4}>
            <Text variant="small" tone="soft">
              {moment}
            </Text>
            {!item.isRead && (
              <Text variant="label" tone="bronze">
                {t('inbox.new')}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </TappableCard>
  );
}
