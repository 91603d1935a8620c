import { allowedActions } from '@yedina/contract/moves';
import type { Order, OrderEvent, OrderItem } from '@yedina/contract/order';
import { orderMoves } from '@yedina/contract/order-moves';
import type { OrderEventRow, OrderItemRow } from '../db/order.schema';
import type { FullOrder } from '../repositories/full-order.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf } from '../rules/moves';
import { deadlineOf, factsOf } from '../rules/orders';
import { toNote } from './note.view';
import { toRefund } from './refund.view';
import { toOwnReview } from './review.view';

export function toOrder(order: FullOrder, viewer: Account, now: Date): Order {
  const party = partyOf(order, viewer);
  const isUnpaid = order.status === 'awaiting_payment';
  return {
    id: order.id,
    reference: order.reference,
    buyerId: order.buyerId,
    shopId: order.shopId,
    shopName: order.shopName,
    shopContact: party === 'moderator' ? order.shop.contact : null,
    party,
    actions: allowedActions(orderMoves, factsOf(order, now), party),
    items: order.items.map(toItem),
    subtotalMillimes: order.subtotalMillimes,
    shippingMillimes: order.shippingMillimes,
    totalMillimes: order.totalMillimes,
    method: order.method,
    status: order.status,
    address: order.address,
    iban: isUnpaid ? order.iban : null,
    transferRef: order.method === 'transfer' ? order.reference : null,
    paymentRef: order.paymentRef,
    projectId: order.projectId,
    carrier: order.carrier,
    trackingNo: order.trackingNo,
    deadline: deadlineOf(order)?.toISOString() ?? null,
    isStockShort:
      isUnpaid && order.items.some(({ product, qty }) => product !== null && product.stock < qty),
    hasOpenProblem: order.problemReportedAt !== null,
    events: order.events.map(toEvent),
    notes: order.notes.map(toNote),
    refunds: order.refunds.map((refund) => toRefund({ ...refund, order }, viewer)),
    reviews: order.reviews
      .filter((review) => !review.isHidden || party === 'buyer')
      .map((review) => toOwnReview(review, viewer, now)),
    createdAt: order.createdAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
  };
}

function toItem({ productId, title, photoKey, unitMillimes, qty }: OrderItemRow): OrderItem {
  return { productId, title, photoKey, unitMillimes, qty };
}

function toEvent({ kind, status, actor, note, createdAt }: OrderEventRow): OrderEvent {
  return { kind, status, actor, note, createdAt: createdAt.toISOString() };
}
