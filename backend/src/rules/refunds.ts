import type { Party } from '@yedina/contract/moves';
import type { Refund } from '@yedina/contract/refund';
import type { RefundRow } from '../db/refund.schema';
import type { RefusalCode } from '../locales/refusals';

export type RefundAction = Refund['actions'][number];

/** A moderator can also close a shop's debt, since its seller may be gone. */
function mayPayRefund(refund: RefundRow, party: Party): boolean {
  return party === 'moderator' || (party === 'seller' && refund.owedBy === 'shop');
}

/** A seller sees the buyer's account only for as long as they have to pay into it. */
export function maySeeRefundIban(refund: RefundRow, party: Party): boolean {
  return party !== 'seller' || (mayPayRefund(refund, party) && refund.status === 'due');
}

/** A moderator can take down a missing account, from a buyer who has left, but never change one. */
function mayGiveIban(refund: RefundRow, party: Party): boolean {
  return party === 'buyer' || (party === 'moderator' && refund.owedBy === 'shop' && !refund.iban);
}

export function obstacleToRefundAction(
  refund: RefundRow,
  action: RefundAction,
  party: Party,
): RefusalCode | null {
  const isTheirsToDo =
    action === 'give-iban' ? mayGiveIban(refund, party) : mayPayRefund(refund, party);
  if (!isTheirsToDo) return 'not_allowed';
  if (refund.status === 'sent') return 'already_sent';
  if (!refund.isByHand) return 'refund_is_automatic';
  // The platform can refund a card from the gateway's back office, with no account given.
  if (action === 'mark-sent' && refund.owedBy === 'shop' && !refund.iban)
    return 'refund_needs_iban';
  return null;
}
