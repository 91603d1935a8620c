import { arrayOverlaps, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { products } from '../db/product.schema';
import { vocabulary } from '../db/search.schema';
import { shops } from '../db/shop.schema';
import { typoKeysOf } from '../search/typos';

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

/** A word that a seller once wrote may be a name or a phone number, and must not outlast its text. */
export async function forgetUnusedWords(database: Queryable): Promise<void> {
  const unused = database
    .select({ word: vocabulary.word })
    .from(vocabulary)
    .except(database.select({ word: wordsIn(products.allWords) }).from(products))
    .except(database.select({ word: wordsIn(shops.nameWords) }).from(shops));
  await database.delete(vocabulary).where(inArray(vocabulary.word, unused));
}

function wordsIn(column: Column): SQL<string> {
  return sql`unnest(tsvector_to_array(${column}))`;
}
