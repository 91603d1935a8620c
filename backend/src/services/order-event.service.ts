import type { Actor, OrderEventKind } from '@yedina/contract/order';
import type { Transaction } from '../db/database';
import type { NewInboxItem } from '../db/inbox.schema';
import type { OrderRow } from '../db/order.schema';
import type { NoticeKind } from '../locales/notices';
import { insertInboxItems } from '../repositories/inbox.repository';
import {
  insertOrderEvent,
  updateOrder,
  type OrderWithSeller,
} from '../repositories/order.repository';
import { followOrderInProject } from './project-event.service';

/** One thing happening to one order, which the transaction has locked: who, when and why. */
export interface OrderStep {
  transaction: Transaction;
  order: OrderWithSeller;
  actor: Actor;
  userId: string | null;
  note: string | null;
  now: Date;
}

export function systemStep(transaction: Transaction, order: OrderWithSeller, now: Date): OrderStep {
  return { transaction, order, actor: 'system', userId: null, note: null, now };
}

/** What each side reads in the inbox after each event. */
const notices: Record<OrderEventKind, { buyer: NoticeKind; seller: NoticeKind }> = {
  placed: { buyer: 'order_placed', seller: 'transfer_expected' },
  reminded: { buyer: 'transfer_reminder', seller: 'transfer_reminder' },
  paid: { buyer: 'order_paid', seller: 'order_to_answer' },
  accepted: { buyer: 'order_accepted', seller: 'order_accepted' },
  shipped: { buyer: 'order_shipped', seller: 'order_shipped' },
  delivered: { buyer: 'order_delivered', seller: 'order_delivered' },
  rejected: { buyer: 'order_rejected', seller: 'order_rejected' },
  cancelled: { buyer: 'order_cancelled', seller: 'order_cancelled' },
  out_of_stock: { buyer: 'order_out_of_stock', seller: 'order_out_of_stock' },
  lapsed: { buyer: 'order_lapsed', seller: 'order_lapsed' },
  code_spent: { buyer: 'order_cancelled', seller: 'order_cancelled' },
  shop_closed: { buyer: 'order_cancelled', seller: 'order_cancelled' },
  late_transfer: { buyer: 'late_transfer', seller: 'late_transfer' },
  problem_reported: { buyer: 'problem_reported', seller: 'problem_reported' },
  problem_closed: { buyer: 'problem_closed', seller: 'problem_closed' },
};

/** The only way an order changes, so that no change misses the timeline or the inbox. */
export async function changeOrder(
  step: OrderStep,
  kind: OrderEventKind,
  changes: Partial<OrderRow>,
): Promise<void> {
  await updateOrder(step.transaction, step.order.id, { ...changes, updatedAt: step.now });
  const after = { ...step, order: { ...step.order, ...changes } };
  await recordEvent(after, kind);
  await followOrderInProject(after, kind);
}

export async function recordEvent(step: OrderStep, kind: OrderEventKind): Promise<void> {
  const { transaction, order, actor, userId, note, now } = step;
  await insertOrderEvent(transaction, {
    orderId: order.id,
    kind,
    status: order.status,
    actor,
    userId,
    note,
    createdAt: now,
  });

  await insertInboxItems(
    transaction,
    // People keep a trace of what they did themselves, without being alerted to it.
    readersOf(order, kind).map((reader) => ({
      ...aboutOrder(order, order.totalMillimes, now),
      ...reader,
      isRead: reader.userId === userId,
    })),
  );
}

function readersOf(
  order: OrderWithSeller,
  kind: OrderEventKind,
): { userId: string; kind: NoticeKind }[] {
  const buyer = { userId: order.buyerId, kind: notices[kind].buyer };
  const seller = { userId: order.sellerId, kind: notices[kind].seller };
  // A sale in person is over in one step, and there is nothing left to accept.
  if (order.method === 'qr')
    return kind === 'paid' ? [buyer, { ...seller, kind: 'order_paid' }] : [];
  // A card payment that never happens asks nothing of the seller.
  const concernsSeller =
    order.method === 'transfer' || order.paidAt !== null || kind === 'out_of_stock';
  return concernsSeller ? [buyer, seller] : [buyer];
}

export function aboutOrder(
  order: Pick<OrderRow, 'id' | 'reference'>,
  amount: number,
  now: Date,
): Omit<NewInboxItem, 'userId' | 'kind'> {
  return {
    subjectType: 'order',
    subjectId: order.id,
    orderId: order.id,
    values: { reference: order.reference, amount },
    createdAt: now,
  };
}
