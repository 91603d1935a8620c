import type { Refund } from '@yedina/contract/refund';
import type { RefundWithOrder } from '../repositories/refund.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf } from '../rules/moves';
import { maySeeRefundIban, obstacleToRefundAction } from '../rules/refunds';

export function toRefund(refund: RefundWithOrder, viewer: Account): Refund {
  const party = partyOf(refund.order, viewer);
  const actions: Refund['actions'] = ['give-iban', 'mark-sent'];
  return {
    id: refund.id,
    orderId: refund.orderId,
    orderReference: refund.order.reference,
    amountMillimes: refund.amountMillimes,
    reason: refund.reason,
    owedBy: refund.owedBy,
    status: refund.status,
    isByHand: refund.isByHand,
    actions: actions.filter((action) => !obstacleToRefundAction(refund, action, party)),
    iban: maySeeRefundIban(refund, party) ? refund.iban : null,
    paymentRef: refund.paymentRef,
    bankReference: refund.bankReference,
    sentAt: refund.sentAt?.toISOString() ?? null,
    createdAt: refund.createdAt.toISOString(),
  };
}
