import type { OrderQuery } from '@yedina/contract/order';
import { orderDelaysInDays } from '@yedina/contract/order-moves';
import type { Page, PageQuery } from '@yedina/contract/page';
import { and, eq, isNotNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { notes, type NoteRow } from '../db/note.schema';
import {
  orderEvents,
  orderItems,
  orders,
  type OrderEventRow,
  type OrderItemRow,
} from '../db/order.schema';
import { refunds, type RefundRow } from '../db/refund.schema';
import type { ReviewRow } from '../db/review.schema';
import { daysBefore } from '../lib/time';
import { builtOnce } from './built-once';
import { sidesOf, type OrderWithSeller } from './order.repository';
import { afterCursor, inOrder, newestFirst, oldestFirst, toPage, type Ordering } from './paging';
import type { Account } from './user.repository';

/** An order with everything that its screen shows. */
export interface FullOrder extends OrderWithSeller {
  items: (OrderItemRow & { product: { stock: number } | null })[];
  events: OrderEventRow[];
  shop: { ownerId: string; contact: string | null };
  notes: NoteRow[];
  refunds: RefundRow[];
  reviews: ReviewRow[];
}

export const awaitsTransfer = and(
  eq(orders.status, 'awaiting_payment'),
  eq(orders.method, 'transfer'),
);

type OrderQueue = 'transfers' | 'problems' | 'unanswered-orders';

export function orderQueuesAt(now: Date): Record<OrderQueue, SQL | undefined> {
  return {
    transfers: awaitsTransfer,
    problems: isNotNull(orders.problemReportedAt),
    'unanswered-orders': and(
      eq(orders.status, 'paid'),
      lte(orders.paidAt, daysBefore(now, orderDelaysInDays.sellerAnswer)),
    ),
  };
}

const parts = {
  shop: { columns: { ownerId: true, contact: true } },
  items: { orderBy: orderItems.position, with: { product: { columns: { stock: true } } } },
  events: { orderBy: orderEvents.id },
  refunds: { orderBy: refunds.createdAt },
  notes: { orderBy: notes.id },
  reviews: true,
} as const;

function withSellerId(order: Omit<FullOrder, 'sellerId'>): FullOrder {
  return { ...order, sellerId: order.shop.ownerId };
}

export async function findFullOrder(
  database: Queryable,
  orderId: string,
): Promise<FullOrder | undefined> {
  const order = await builtOnce(database, 'order', () =>
    database.query.orders.findFirst({
      where: eq(orders.id, sql.placeholder('orderId')),
      with: parts,
    }),
  ).execute({ orderId });
  return order && withSellerId(order);
}

export function listOrdersByReference(
  database: Queryable,
  reference: string,
): Promise<Page<FullOrder>> {
  return listOrders(database, eq(orders.reference, reference), newestFirst(orders), { limit: 1 });
}

export function listOwnOrders(
  database: Queryable,
  user: Account,
  query: OrderQuery,
): Promise<Page<FullOrder>> {
  const sides = sidesOf(user);
  const filter = and(
    query.side ? sides[query.side] : or(sides.bought, sides.sold),
    query.status ? eq(orders.status, query.status) : undefined,
    query.method ? eq(orders.method, query.method) : undefined,
  );
  return listOrders(database, filter, newestFirst(orders), query);
}

export function listOrderQueue(
  database: Queryable,
  queue: OrderQueue,
  now: Date,
  query: PageQuery,
): Promise<Page<FullOrder>> {
  return listOrders(database, orderQueuesAt(now)[queue], oldestFirst(orders), query);
}

async function listOrders(
  database: Queryable,
  filter: SQL | undefined,
  ordering: Ordering,
  query: PageQuery,
): Promise<Page<FullOrder>> {
  const rows = await database.query.orders.findMany({
    where: and(filter, afterCursor(ordering, query)),
    orderBy: inOrder(ordering),
    limit: query.limit + 1,
    with: parts,
  });
  return toPage(rows.map(withSellerId), query, (order) => order.createdAt);
}
