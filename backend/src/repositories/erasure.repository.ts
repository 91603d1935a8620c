import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  ne,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { favourites } from '../db/favourite.schema';
import { idempotencyKeys } from '../db/idempotency.schema';
import { inboxItems } from '../db/inbox.schema';
import { photos } from '../db/media.schema';
import { decisions } from '../db/moderation.schema';
import { notes } from '../db/note.schema';
import { orderItems, orders } from '../db/order.schema';
import { payouts } from '../db/payout.schema';
import { products } from '../db/product.schema';
import { milestones, projects } from '../db/project.schema';
import { refunds } from '../db/refund.schema';
import { reviews } from '../db/review.schema';
import { sessions } from '../db/session.schema';
import { shops, type ShopRow } from '../db/shop.schema';
import { users } from '../db/user.schema';
import { daysBefore } from '../lib/time';
import { isUnderWay } from './order.repository';
import { isPartyToProject } from './project.repository';
import type { Account } from './user.repository';

/** Leaves a row that names nobody, for the order records to point to. */
export async function erasePerson(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const table of [sessions, favourites, inboxItems, idempotencyKeys])
    await transaction.delete(table).where(eq(table.userId, userId));
  await transaction.delete(notes).where(eq(notes.authorId, userId));
  await transaction
    .update(reviews)
    .set({ authorId: null, orderId: null })
    .where(eq(reviews.authorId, userId));
  // Nobody can fetch them from here on. Their files go right after the commit, or with a sweep.
  await transaction
    .update(photos)
    .set({ usedFor: null, unusedSince: new Date(0) })
    .where(eq(photos.ownerId, userId));

  const blank = {
    name: '',
    email: null,
    photoKey: null,
    companyName: null,
    pushToken: null,
    role: null,
  };
  const defaults = { largeButtons: false, highContrast: false, autoSpeak: false };
  await transaction
    .update(users)
    .set({ ...blank, ...defaults, subject: `deleted:${userId}`, deletionRequestedAt: now })
    .where(eq(users.id, userId));
}

/** A project that never became an order is no accounting record. Gives those that were still open. */
export async function eraseUnorderedProjects(
  transaction: Transaction,
  user: Account,
): Promise<{ buyerId: string; sellerId: string }[]> {
  const erased = await transaction
    .delete(projects)
    .where(and(isPartyToProject(user), isNull(projects.orderId)))
    .returning({
      id: projects.id,
      status: projects.status,
      buyerId: projects.buyerId,
      sellerId: sql<string>`(select owner_id from ${shops} where id = projects.shop_id)`,
    });
  await transaction.delete(inboxItems).where(
    inArray(
      inboxItems.subjectId,
      erased.map(({ id }) => id),
    ),
  );
  return erased.filter(({ status }) => status === 'sent' || status === 'quoted');
}

/** Keeps what a moderator needs to close its debts, which `eraseSettledShops` removes in turn. */
export async function eraseShop(
  transaction: Transaction,
  shopId: string,
  kept: Pick<ShopRow, 'contact' | 'status' | 'submittedAt'>,
  now: Date,
): Promise<void> {
  const idsIn = (table: typeof products | typeof orders | typeof projects): SQL =>
    sql`${transaction.select({ id: table.id }).from(table).where(eq(table.shopId, shopId))}`;

  await transaction.delete(decisions).where(inArray(decisions.subjectId, idsIn(products)));
  await transaction
    .update(milestones)
    .set({ photoKeys: [] })
    .where(inArray(milestones.projectId, idsIn(projects)));
  await transaction
    .update(orderItems)
    .set({ productId: null, photoKey: null })
    .where(inArray(orderItems.orderId, idsIn(orders)));
  await transaction.delete(reviews).where(eq(reviews.shopId, shopId));
  await transaction.delete(products).where(eq(products.shopId, shopId));

  const blank = {
    name: '',
    associationName: '',
    nameWords: '',
    description: '',
    lat: 0,
    lng: 0,
    registrationNumber: null,
    requestedAssociationName: null,
  };
  await transaction
    .update(shops)
    .set({ ...blank, ...kept, deletedAt: now })
    .where(eq(shops.id, shopId));
}

/** Money may still have to move for such an order. */
const isUnsettled = or(
  isUnderWay,
  isNotNull(orders.problemReportedAt),
  sql`exists (select from ${payouts} where ${payouts.orderId} = ${orders.id} and ${payouts.status} = 'pending')`,
  sql`exists (select from ${refunds} where ${refunds.orderId} = ${orders.id} and ${refunds.status} = 'due' and ${refunds.isByHand})`,
);

/** How long the transfer for a cancelled order may still turn up. */
const lateTransferDays = 30;

export async function eraseSettledShops(transaction: Transaction, now: Date): Promise<void> {
  const mayStillBePaid = and(
    eq(orders.method, 'transfer'),
    isNull(orders.transferReceivedAt),
    gt(orders.updatedAt, daysBefore(now, lateTransferDays)),
  );
  const unsettledOrders = transaction
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.shopId, shops.id), or(isUnsettled, mayStillBePaid)));
  const erased = await transaction
    .update(shops)
    .set({
      iban: '',
      contact: null,
      requestedIban: null,
      submittedAt: null,
      status: 'draft',
      statusReason: null,
    })
    .where(and(isNotNull(shops.deletedAt), ne(shops.iban, ''), notExists(unsettledOrders)))
    .returning({ id: shops.id });
  await transaction.delete(decisions).where(
    inArray(
      decisions.subjectId,
      erased.map(({ id }) => id),
    ),
  );
}

const deletedUserIds = sql`(select ${users.id} from ${users} where ${isNotNull(users.deletionRequestedAt)})`;

/** News that reached someone after they left, and news of a project that has been purged. */
export async function eraseOrphanedInboxItems(database: Queryable): Promise<void> {
  const itsProject = database
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.id, inboxItems.subjectId));
  await database
    .delete(inboxItems)
    .where(
      or(
        inArray(inboxItems.userId, deletedUserIds),
        and(eq(inboxItems.subjectType, 'project'), notExists(itsProject)),
      ),
    );
}

/** Deleting an order takes its project, payments, payout, refunds and certificate with it. */
export async function purgeOrdersOfDeletedUsers(
  database: Queryable,
  closedBefore: Date,
): Promise<void> {
  const deletedShops = database
    .select({ id: shops.id })
    .from(shops)
    .where(isNotNull(shops.deletedAt));
  await database
    .delete(orders)
    .where(
      and(
        or(inArray(orders.buyerId, deletedUserIds), inArray(orders.shopId, deletedShops)),
        lte(orders.updatedAt, closedBefore),
        sql`not ${isUnsettled}`,
      ),
    );
}
