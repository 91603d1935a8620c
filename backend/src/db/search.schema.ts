import { customType, index, pgTable, text } from 'drizzle-orm/pg-core';

/** Written as words and spaces, already folded: PostgreSQL's stemmers split Arabic forms apart. */
export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Every word of the catalogue, from which a mistyped one is corrected. */
export const vocabulary = pgTable(
  'vocabulary',
  { word: text().primaryKey(), typoKeys: text().array().notNull() },
  (table) => [index('vocabulary_by_typo').using('gin', table.typoKeys).with({ fastupdate: false })],
);
