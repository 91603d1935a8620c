import type { Impact } from '@yedina/contract/certificate';
import { undoneStatuses } from '@yedina/contract/order-moves';
import type { Page, PageQuery } from '@yedina/contract/page';
import {
  and,
  countDistinct,
  eq,
  getTableColumns,
  gte,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import { certificates, type CertificateRow } from '../db/certificate.schema';
import type { Queryable, Transaction } from '../db/database';
import { orderItems, orders, type OrderRow } from '../db/order.schema';
import { projects } from '../db/project.schema';
import { sumOf } from './aggregates';
import { afterCursor, inOrder, newestFirst, toPage } from './paging';
import { onlyRow } from './rows';

export type CertificateWithOrder = CertificateRow & { order: OrderRow };

/** A project's one line stands for all its pieces. */
export function findPiecesOfOrder(
  transaction: Transaction,
  orderId: string,
): Promise<CertificateRow['lines']> {
  return transaction
    .select({
      title: orderItems.title,
      qty: sql<number>`coalesce(${projects.quantity}, ${orderItems.qty})`,
    })
    .from(orderItems)
    .leftJoin(projects, eq(projects.orderId, orderItems.orderId))
    .where(eq(orderItems.orderId, orderId))
    .orderBy(orderItems.position);
}

export async function insertCertificate(
  transaction: Transaction,
  certificate: typeof certificates.$inferInsert,
): Promise<void> {
  await transaction.insert(certificates).values(certificate);
}

export async function findCertificateByPublicId(
  database: Queryable,
  publicId: string,
): Promise<CertificateWithOrder | undefined> {
  const { items } = await listCertificates(database, eq(certificates.publicId, publicId), {
    limit: 1,
  });
  return items[0];
}

export function listOwnCertificates(
  database: Queryable,
  businessId: string,
  query: PageQuery,
): Promise<Page<CertificateWithOrder>> {
  return listCertificates(database, eq(certificates.businessId, businessId), query);
}

export async function sumValidCertificates(
  database: Queryable,
  businessId: string,
  since: Date,
): Promise<Omit<Impact, 'year'>> {
  const rows = await database
    .select({
      amountMillimes: sumOf(orders.totalMillimes),
      itemsCount: sumOf(certificates.itemsCount),
      workshopCount: countDistinct(orders.shopId),
    })
    .from(certificates)
    .innerJoin(orders, eq(orders.id, certificates.orderId))
    .where(
      and(
        eq(certificates.businessId, businessId),
        gte(certificates.issuedAt, since),
        notInArray(orders.status, undoneStatuses),
      ),
    );
  return onlyRow(rows);
}

async function listCertificates(
  database: Queryable,
  filter: SQL,
  query: PageQuery,
): Promise<Page<CertificateWithOrder>> {
  const ordering = newestFirst({ createdAt: certificates.issuedAt, id: certificates.id });
  const rows = await database
    .select({ ...getTableColumns(certificates), order: orders })
    .from(certificates)
    .innerJoin(orders, eq(orders.id, certificates.orderId))
    .where(and(filter, afterCursor(ordering, query)))
    .orderBy(...inOrder(ordering))
    .limit(query.limit + 1);
  return toPage(rows, query, (certificate) => certificate.issuedAt);
}
