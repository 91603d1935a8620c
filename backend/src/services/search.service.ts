import type { Page } from '@yedina/contract/page';
import type { CatalogueQuery } from '@yedina/contract/product';
import type { Queryable } from '../db/database';
import {
  listCatalogue,
  type SummaryRow,
  type WordMatch,
} from '../repositories/catalogue.repository';
import { findWordsNear } from '../repositories/vocabulary.repository';
import { readSearchCursor, writeSearchCursor, type SearchPlace } from '../search/cursor';
import { termsOf, toTsQuery, type Term } from '../search/query';

type Results = Page<SummaryRow>;

/** Looks for the words as typed. Only if nothing has them does it forgive a typo. */
export async function searchCatalogue(
  database: Queryable,
  query: CatalogueQuery,
): Promise<Results> {
  if (!query.q) return listCatalogue(database, query);
  const terms = termsOf(query.q);
  if (terms.length === 0) return { items: [], nextCursor: null };
  if (query.cursor) return searchFrom(database, query, terms, readSearchCursor(query.cursor));

  const start = { within: query.sort ? 'anything' : 'title', after: '' } as const;
  const asTyped = await searchFrom(database, query, terms, { ...start, spelling: 'typed' });
  if (asTyped.items.length > 0) return asTyped;
  return searchFrom(database, query, terms, { ...start, spelling: 'corrected' });
}

/** Titles, then the rest: two plain lists, since ranking every match slows as the catalogue grows. */
async function searchFrom(
  database: Queryable,
  query: CatalogueQuery,
  terms: Term[],
  place: SearchPlace,
): Promise<Results> {
  const { spelling } = place;
  const nearWords =
    spelling === 'corrected'
      ? await findWordsNear(
          database,
          terms.map(({ stem }) => stem),
        )
      : undefined;
  const words = { tsQuery: toTsQuery(terms, nearWords), termCount: terms.length };

  async function list(
    within: WordMatch['within'],
    cursor: string,
    limit: number,
  ): Promise<Results> {
    const { items, nextCursor: after } = await listCatalogue(
      database,
      { ...query, cursor, limit },
      { ...words, within },
    );
    return { items, nextCursor: after && writeSearchCursor({ spelling, within, after }) };
  }

  const first = await list(place.within, place.after, query.limit);
  if (place.within !== 'title' || first.nextCursor) return first;

  const room = query.limit - first.items.length;
  const rest = await list('rest', '', room || 1);
  if (room > 0) return { ...rest, items: [...first.items, ...rest.items] };
  // The titles filled the page exactly, so the next one starts the rest, if there is any.
  if (rest.items.length === 0) return first;
  return { ...first, nextCursor: writeSearchCursor({ spelling, within: 'rest', after: '' }) };
}
