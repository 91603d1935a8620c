import type { Payout, SentMoney } from '@yedina/contract/payout';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { insertInboxItems } from '../repositories/inbox.repository';
import { lockPayout, updatePayout } from '../repositories/payout.repository';
import type { Account } from '../repositories/user.repository';
import { toPayout } from '../views/payout.view';

export function markPayoutSent(
  { database, clock }: Dependencies,
  moderator: Account,
  payoutId: string,
  { bankReference, iban }: SentMoney,
): Promise<Payout> {
  return inTransaction(database, async (transaction) => {
    const payout = found(await lockPayout(transaction, payoutId));
    const { order, shop } = payout;
    if (order.buyerId === moderator.id) throw new Refusal('not_allowed');
    if (payout.status === 'sent') throw new Refusal('already_sent');
    if (shop.status === 'suspended') throw new Refusal('shop_suspended');

    const proof = {
      status: 'sent',
      iban: iban ?? shop.iban,
      bankReference,
      sentBy: moderator.id,
      sentAt: clock.now(),
    } as const;
    await updatePayout(transaction, payoutId, proof);
    await insertInboxItems(transaction, [
      {
        userId: shop.ownerId,
        kind: 'payout_sent',
        values: { reference: order.reference, amount: payout.amountMillimes },
        subjectType: 'payout',
        subjectId: payoutId,
        orderId: payout.orderId,
        createdAt: proof.sentAt,
      },
    ]);
    return toPayout({ ...payout, ...proof });
  });
}
