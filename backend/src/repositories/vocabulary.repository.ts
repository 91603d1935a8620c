import { and, arrayOverlaps, eq, notExists, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { products } from '../db/product.schema';
import { vocabulary } from '../db/search.schema';
import { typoKeysOf } from '../search/words';

/** `words` come sorted, so that two sellers adding the same ones never wait on each other. */
export async function learnWords(transaction: Transaction, words: string[]): Promise<void> {
  await transaction
    .insert(vocabulary)
    .values(words.map((word) => ({ word, typoKeys: typoKeysOf(word) })))
    .onConflictDoNothing();
}

export async function findWordsNear(database: Queryable, words: string[]): Promise<string[]> {
  const rows = await database
    .select({ word: vocabulary.word })
    .from(vocabulary)
    .where(arrayOverlaps(vocabulary.typoKeys, words.flatMap(typoKeysOf)));
  return rows.map(({ word }) => word);
}

/** Those of these words that no product has any more. */
export async function forgetUnusedWords(transaction: Transaction, words: string[]): Promise<void> {
  const usingIt = transaction
    .select({ id: products.id })
    .from(products)
    .where(sql`${products.allWords} @@ ${vocabulary.word}::tsquery`);
  await transaction
    .delete(vocabulary)
    .where(and(eq(vocabulary.word, sql`any(${sql.param(words)})`), notExists(usingIt)));
}
