import type { Page } from '@yedina/contract/page';
import type { CatalogueQuery } from '@yedina/contract/product';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { parseInput } from '../errors/parse-input';
import {
  listCatalogue,
  type SummaryRow,
  type WordMatch,
} from '../repositories/catalogue.repository';
import { findWordsNear } from '../repositories/vocabulary.repository';
import { termsOf, toTsQuery, type Term } from '../search/query';

type Results = Page<SummaryRow>;
type Words = Omit<WordMatch, 'within'>;

/** A search's cursor: which spelling it went on with, in which part of the text, and how far. */
const cursorSchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => (cursor || 'typed.title.').split('.'))
    .pipe(z.tuple([z.enum(['typed', 'corrected']), z.enum(['title', 'rest']), z.string()])),
});

/** Looks for the words as typed. Only if nothing has them does it forgive a typo. */
export async function searchCatalogue(
  database: Queryable,
  query: CatalogueQuery,
): Promise<Results> {
  if (!query.q) return listCatalogue(database, query);
  const terms = termsOf(query.q);
  if (terms.length === 0) return { items: [], nextCursor: null };

  const [spelling, part, cursor] = parseInput(cursorSchema, { cursor: query.cursor ?? '' }).cursor;
  if (spelling === 'typed') {
    const results = await titlesFirst(database, { ...query, cursor }, wordsOf(terms), part);
    if (results.items.length > 0 || query.cursor) return marked('typed', results);
  }
  const nearWords = await findWordsNear(
    database,
    terms.map(({ stem }) => stem),
  );
  return marked(
    'corrected',
    await titlesFirst(database, { ...query, cursor }, wordsOf(terms, nearWords), part),
  );
}

function wordsOf(terms: Term[], nearWords?: string[]): Words {
  return { tsQuery: toTsQuery(terms, nearWords), termCount: terms.length };
}

/** Two plain lists end to end, since ranking every match slows down as the catalogue grows. */
async function titlesFirst(
  database: Queryable,
  query: CatalogueQuery,
  words: Words,
  part: 'title' | 'rest',
): Promise<Results> {
  const list = (within: WordMatch['within'], page = query): Promise<Results> =>
    listCatalogue(database, page, { ...words, within });
  if (query.sort) return marked('rest', await list('anything'));
  if (part === 'rest') return marked('rest', await list('the rest'));

  const titles = await list('title');
  if (titles.nextCursor) return marked('title', titles);

  const room = query.limit - titles.items.length;
  const rest = await list('the rest', { ...query, cursor: undefined, limit: room || 1 });
  // With no room left, all that matters is whether the rest has a beginning.
  if (room === 0)
    return marked('rest', { ...titles, nextCursor: rest.items.length > 0 ? '' : null });
  return marked('rest', { ...rest, items: [...titles.items, ...rest.items] });
}

function marked(mark: string, { items, nextCursor }: Results): Results {
  return { items, nextCursor: nextCursor === null ? null : `${mark}.${nextCursor}` };
}
