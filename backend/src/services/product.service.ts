import {
  isListed,
  publishableSchema,
  type Product,
  type ProductChanges,
  type ProductDetails,
} from '@yedina/contract/product';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { found, Refusal } from '../errors/refusal';
import { insertInboxItems } from '../repositories/inbox.repository';
import { releasePhotos } from '../repositories/media.repository';
import { insertDecision } from '../repositories/moderation.repository';
import {
  findProduct,
  insertProduct,
  lockProduct,
  updateProduct,
  type ProductWithShop,
} from '../repositories/product.repository';
import type { Account } from '../repositories/user.repository';
import { isInsider } from '../rules/roles';
import { requireSellingShop } from '../rules/shops';
import { toProduct } from '../views/product.view';
import { createOnce, type Creator } from './idempotency.service';
import { indexProduct } from './indexing.service';
import { attachPhotos } from './media.service';
import { requireOwnShop } from './shop.service';

export async function readProduct(
  { database }: Dependencies,
  viewer: Account | null,
  productId: string,
): Promise<Product> {
  const product = found(await findProduct(database, productId));
  if (!isListed(product) && !isInsider(viewer, product.shop)) throw new Refusal('not_found');
  return toProduct(product);
}

export async function addProduct(
  dependencies: Dependencies,
  creator: Creator,
  details: ProductDetails,
): Promise<Product> {
  const productId = await createOnce(dependencies, creator, 'add-product', async (transaction) => {
    const shop = await requireOwnShop(transaction, creator.user);
    const isPublished = details.status === 'published';
    if (isPublished) {
      requireSellingShop(shop);
      parseInput(publishableSchema, details);
    }

    await attachPhotos(transaction, creator.user, details.photoKeys, 'product');
    const now = dependencies.clock.now();
    const product = await insertProduct(transaction, {
      ...details,
      shopId: shop.id,
      publishedAt: isPublished ? now : null,
      createdAt: now,
    });
    await indexProduct(transaction, product, shop);
    return product.id;
  });
  return readProduct(dependencies, creator.user, productId);
}

/** Takes a key as a create does, since a stock sent twice would undo a sale made in between. */
export async function changeProduct(
  dependencies: Dependencies,
  editor: Creator,
  productId: string,
  changes: ProductChanges,
): Promise<Product> {
  const { clock } = dependencies;
  const owner = editor.user;
  await createOnce(dependencies, editor, 'change-product', async (transaction) => {
    const product = found(await lockProduct(transaction, productId));
    if (product.shop.ownerId !== owner.id) throw new Refusal('not_found');
    checkStatusChange(product, changes);
    const changed = { ...product, ...changes };
    const isPublished = changed.status === 'published';
    if (isPublished) parseInput(publishableSchema, changed);

    await attachPhotos(transaction, owner, changes.photoKeys ?? [], 'product');
    const publishedAt = product.publishedAt ?? (isPublished ? clock.now() : null);
    await updateProduct(transaction, productId, { ...changes, publishedAt });
    await indexProduct(transaction, changed, product.shop);
    const removedKeys = product.photoKeys.filter((key) => !changed.photoKeys.includes(key));
    await releasePhotos(transaction, product.shopId, removedKeys, clock.now());
    return productId;
  });
  return readProduct(dependencies, owner, productId);
}

function checkStatusChange(product: ProductWithShop, { status }: ProductChanges): void {
  if (status === undefined || status === product.status) return;
  if (product.hiddenReason !== null) throw new Refusal('product_hidden_by_moderator');
  if (status === 'published') requireSellingShop(product.shop);
}

/** With a reason, hides a product. With null, lets its seller publish it again. */
export function moderateProduct(
  { database, clock }: Dependencies,
  moderator: Account,
  productId: string,
  reason: string | null,
): Promise<Product> {
  return inTransaction(database, async (transaction) => {
    const product = found(await lockProduct(transaction, productId));
    if ((reason === null) === (product.hiddenReason === null)) throw new Refusal('already_decided');
    const changes = { status: 'hidden', hiddenReason: reason } as const;
    await updateProduct(transaction, productId, changes);

    const record = {
      kind: reason === null ? 'product_restored' : 'product_hidden',
      subjectId: productId,
      createdAt: clock.now(),
    } as const;
    await insertDecision(transaction, { ...record, moderatorId: moderator.id, reason });
    await insertInboxItems(transaction, [
      {
        ...record,
        userId: product.shop.ownerId,
        subjectType: 'product',
        values: { title: product.title },
      },
    ]);
    return toProduct({ ...product, ...changes });
  });
}
