import type { Transaction } from '../db/database';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found } from '../errors/refusal';
import {
  erasePerson,
  eraseSettledShops,
  eraseShop,
  eraseUnorderedProjects,
} from '../repositories/erasure.repository';
import { insertInboxItems } from '../repositories/inbox.repository';
import {
  findRefundsNeedingIban,
  leaveIbanOnTransfers,
} from '../repositories/open-matters.repository';
import { lockUnpaidOrdersOfBuyer } from '../repositories/order.repository';
import { lockShop } from '../repositories/shop.repository';
import type { Account } from '../repositories/user.repository';
import { forgetUnusedWords } from '../repositories/vocabulary.repository';
import { cancelOrder } from './fulfilment.service';
import { removeUnusedPhotos } from './media.service';
import { systemStep } from './order-event.service';
import { giveRefundIban } from './refund.service';
import { stopSales } from './shop-closing.service';
import { lockAccount } from './user-lock.service';

/** `refundIban` is where refunds should go: those already owed to this user, and any to come. */
export async function deleteAccount(
  dependencies: Dependencies,
  user: Account,
  refundIban?: string,
): Promise<void> {
  const { database, clock } = dependencies;
  if (refundIban) {
    await leaveIbanOnTransfers(database, user.id, refundIban);
    for (const { id } of await findRefundsNeedingIban(database, user.id))
      await giveRefundIban(dependencies, user, id, refundIban);
  }

  await inTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, user.id);
    const now = clock.now();
    await closeShopOf(transaction, account, now);
    for (const order of await lockUnpaidOrdersOfBuyer(transaction, account.id)) {
      await cancelOrder(systemStep(transaction, order, now), 'cancelled');
    }
    await withdrawFromProjects(transaction, account, now);
    await erasePerson(transaction, account.id, now);
  });
  if (user.shopId) await forgetUnusedWords(database);
  await removeUnusedPhotos(dependencies, user.id);
}

async function closeShopOf(
  transaction: Transaction,
  { shopId, email }: Account,
  now: Date,
): Promise<void> {
  if (!shopId) return;
  const shop = found(await lockShop(transaction, shopId));
  await stopSales(transaction, shopId, ['awaiting_payment', 'paid', 'accepted'], now);

  // Leaving does not lift a suspension, which holds the shop's payouts.
  const status = shop.status === 'suspended' ? 'suspended' : 'draft';
  // A new account still waits for its moderator, since the last payouts should go there.
  const submittedAt = shop.requestedIban ? shop.submittedAt : null;
  await eraseShop(
    transaction,
    shopId,
    { status, submittedAt, contact: shop.contact ?? email },
    now,
  );
  await eraseSettledShops(transaction, now);
}

async function withdrawFromProjects(
  transaction: Transaction,
  account: Account,
  createdAt: Date,
): Promise<void> {
  const wereOpen = await eraseUnorderedProjects(transaction, account);
  const notice = {
    kind: 'project_withdrawn',
    values: {},
    subjectType: 'projects',
    createdAt,
  } as const;
  const readerIds = wereOpen.map(({ buyerId, sellerId }) =>
    buyerId === account.id ? sellerId : buyerId,
  );
  await insertInboxItems(
    transaction,
    readerIds.map((userId) => ({ ...notice, userId, subjectId: userId })),
  );
}
