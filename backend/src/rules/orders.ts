import {
  allowedActions,
  isEverAllowed,
  orderDelaysInDays,
  type OrderAction,
  type OrderFacts,
  type Party,
} from '@yedina/contract/order-moves';
import type { OrderRow } from '../db/order.schema';
import { Refusal } from '../errors/refusal';
import { daysAfter } from '../lib/time';
import type { Account } from '../repositories/user.repository';

/** To anyone else the order does not exist. A moderator who bought it is only its buyer. */
export function partyOf(order: { buyerId: string; sellerId: string }, user: Account): Party {
  if (order.buyerId === user.id) return 'buyer';
  if (order.sellerId === user.id) return 'seller';
  if (user.role === 'moderator') return 'moderator';
  throw new Refusal('not_found');
}

export function factsOf(order: OrderRow, now: Date): OrderFacts {
  return {
    status: order.status,
    isPaidOnline: order.method !== 'transfer',
    isTransferMissing: order.method === 'transfer' && order.transferReceivedAt === null,
    isAnswerOverdue:
      order.paidAt !== null && daysAfter(order.paidAt, orderDelaysInDays.sellerAnswer) <= now,
    hasOpenProblem: order.problemReportedAt !== null,
  };
}

export function requireMove(order: OrderRow, action: OrderAction, party: Party, now: Date): void {
  if (!isEverAllowed(action, party)) throw new Refusal('not_allowed');
  if (!allowedActions(factsOf(order, now), party).includes(action))
    throw new Refusal('order_moved_on');
}

export function deadlineOf(order: OrderRow): Date | null {
  const { status, createdAt, paidAt, shippedAt, problemReportedAt } = order;
  if (status === 'awaiting_payment') return daysAfter(createdAt, orderDelaysInDays.payment);
  if (status === 'paid' && paidAt) return daysAfter(paidAt, orderDelaysInDays.sellerAnswer);
  if (status === 'shipped' && shippedAt && !problemReportedAt) {
    return daysAfter(shippedAt, orderDelaysInDays.automaticDelivery);
  }
  return null;
}
