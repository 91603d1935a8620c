import type { OpenMatters } from '@yedina/contract/deletion';
import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { orders } from '../db/order.schema';
import { payouts } from '../db/payout.schema';
import { projects } from '../db/project.schema';
import { refunds } from '../db/refund.schema';
import { countOf, sumOf } from './aggregates';
import { isUnderWay, sidesOf } from './order.repository';
import { isPartyToProject } from './project.repository';
import { isDueByHand } from './refund.repository';
import { onlyRow } from './rows';
import type { Account } from './user.repository';

const isTransferUnderWay = and(isUnderWay, eq(orders.method, 'transfer'));

export async function leaveIbanOnTransfers(
  database: Queryable,
  buyerId: string,
  refundIban: string,
): Promise<void> {
  await database
    .update(orders)
    .set({ refundIban })
    .where(and(eq(orders.buyerId, buyerId), isTransferUnderWay));
}

export function findRefundsNeedingIban(
  database: Queryable,
  buyerId: string,
): Promise<{ id: string }[]> {
  return database
    .select({ id: refunds.id })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(eq(orders.buyerId, buyerId), isDueByHand, isNull(refunds.iban)));
}

export async function getOpenMatters(database: Queryable, user: Account): Promise<OpenMatters> {
  const { bought, sold } = sidesOf(user);
  const isOwed = or(
    eq(payouts.status, 'pending'),
    and(eq(orders.status, 'shipped'), ne(orders.method, 'transfer')),
  );
  const rows = await database
    .select({
      unpaidOrders: countOf(eq(orders.status, 'awaiting_payment')),
      purchasesUnderWay: countOf(and(bought, isUnderWay)),
      transfersUnderWay: countOf(and(bought, isTransferUnderWay)),
      salesToRefund: countOf(and(sold, inArray(orders.status, ['paid', 'accepted']))),
      owedMillimes: sumOf(orders.totalMillimes, and(sold, isOwed)),
      openProjects: database.$count(
        projects,
        and(isPartyToProject(user), inArray(projects.status, ['sent', 'quoted'])),
      ),
    })
    .from(orders)
    .leftJoin(payouts, eq(payouts.orderId, orders.id))
    .where(or(bought, sold));
  return {
    ...onlyRow(rows),
    refundsNeedingIban: (await findRefundsNeedingIban(database, user.id)).length,
  };
}
