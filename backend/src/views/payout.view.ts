import type { Payout } from '@yedina/contract/payout';
import type { FullPayout } from '../repositories/payout.repository';

export function toPayout(payout: FullPayout): Payout {
  return {
    id: payout.id,
    shopId: payout.shopId,
    shopName: payout.order.shopName,
    orderId: payout.orderId,
    orderReference: payout.order.reference,
    amountMillimes: payout.amountMillimes,
    status: payout.status,
    isHeld: payout.status === 'pending' && payout.shop.status === 'suspended',
    iban: payout.iban ?? payout.shop.iban,
    bankReference: payout.bankReference,
    sentAt: payout.sentAt?.toISOString() ?? null,
    createdAt: payout.createdAt.toISOString(),
  };
}
