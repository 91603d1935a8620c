import type { Transaction } from '../db/database';
import type { Dependencies } from '../dependencies';
import { found } from '../errors/refusal';
import {
  erasePerson,
  eraseSettledShopAccounts,
  eraseShop,
  eraseUnorderedProjects,
} from '../repositories/erasure.repository';
import { insertInboxItems } from '../repositories/inbox.repository';
import { findRefundsNeedingIban } from '../repositories/open-matters.repository';
import { lockUnpaidOrdersOfBuyer } from '../repositories/order.repository';
import { lockProductsOfShop } from '../repositories/product.repository';
import { lockShop } from '../repositories/shop.repository';
import { lockAccount, type Account } from '../repositories/user.repository';
import { forgetUnusedWords } from '../repositories/vocabulary.repository';
import { cancelOrder } from './fulfilment.service';
import { removeUnusedPhotos } from './media.service';
import { systemStep } from './order-event.service';
import { giveRefundIban } from './refund.service';
import { stopSales } from './shop-closing.service';

/** `refundIban` is where the refunds still owed to this user should go. */
export async function deleteAccount(
  dependencies: Dependencies,
  user: Account,
  refundIban?: string,
): Promise<void> {
  const { database, clock } = dependencies;
  if (refundIban) {
    for (const { id } of await findRefundsNeedingIban(database, user.id))
      await giveRefundIban(dependencies, user, id, refundIban);
  }

  await database.transaction(async (transaction) => {
    const account = await lockAccount(transaction, user.id);
    const now = clock.now();
    await closeShopOf(transaction, account, now);
    for (const order of await lockUnpaidOrdersOfBuyer(transaction, account.id)) {
      await cancelOrder(systemStep(transaction, order, now), 'cancelled');
    }
    await withdrawFromProjects(transaction, account, now);
    await erasePerson(transaction, account.id, now);
  });
  await eraseSettledShopAccounts(database);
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

  const products = await lockProductsOfShop(transaction, shopId);
  // Leaving does not lift a suspension, which holds the shop's payouts.
  const status = shop.status === 'suspended' ? 'suspended' : 'draft';
  await eraseShop(transaction, shopId, { status, contact: shop.contact ?? email }, now);
  const words = [shop.nameWords, ...products.map(({ allWords }) => allWords)]
    .join(' ')
    .replaceAll("'", '')
    .split(' ');
  await forgetUnusedWords(transaction, [...new Set(words)]);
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
