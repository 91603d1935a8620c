import { StackActions } from '@react-navigation/native';
import type { Dashboard, Earnings, SellerTasks } from '@yedina/contract/dashboard';
import { formatMoney } from '@yedina/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { LinkRow } from '../../components/controls/rows';
import { Card, Divider } from '../../components/layout/Card';
import { Row, Stack } from '../../components/layout/Stack';
import type { IconName } from '../../components/pictures/Icon';
import { Money, MoneyLine } from '../../components/text/Money';
import { Text } from '../../components/text/Text';
import { phrase, sentences } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import type { Destination } from '../../navigation/routes';
import { useLocale } from '../../providers/runtime-context';

/** The most pressing first. */
const taskKinds: { name: keyof SellerTasks; icon: IconName; destination: Destination }[] = [
  {
    name: 'ordersToAnswer',
    icon: 'inbox',
    destination: { name: 'Task', params: { task: 'ordersToAnswer' } },
  },
  {
    name: 'ordersToShip',
    icon: 'truck',
    destination: { name: 'Task', params: { task: 'ordersToShip' } },
  },
  {
    name: 'transfersToConfirm',
    icon: 'repeat',
    destination: { name: 'Task', params: { task: 'transfersToConfirm' } },
  },
  { name: 'refundsToSend', icon: 'corner-up-left', destination: { name: 'Refunds' } },
  { name: 'openProjects', icon: 'briefcase', destination: { name: 'Projects' } },
];

const owedParts = ['heldMillimes', 'pendingMillimes'] as const;
const receivedParts = ['sentMillimes', 'directMillimes'] as const;

export function TasksCard({ dashboard: { tasks, earnings } }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const locale = useLocale();
  const open = taskKinds.filter(({ name }) => tasks[name] > 0);
  const spoken = sentences(
    open.length === 0 && t('seller.nothingToDo'),
    ...open.map(({ name }) => phrase(t(`seller.${name}`), String(tasks[name]))),
    ...[...owedParts, ...receivedParts].map((part) =>
      phrase(t(`seller.${part}`), formatMoney(earnings[part], locale)),
    ),
  );

  return (
    <Card gap={8}>
      <Row isSpread>
        <Text variant="heading" isHeading>
          {t('seller.toDo')}
        </Text>
        <ReadAloud text={spoken} />
      </Row>
      {open.map(({ name, icon, destination }) => (
        <LinkRow
          key={name}
          icon={icon}
          label={t(`seller.${name}`)}
          count={tasks[name]}
          onPress={() => stack.dispatch(StackActions.push(destination.name, destination.params))}
        />
      ))}
      {open.length === 0 && <Text tone="soft">{t('seller.nothingToDo')}</Text>}
    </Card>
  );
}

export function EarningsCard({ earnings }: { earnings: Earnings }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const line = (part: keyof Earnings): ReactNode => (
    <MoneyLine key={part} label={t(`seller.${part}`)} millimes={earnings[part]} />
  );
  return (
    <Card title={t('seller.owed')}>
      <Money
        millimes={earnings.heldMillimes + earnings.pendingMillimes}
        variant="figure"
        tone="bronze"
      />
      <Stack gap={4}>{owedParts.map(line)}</Stack>
      <Divider />
      <Stack gap={4}>{receivedParts.map(line)}</Stack>
      <LinkRow
        icon="credit-card"
        label={t('payouts.title')}
        onPress={() => stack.navigate('Payouts')}
      />
    </Card>
  );
}
