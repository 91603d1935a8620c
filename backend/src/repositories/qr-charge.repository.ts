import type { Page, PageQuery } from '@yedina/contract/page';
import type { DayTakings } from '@yedina/contract/qr-charge';
import { and, count, eq, getTableColumns, gt, gte, isNotNull, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { orders, type OrderRow } from '../db/order.schema';
import { qrCharges, type QrChargeRow } from '../db/qr-charge.schema';
import { shops, type ShopRow } from '../db/shop.schema';
import { sumOf } from './aggregates';
import { afterCursor, inOrder, newestFirst, toPage } from './paging';
import { onlyRow } from './rows';

export type FullQrCharge = QrChargeRow & {
  shop: Pick<ShopRow, 'ownerId' | 'name' | 'associationName'>;
  paidOrder: Pick<OrderRow, 'id' | 'reference' | 'buyerId'> | null;
};

const isOpen = eq(qrCharges.status, 'open');

export async function insertQrCharge(
  transaction: Transaction,
  charge: typeof qrCharges.$inferInsert,
): Promise<QrChargeRow> {
  return onlyRow(await transaction.insert(qrCharges).values(charge).returning());
}

export async function findQrCharge(
  database: Queryable,
  chargeId: string,
): Promise<FullQrCharge | undefined> {
  const { items } = await listQrCharges(database, eq(qrCharges.id, chargeId), { limit: 1 });
  return items[0];
}

/** True for the first payment to arrive in time, and for no other. */
export async function takeQrCharge(
  transaction: Transaction,
  chargeId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(qrCharges)
    .set({ status: 'paid', paidAt: now })
    .where(and(eq(qrCharges.id, chargeId), isOpen, gt(qrCharges.expiresAt, now)));
  return rowCount === 1;
}

export async function expireQrCharge(
  database: Queryable,
  chargeId: string,
  expiresAt: Date,
): Promise<void> {
  await database
    .update(qrCharges)
    .set({ status: 'expired', expiresAt })
    .where(and(eq(qrCharges.id, chargeId), isOpen));
}

export async function expireQrChargesOfShop(
  transaction: Transaction,
  shopId: string,
): Promise<void> {
  await transaction
    .update(qrCharges)
    .set({ status: 'expired' })
    .where(and(eq(qrCharges.shopId, shopId), isOpen));
}

function paidSince(shopId: string, since: Date): SQL | undefined {
  return and(eq(qrCharges.shopId, shopId), gte(qrCharges.paidAt, since));
}

export function listQrSales(
  database: Queryable,
  shopId: string,
  since: Date,
  query: PageQuery,
): Promise<Page<FullQrCharge>> {
  return listQrCharges(database, paidSince(shopId, since), query);
}

export async function sumQrSales(
  database: Queryable,
  shopId: string,
  since: Date,
): Promise<DayTakings> {
  return onlyRow(
    await database
      .select({ count: count(), totalMillimes: sumOf(qrCharges.amountMillimes) })
      .from(qrCharges)
      .where(paidSince(shopId, since)),
  );
}

async function listQrCharges(
  database: Queryable,
  filter: SQL | undefined,
  query: PageQuery,
): Promise<Page<FullQrCharge>> {
  const ordering = newestFirst({ createdAt: qrCharges.paidAt, id: qrCharges.id });
  const rows = await database
    .select({
      ...getTableColumns(qrCharges),
      shop: { ownerId: shops.ownerId, name: shops.name, associationName: shops.associationName },
      paidOrder: { id: orders.id, reference: orders.reference, buyerId: orders.buyerId },
    })
    .from(qrCharges)
    .innerJoin(shops, eq(shops.id, qrCharges.shopId))
    .leftJoin(orders, and(eq(orders.qrChargeId, qrCharges.id), isNotNull(orders.paidAt)))
    .where(and(filter, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (charge) => charge.paidAt);
}
