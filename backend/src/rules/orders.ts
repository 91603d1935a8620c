import { orderDelaysInDays, type OrderFacts } from '@yedina/contract/order-moves';
import type { OrderRow } from '../db/order.schema';
import { daysAfter } from '../lib/time';

export function factsOf(order: OrderRow, now: Date): OrderFacts {
  return {
    status: order.status,
    isByCard: order.method !== 'transfer',
    isTransferMissing: order.method === 'transfer' && order.transferReceivedAt === null,
    isAnswerOverdue:
      order.paidAt !== null && daysAfter(order.paidAt, orderDelaysInDays.sellerAnswer) <= now,
    hasOpenProblem: order.problemReportedAt !== null,
  };
}

export function deadlineOf(order: OrderRow): Date | null {
  const { status, createdAt, paidAt, shippedAt, problemReportedAt } = order;
  // An order made by scanning lasts as long as its code, which shows its own countdown.
  if (order.method === 'qr') return null;
  if (status === 'awaiting_payment') return daysAfter(createdAt, orderDelaysInDays.payment);
  if (status === 'paid' && paidAt) return daysAfter(paidAt, orderDelaysInDays.sellerAnswer);
  if (status === 'shipped' && shippedAt && !problemReportedAt) {
    return daysAfter(shippedAt, orderDelaysInDays.automaticDelivery);
  }
  return null;
}
