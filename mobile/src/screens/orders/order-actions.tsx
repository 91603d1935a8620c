import type { Order } from '@yedina/contract/order';
import { needsExplanation } from '@yedina/contract/order-moves';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { Footer } from '../../components/layout/Screen';
import { Notice } from '../../components/states/Notice';
import { useMoveOrder, useOrder } from '../../hooks/orders';
import { useStack } from '../../navigation/hooks';
import type { OrderMove } from '../../services/orders';
import { PayButton } from './PayButton';
import { ShipDialog } from './ShipDialog';

type Move = OrderMove['action'];

const looks: Record<Move, Pick<ButtonProps, 'kind' | 'icon'>> = {
  'confirm-transfer': { kind: 'main', icon: 'check' },
  accept: { kind: 'main', icon: 'check' },
  ship: { kind: 'main', icon: 'truck' },
  deliver: { kind: 'main', icon: 'check' },
  'record-late-transfer': { kind: 'plain', icon: 'repeat' },
  'close-problem': { kind: 'plain', icon: 'check' },
  'report-problem': { kind: 'plain', icon: 'flag' },
  reject: { kind: 'danger', icon: 'slash' },
  cancel: { kind: 'danger', icon: 'x' },
};

function movesOf(order: Order): Move[] {
  return order.actions.filter((action) => action !== 'pay');
}

/** The one thing that moves the order forward, pinned at the foot of the screen. */
export function MainAction({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const move = movesOf(order).find((action) => looks[action].kind === 'main');
  const productId = order.items.find(
    (item) => !order.reviews.some((review) => review.productId === item.productId),
  )?.productId;

  if (order.actions.includes('pay'))
    return (
      <Footer>
        <PayButton order={order} />
      </Footer>
    );
  if (move)
    return (
      <Footer>
        <MoveButton key={move} order={order} action={move} />
      </Footer>
    );
  if (order.party !== 'buyer' || order.status !== 'delivered' || !productId) return null;
  return (
    <Footer>
      <Button
        icon="star"
        label={t('reviews.leave')}
        onPress={() => stack.navigate('ReviewForm', { orderId: order.id, productId })}
      />
    </Footer>
  );
}

export function OtherActions({ order }: { order: Order }): ReactNode {
  return movesOf(order)
    .filter((action) => looks[action].kind !== 'main')
    .map((action) => <MoveButton key={action} order={order} action={action} />);
}

function MoveButton({ order, action }: { order: Order; action: Move }): ReactNode {
  const { t } = useTranslation();
  return (
    <DialogButton {...looks[action]} label={t(`orderMoves.${action}`)} needsNetwork>
      {(close) =>
        action === 'ship' ? (
          <ShipDialog order={order} onClose={close} />
        ) : (
          <MoveDialog order={order} action={action} onClose={close} />
        )
      }
    </DialogButton>
  );
}

function MoveDialog({
  order,
  action,
  onClose,
}: {
  order: Order;
  action: Exclude<Move, 'ship'>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const moving = useMoveOrder(order.id);
  const outcome =
    action === 'cancel' && order.status === 'awaiting_payment' ? 'cancel-unpaid' : action;
  const isRequired = needsExplanation(action, order.party);
  const dialog = {
    title: t(`orderMoves.${action}`),
    message: t(`orderMoves.about_${outcome}`, {
      amount: order.totalMillimes,
      reference: order.reference,
    }),
    confirmLabel: t('common.confirm'),
    isDestructive: looks[action].kind === 'danger',
    onClose,
  };

  if (!isRequired && action !== 'confirm-transfer')
    return <ConfirmDialog {...dialog} onConfirm={() => moving.mutateAsync({ action })} />;
  return (
    <ReasonDialog
      {...dialog}
      isOptional={!isRequired}
      onAnswer={(note) => moving.mutateAsync({ action, note })}
    >
      {action === 'confirm-transfer' && <ShortStockWarning orderId={order.id} />}
    </ReasonDialog>
  );
}

/** Looks again, since the last piece may have sold while the seller was reading the statement. */
function ShortStockWarning({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  if (!useOrder(orderId).data?.isStockShort) return null;
  return (
    <Notice tone="warning" isAnnounced>
      {t('orderMoves.shortOnConfirm')}
    </Notice>
  );
}
