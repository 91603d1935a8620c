import type { Order } from '@yedina/contract/order';
import { needsExplanation, orderMoves, type OrderAction } from '@yedina/contract/order-moves';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { findFullOrder } from '../repositories/full-order.repository';
import { lockOrder } from '../repositories/order.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf, requireMove } from '../rules/moves';
import { factsOf } from '../rules/orders';
import { toOrder } from '../views/order.view';
import type { OrderStep } from './order-event.service';

export async function readOrder(
  { database, clock }: Dependencies,
  viewer: Account,
  orderId: string,
): Promise<Order> {
  return toOrder(found(await findFullOrder(database, orderId)), viewer, clock.now());
}

interface OrderRequest {
  user: Account;
  orderId: string;
  action: OrderAction;
  note: string | null;
}

/** Locks the order, checks the action against the table of moves, and then performs it. */
export async function actOnOrder(
  dependencies: Dependencies,
  { user, orderId, action, note }: OrderRequest,
  perform: (step: OrderStep) => Promise<void>,
): Promise<Order> {
  await inTransaction(dependencies.database, async (transaction) => {
    const order = found(await lockOrder(transaction, orderId));
    const party = partyOf(order, user);
    const now = dependencies.clock.now();
    requireMove(orderMoves, factsOf(order, now), action, party);
    if (!note && needsExplanation(action, party)) throw new Refusal('explanation_needed');
    await perform({ transaction, order, actor: party, userId: user.id, note, now });
  });
  return readOrder(dependencies, user, orderId);
}
