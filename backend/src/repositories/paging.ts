import { idSchema } from '@yedina/contract/fields';
import type { Page, PageQuery } from '@yedina/contract/page';
import { asc, desc, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { parseInput } from '../errors/parse-input';

/** A list's order. The id breaks ties, so that paging never repeats or skips a row. */
export interface Ordering {
  /** A time or a whole number. */
  column: PgColumn | SQL<number>;
  id: PgColumn;
  direction: 'asc' | 'desc';
}

export function newestFirst(table: { createdAt: PgColumn; id: PgColumn }): Ordering {
  return { column: table.createdAt, id: table.id, direction: 'desc' };
}

export function oldestFirst(table: { createdAt: PgColumn; id: PgColumn }): Ordering {
  return { column: table.createdAt, id: table.id, direction: 'asc' };
}

export function inOrder({ column, id, direction }: Ordering): SQL[] {
  return [column, id].map(direction === 'asc' ? asc : desc);
}

/** A cursor is the last row's place: its value in the ordered column, then its id. */
const cursorSchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(
      z.tuple([
        z
          .string()
          .regex(/^\d{1,13}$/)
          .transform(Number),
        idSchema,
      ]),
    ),
});

interface Place {
  place: Date | number | Placeholder;
  lastId: string | Placeholder;
}

function isByTime({ column }: Ordering): boolean {
  return 'dataType' in column && column.dataType === 'date';
}

export function readCursor(ordering: Ordering, query: PageQuery): Place | undefined {
  if (!query.cursor) return undefined;
  const [place, lastId] = parseInput(cursorSchema, query).cursor;
  return { place: isByTime(ordering) ? new Date(place) : place, lastId };
}

export function afterPlace(ordering: Ordering, { place, lastId }: Place): SQL {
  const type = isByTime(ordering) ? sql`timestamptz` : sql`bigint`;
  const isPast = ordering.direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${ordering.column}, ${ordering.id}) ${isPast} (${place}::${type}, ${lastId}::uuid)`;
}

export function afterCursor(ordering: Ordering, query: PageQuery): SQL | undefined {
  const place = readCursor(ordering, query);
  return place && afterPlace(ordering, place);
}

/** Takes up to one row more than the limit, which shows whether a next page exists. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  query: PageQuery,
  placeOf: (row: Row) => Date | number | null,
): Page<Row> {
  const items = rows.slice(0, query.limit);
  const last = rows.length > query.limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${Number(placeOf(last))}_${last.id}` : null };
}
