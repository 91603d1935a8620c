import type { PrivateShop } from '@yedina/contract/shop';
import type { NewDecision } from '../db/moderation.schema';
import type { ShopRow } from '../db/shop.schema';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import type { NoticeKind } from '../locales/notices';
import { insertInboxItems } from '../repositories/inbox.repository';
import { insertDecision } from '../repositories/moderation.repository';
import { lockShop, updateShop } from '../repositories/shop.repository';
import type { Account } from '../repositories/user.repository';
import { toPrivateShop } from '../views/shop.view';
import { indexShop } from './indexing.service';
import { stopSales } from './shop-closing.service';

interface Ruling {
  kind: NewDecision['kind'] & NoticeKind;
  changes: Partial<ShopRow>;
  reason?: string;
}

/** Looks at the shop as it now stands, and says what changes or refuses. */
type Judge = (shop: ShopRow, now: Date) => Ruling;

const noRequest = { submittedAt: null, requestedIban: null, requestedAssociationName: null };

/** Approves what waits: a new shop, or a verified shop's new account or association. */
export function verifying(submissionRead: string | null | undefined): Judge {
  return (shop, now) => {
    if (!shop.submittedAt) throw new Refusal('shop_moved_on');
    if (submissionRead && Date.parse(submissionRead) !== shop.submittedAt.getTime())
      throw new Refusal('shop_edited');
    if (shop.status === 'pending') {
      return {
        kind: 'shop_verified',
        changes: { ...noRequest, status: 'verified', verifiedAt: now },
      };
    }
    const iban = shop.requestedIban ?? shop.iban;
    const associationName = shop.requestedAssociationName ?? shop.associationName;
    return { kind: 'shop_change_approved', changes: { ...noRequest, iban, associationName } };
  };
}

export function refusing(reason: string): Judge {
  return (shop) => {
    if (!shop.submittedAt) throw new Refusal('shop_moved_on');
    if (shop.status === 'pending') {
      return {
        kind: 'shop_refused',
        reason,
        changes: { ...noRequest, status: 'draft', statusReason: reason },
      };
    }
    const statusReason = shop.status === 'suspended' ? shop.statusReason : reason;
    return { kind: 'shop_change_refused', reason, changes: { ...noRequest, statusReason } };
  };
}

export function suspending(reason: string): Judge {
  return (shop) => {
    if (shop.status !== 'verified') throw new Refusal('shop_moved_on');
    return {
      kind: 'shop_suspended',
      reason,
      changes: { status: 'suspended', statusReason: reason },
    };
  };
}

export function reinstating(): Judge {
  return (shop) => {
    if (shop.status !== 'suspended') throw new Refusal('shop_moved_on');
    // For a shop whose owner has left, this only releases the payouts.
    const status = shop.deletedAt ? 'draft' : 'verified';
    return { kind: 'shop_reinstated', changes: { status, statusReason: null } };
  };
}

export function ruleOnShop(
  { database, clock }: Dependencies,
  moderator: Account,
  shopId: string,
  judge: Judge,
): Promise<PrivateShop> {
  return inTransaction(database, async (transaction) => {
    const createdAt = clock.now();
    const before = found(await lockShop(transaction, shopId));
    const { kind, changes, reason } = judge(before, createdAt);
    const shop = await updateShop(transaction, shopId, changes);
    await indexShop(transaction, shop, before);
    if (kind === 'shop_suspended')
      await stopSales(transaction, shopId, ['awaiting_payment'], createdAt);

    await insertDecision(transaction, {
      moderatorId: moderator.id,
      kind,
      subjectId: shopId,
      reason,
      createdAt,
    });
    await insertInboxItems(transaction, [
      { userId: shop.ownerId, kind, values: {}, subjectType: 'shop', subjectId: shopId, createdAt },
    ]);
    return toPrivateShop(shop);
  });
}
