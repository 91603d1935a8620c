import type { Dashboard } from '@yedina/contract/dashboard';
import type { PrivateShop, Shop, ShopChanges, ShopDetails } from '@yedina/contract/shop';
import type { Queryable, Transaction } from '../db/database';
import type { ShopRow } from '../db/shop.schema';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { getShopFigures } from '../repositories/dashboard.repository';
import { findShop, insertShop, lockShop, updateShop } from '../repositories/shop.repository';
import { getAccount, type Account } from '../repositories/user.repository';
import { isInsider } from '../rules/roles';
import { ownShopIdOf } from '../rules/shops';
import { toPrivateShop, toShop } from '../views/shop.view';
import { createOnce, type Creator } from './idempotency.service';
import { indexShop } from './indexing.service';

export async function openShop(
  dependencies: Dependencies,
  creator: Creator,
  details: ShopDetails,
): Promise<PrivateShop> {
  const shopId = await createOnce(dependencies, creator, 'open-shop', async (transaction) => {
    const owner = await getAccount(transaction, creator.user.id);
    if (owner.role !== 'artisan') throw new Refusal('not_allowed');
    if (owner.shopId) throw new Refusal('shop_exists');
    const shop = await insertShop(transaction, {
      ...details,
      ownerId: owner.id,
      createdAt: dependencies.clock.now(),
    });
    await indexShop(transaction, shop);
    return shop.id;
  });
  return toPrivateShop(found(await findShop(dependencies.database, shopId)));
}

export async function readShop(
  { database }: Dependencies,
  viewer: Account | null,
  shopId: string,
): Promise<Shop | PrivateShop> {
  const shop = found(await findShop(database, shopId));
  if (isInsider(viewer, shop)) return toPrivateShop(shop);
  if (shop.status !== 'verified') throw new Refusal('not_found');
  return toShop(shop);
}

export async function requireOwnShop(database: Queryable, owner: Account): Promise<ShopRow> {
  return found(await findShop(database, ownShopIdOf(owner)));
}

export async function readDashboard(
  { database }: Dependencies,
  owner: Account,
): Promise<Dashboard> {
  const shop = await requireOwnShop(database, owner);
  return { shop: toPrivateShop(shop), ...(await getShopFigures(database, shop.id)) };
}

export function changeShop(
  { database, clock }: Dependencies,
  owner: Account,
  shopId: string,
  changes: ShopChanges,
): Promise<PrivateShop> {
  return inTransaction(database, async (transaction) => {
    const shop = await lockOwnShop(transaction, owner, shopId);
    const update = shop.verifiedAt
      ? holdingBackSensitiveChanges(shop, changes, clock.now())
      : { ...changes, submittedAt: shop.submittedAt && clock.now() };
    const changed = await updateShop(transaction, shopId, update);
    await indexShop(transaction, changed, shop);
    return toPrivateShop(changed);
  });
}

/** The account and the association are what a moderator verified, so new ones wait for one. */
function holdingBackSensitiveChanges(
  shop: ShopRow,
  changes: ShopChanges,
  now: Date,
): Partial<ShopRow> {
  const {
    iban = shop.requestedIban,
    associationName = shop.requestedAssociationName,
    ...others
  } = changes;
  const requestedIban = iban === shop.iban ? null : iban;
  const requestedAssociationName =
    associationName === shop.associationName ? null : associationName;
  const isSameRequest =
    requestedIban === shop.requestedIban &&
    requestedAssociationName === shop.requestedAssociationName;
  if (isSameRequest) return { ...others, submittedAt: shop.submittedAt };

  return {
    ...others,
    requestedIban,
    requestedAssociationName,
    submittedAt: requestedIban || requestedAssociationName ? now : null,
    // The reason for refusing an earlier change is spent; that of a suspension is not.
    statusReason: shop.status === 'suspended' ? shop.statusReason : null,
  };
}

export function submitShop(
  { database, clock }: Dependencies,
  owner: Account,
  shopId: string,
): Promise<PrivateShop> {
  return inTransaction(database, async (transaction) => {
    const shop = await lockOwnShop(transaction, owner, shopId);
    if (shop.status === 'pending') return toPrivateShop(shop);
    if (shop.status !== 'draft') throw new Refusal('shop_moved_on');
    return toPrivateShop(
      await updateShop(transaction, shopId, {
        status: 'pending',
        statusReason: null,
        submittedAt: clock.now(),
      }),
    );
  });
}

async function lockOwnShop(
  transaction: Transaction,
  owner: Account,
  shopId: string,
): Promise<ShopRow> {
  if (owner.shopId !== shopId) throw new Refusal('not_found');
  return found(await lockShop(transaction, shopId));
}
