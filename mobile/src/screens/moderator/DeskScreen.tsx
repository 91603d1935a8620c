import { queues, type Queue } from '@yedina/contract/moderation';
import { referenceQuerySchema } from '@yedina/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { LinkRow } from '../../components/controls/rows';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import type { IconName } from '../../components/pictures/Icon';
import { Loaded } from '../../components/states/Loaded';
import { FailureNotice, Notice } from '../../components/states/Notice';
import { InboxButton } from '../../components/subjects/header-buttons';
import { useCheckedForm } from '../../hooks/forms';
import { useFindOrder, useQueueCounts } from '../../hooks/moderation';
import { useStack } from '../../navigation/hooks';

const icons: Record<Queue, IconName> = {
  shops: 'home',
  'shop-changes': 'edit-2',
  problems: 'flag',
  'unanswered-orders': 'clock',
  transfers: 'repeat',
  payouts: 'credit-card',
  refunds: 'corner-up-left',
  reviews: 'star',
  'suspended-shops': 'pause-circle',
  'hidden-products': 'eye-off',
};

export function DeskScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const query = useQueueCounts();
  return (
    <Screen title={t('tabs.Desk')} actions={<InboxButton />}>
      <Loaded query={query}>
        {(counts) => (
          <Body onRefresh={query.refetch}>
            <Card gap={8}>
              {queues.map((queue) => (
                <LinkRow
                  key={queue}
                  icon={icons[queue]}
                  label={t(`moderator.queue_${queue}`)}
                  count={counts[queue]}
                  onPress={() => stack.navigate('Queue', { queue })}
                />
              ))}
            </Card>
            <OrderFinder />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

function OrderFinder(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const finding = useFindOrder();
  const form = useCheckedForm(referenceQuerySchema, { reference: '' });
  const find = form.handleSubmit(({ reference }) => {
    finding.mutate(reference, {
      onSuccess: (order) => order && stack.navigate('Order', { orderId: order.id }),
    });
  });

  return (
    <Card title={t('moderator.findOrder')}>
      <TextField
        control={form.control}
        name="reference"
        label={t('money.reference')}
        autoCapitalize="characters"
        enterKeyHint="search"
        onSubmitEditing={() => void find()}
        isCode
      />
      <FailureNotice error={finding.error} />
      {finding.data === null && (
        <Notice tone="warning" isAnnounced>
          {t('moderator.noSuchOrder')}
        </Notice>
      )}
      <Button
        kind="plain"
        icon="search"
        label={t('moderator.find')}
        onPress={() => void find()}
        isBusy={finding.isPending}
        needsNetwork
      />
    </Card>
  );
}
