import type { Transaction } from '../db/database';
import type { ShopRow } from '../db/shop.schema';
import { lockProductsOfShop, updateProduct } from '../repositories/product.repository';
import { updateShop } from '../repositories/shop.repository';
import { learnWords } from '../repositories/vocabulary.repository';
import {
  productWordsOf,
  shopWordsOf,
  type SearchableProduct,
  type SearchableShop,
} from '../search/indexed-words';

export async function indexProduct(
  transaction: Transaction,
  product: SearchableProduct & { id: string },
  shop: SearchableShop,
): Promise<void> {
  const words = productWordsOf(product, shop);
  await updateProduct(transaction, product.id, words);
  await learnWords(transaction, words.allWords.split(' '));
}

/** A product is also found by its shop's names, so new ones are passed on to each. */
export async function indexShop(
  transaction: Transaction,
  shop: ShopRow,
  before?: SearchableShop,
): Promise<void> {
  const nameWords = shopWordsOf(shop);
  if (before && shopWordsOf(before) === nameWords) return;
  await updateShop(transaction, shop.id, { nameWords });
  for (const product of await lockProductsOfShop(transaction, shop.id)) {
    await updateProduct(transaction, product.id, productWordsOf(product, shop));
  }
  await learnWords(transaction, nameWords.split(' '));
}
