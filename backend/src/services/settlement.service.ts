import type { RefundReason } from '@yedina/contract/refund';
import type { OrderRow } from '../db/order.schema';
import { takeQrCharge } from '../repositories/qr-charge.repository';
import { lockStock, moveStock } from '../repositories/stock.repository';
import { issueCertificate } from './certificate.service';
import { deliverOrder } from './fulfilment.service';
import { changeOrder, type OrderStep } from './order-event.service';
import { oweRefund, type Payment } from './refund.service';

/**
 * Applies money that has arrived, by any route: the order takes its stock and is paid, or the
 * money is owed back. The caller makes sure that each payment comes here once.
 */
export async function settleOrder(step: OrderStep, payment: Payment): Promise<void> {
  const { transaction, order, now } = step;
  const obstacle = obstacleToPayment(order, payment);
  if (obstacle) return oweRefund(step, payment, obstacle);

  const received = receiptOf(payment, now);
  if (order.qrChargeId && !(await takeQrCharge(transaction, order.qrChargeId, now))) {
    await changeOrder(step, 'code_spent', { ...received, status: 'cancelled' });
    return oweRefund(step, payment, 'paid_too_late');
  }

  const lines = await lockStock(transaction, order.id);
  if (lines.some(({ stock, qty }) => stock < qty)) {
    await changeOrder(step, 'out_of_stock', { ...received, status: 'cancelled' });
    return oweRefund(step, payment, 'out_of_stock');
  }

  await moveStock(transaction, order.id, 'out');
  await changeOrder(step, 'paid', { ...received, status: 'paid', paidAt: now });
  if (order.isForBusiness) await issueCertificate(step);
  // In person, the goods change hands with the money.
  if (order.method === 'qr') await deliverOrder(step);
}

export function confirmTransfer(step: OrderStep): Promise<void> {
  return settleOrder(step, transferFor(step.order));
}

export async function recordLateTransfer(step: OrderStep): Promise<void> {
  const transfer = transferFor(step.order);
  await changeOrder(step, 'late_transfer', receiptOf(transfer, step.now));
  await oweRefund(step, transfer, 'paid_too_late');
}

function transferFor(order: OrderRow): Payment {
  return { paymentRef: null, amountMillimes: order.totalMillimes };
}

function obstacleToPayment(order: OrderRow, payment: Payment): RefundReason | null {
  if (order.paidAt) return 'paid_twice';
  if (order.status !== 'awaiting_payment') return 'paid_too_late';
  if (payment.amountMillimes !== order.totalMillimes) return 'wrong_amount';
  return null;
}

/** A transfer that is found also answers the buyer's report that it was missing. */
function receiptOf({ paymentRef }: Payment, now: Date): Partial<OrderRow> {
  return paymentRef ? { paymentRef } : { transferReceivedAt: now, problemReportedAt: null };
}
