import type { OrderEventKind } from '@yedina/contract/order';
import type { Shipment } from '@yedina/contract/shipment';
import { insertPayout } from '../repositories/payout.repository';
import { lockStock, moveStock } from '../repositories/stock.repository';
import { deadlineOf } from '../rules/orders';
import { changeOrder, systemStep, type OrderStep } from './order-event.service';
import { oweRefund } from './refund.service';

export function acceptOrder(step: OrderStep): Promise<void> {
  return changeOrder(step, 'accepted', { status: 'accepted' });
}

export function shipOrder(step: OrderStep, { carrier, trackingNo }: Shipment): Promise<void> {
  // BL is the "bon de livraison", the delivery note that Tunisian trade knows by that name.
  const number = carrier === 'hand' ? `BL-${step.order.reference}` : trackingNo;
  return changeOrder(step, 'shipped', {
    status: 'shipped',
    carrier,
    trackingNo: number,
    shippedAt: step.now,
  });
}

/** Delivered is final, so this is when money held by the platform becomes the shop's. */
export async function deliverOrder(step: OrderStep): Promise<void> {
  const { transaction, order, now } = step;
  await changeOrder(step, 'delivered', {
    status: 'delivered',
    problemReportedAt: null,
    refundIban: null,
  });
  if (order.method === 'transfer') return;
  await insertPayout(transaction, {
    shopId: order.shopId,
    orderId: order.id,
    amountMillimes: order.totalMillimes,
    createdAt: now,
  });
}

export async function rejectOrder(step: OrderStep): Promise<void> {
  await changeOrder(step, 'rejected', { status: 'rejected' });
  await undoSale(step, 'rejected');
}

type Cancellation = Extract<OrderEventKind, 'cancelled' | 'lapsed' | 'code_spent' | 'shop_closed'>;

export async function cancelOrder(step: OrderStep, kind: Cancellation): Promise<void> {
  const { order } = step;
  // A refund answers a report. That of a transfer gone missing still needs a moderator.
  const problemReportedAt = order.paidAt ? null : order.problemReportedAt;
  await changeOrder(step, kind, { status: 'cancelled', problemReportedAt });
  if (order.paidAt) await undoSale(step, 'cancelled');
}

async function undoSale(step: OrderStep, reason: 'rejected' | 'cancelled'): Promise<void> {
  const { transaction, order } = step;
  if (!order.shippedAt) {
    await lockStock(transaction, order.id);
    await moveStock(transaction, order.id, 'back');
  }
  await oweRefund(
    step,
    { paymentRef: order.paymentRef, amountMillimes: order.totalMillimes },
    reason,
  );
}

export function reportProblem(step: OrderStep): Promise<void> {
  return changeOrder(step, 'problem_reported', { problemReportedAt: step.now });
}

export async function closeProblem(step: OrderStep): Promise<void> {
  await changeOrder(step, 'problem_closed', { problemReportedAt: null });
  // Left to the sweep, a delivery that is due could be put off for ever by reporting again.
  const order = { ...step.order, problemReportedAt: null };
  const deadline = deadlineOf(order);
  if (order.status === 'shipped' && deadline && deadline <= step.now)
    await deliverOrder(systemStep(step.transaction, order, step.now));
}
