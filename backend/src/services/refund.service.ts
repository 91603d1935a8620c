import type { SentMoney } from '@yedina/contract/payout';
import type { Refund, RefundReason } from '@yedina/contract/refund';
import type { Transaction } from '../db/database';
import type { RefundRow } from '../db/refund.schema';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { insertInboxItems } from '../repositories/inbox.repository';
import {
  insertRefund,
  lockRefund,
  updateRefund,
  type RefundWithOrder,
} from '../repositories/refund.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf } from '../rules/moves';
import { obstacleToRefundAction, type RefundAction } from '../rules/refunds';
import { toRefund } from '../views/refund.view';
import { aboutOrder, type OrderStep } from './order-event.service';

/** Money that a buyer has parted with. A transfer has no `paymentRef`. */
export interface Payment {
  paymentRef: string | null;
  amountMillimes: number;
}

/** Writes the debt down. The worker, or a person, sends the money afterwards. */
export async function oweRefund(
  { transaction, order, now }: OrderStep,
  payment: Payment,
  reason: RefundReason,
): Promise<void> {
  const wasTransfer = payment.paymentRef === null;
  await insertRefund(transaction, {
    ...payment,
    orderId: order.id,
    reason,
    owedBy: wasTransfer ? 'shop' : 'platform',
    isByHand: wasTransfer,
    iban: order.refundIban,
    nextTryAt: now,
    createdAt: now,
  });
  const notice = aboutOrder(order, payment.amountMillimes, now);
  await insertInboxItems(transaction, [
    order.refundIban
      ? { ...notice, userId: order.sellerId, kind: 'refund_to_send' }
      : {
          ...notice,
          userId: order.buyerId,
          kind: wasTransfer ? 'refund_needs_iban' : 'refund_due',
        },
  ]);
}

export function giveRefundIban(
  { database, clock }: Dependencies,
  buyer: Account,
  refundId: string,
  iban: string,
): Promise<Refund> {
  return inTransaction(database, async (transaction) => {
    const refund = await lockForAction(transaction, buyer, refundId, 'give-iban');
    await updateRefund(transaction, refundId, { iban });
    if (refund.owedBy === 'shop' && iban !== refund.iban) {
      await insertInboxItems(transaction, [
        {
          ...aboutOrder(refund.order, refund.amountMillimes, clock.now()),
          userId: refund.order.sellerId,
          kind: refund.iban ? 'refund_account_changed' : 'refund_to_send',
        },
      ]);
    }
    return toRefund({ ...refund, iban }, buyer);
  });
}

export function markRefundSent(
  { database, clock }: Dependencies,
  sender: Account,
  refundId: string,
  { bankReference, iban }: SentMoney,
): Promise<Refund> {
  return inTransaction(database, async (transaction) => {
    const refund = await lockForAction(transaction, sender, refundId, 'mark-sent');
    const proof = {
      bankReference,
      iban: iban ?? refund.iban,
      sentBy: sender.id,
      sentAt: clock.now(),
    };
    await closeRefund(transaction, refund, proof);
    return toRefund({ ...refund, ...proof, status: 'sent' }, sender);
  });
}

export function recordGatewayRefund(
  { database, clock }: Dependencies,
  refundId: string,
): Promise<void> {
  return inTransaction(database, async (transaction) => {
    const refund = found(await lockRefund(transaction, refundId));
    if (refund.status === 'due') await closeRefund(transaction, refund, { sentAt: clock.now() });
  });
}

async function closeRefund(
  transaction: Transaction,
  refund: RefundWithOrder,
  proof: Partial<RefundRow> & { sentAt: Date },
): Promise<void> {
  await updateRefund(transaction, refund.id, { ...proof, status: 'sent' });
  await insertInboxItems(transaction, [
    {
      ...aboutOrder(refund.order, refund.amountMillimes, proof.sentAt),
      userId: refund.order.buyerId,
      kind: 'refund_sent',
    },
  ]);
}

async function lockForAction(
  transaction: Transaction,
  user: Account,
  refundId: string,
  action: RefundAction,
): Promise<RefundWithOrder> {
  const refund = found(await lockRefund(transaction, refundId));
  const obstacle = obstacleToRefundAction(refund, action, partyOf(refund.order, user));
  if (obstacle) throw new Refusal(obstacle);
  return refund;
}
