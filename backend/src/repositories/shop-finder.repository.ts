import type { Coordinates } from '@yedina/contract/governorates';
import type { Page } from '@yedina/contract/page';
import type { ShopQuery } from '@yedina/contract/shop-query';
import { and, between, eq, getTableColumns, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { shops, type ShopRow } from '../db/shop.schema';
import { termsOf, toTsQuery } from '../search/query';
import { afterCursor, inOrder, oldestFirst, toPage, type Ordering } from './paging';

export type FoundShop = ShopRow & { distanceMetres: number | null };

const earthRadiusMetres = 6_371_000;
/** A little under the true figure, so that the box is a little larger than the circle. */
const kilometresPerDegree = 110;

export async function findShops(database: Queryable, query: ShopQuery): Promise<Page<FoundShop>> {
  const { around, governorate, q } = query;
  const distance = around && metresFrom(around);
  const ordering: Ordering = distance
    ? { column: distance, id: shops.id, direction: 'asc' }
    : oldestFirst(shops);
  const rows = await database
    .select({ ...getTableColumns(shops), distanceMetres: distance ?? sql<null>`null` })
    .from(shops)
    .where(
      and(
        eq(shops.status, 'verified'),
        around && distance && and(isInBoxAround(around), lte(distance, around.radiusKm * 1000)),
        governorate && eq(shops.governorate, governorate),
        q ? sql`${shops.nameWords} @@ ${toTsQuery(termsOf(q))}::tsquery` : undefined,
        afterCursor(ordering, query),
      ),
    )
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (shop) => shop.distanceMetres ?? shop.createdAt);
}

/** What the index can answer, before any distance is worked out. */
function isInBoxAround({
  lat,
  lng,
  radiusKm,
}: Coordinates & { radiusKm: number }): SQL | undefined {
  const height = radiusKm / kilometresPerDegree;
  const width = height / Math.cos((lat * Math.PI) / 180);
  return and(
    between(shops.lat, lat - height, lat + height),
    between(shops.lng, lng - width, lng + width),
  );
}

/** By the haversine formula. */
function metresFrom({ lat, lng }: Coordinates): SQL<number> {
  const northward = sql`sind((${shops.lat} - ${lat}) / 2) ^ 2`;
  const eastward = sql`cosd(${lat}) * cosd(${shops.lat}) * sind((${shops.lng} - ${lng}) / 2) ^ 2`;
  return sql<number>`(${2 * earthRadiusMetres} * asin(least(1, sqrt(${northward} + ${eastward}))))::integer`;
}
