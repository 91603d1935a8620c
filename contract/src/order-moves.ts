import type { Move, Party } from './moves';

export const orderStatuses = [
  'awaiting_payment',
  'paid',
  'accepted',
  'shipped',
  'delivered',
  'cancelled',
  'rejected',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** The two ways in which an order ends without a sale. */
export const undoneStatuses: OrderStatus[] = ['cancelled', 'rejected'];

export const paymentMethods = ['online', 'transfer', 'qr'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** Each is also the last part of its route: `POST /orders/:id/confirm-transfer`. */
export const orderActions = [
  'pay',
  'confirm-transfer',
  'accept',
  'ship',
  'deliver',
  'record-late-transfer',
  'close-problem',
  'report-problem',
  'reject',
  'cancel',
] as const;
export type OrderAction = (typeof orderActions)[number];

export const orderDelaysInDays = {
  transferReminder: 5,
  payment: 7,
  sellerAnswer: 7,
  automaticDelivery: 14,
} as const;

export interface OrderFacts {
  status: OrderStatus;
  isByCard: boolean;
  /** The buyer chose a transfer and nobody has recorded its arrival. */
  isTransferMissing: boolean;
  /** The seller has let the delay for answering go by. */
  isAnswerOverdue: boolean;
  hasOpenProblem: boolean;
}

/** Who may do what to an order, and from which status. */
export const orderMoves: Move<OrderAction, OrderFacts>[] = [
  {
    action: 'pay',
    by: ['buyer'],
    from: ['awaiting_payment'],
    onlyIf: (order) => order.isByCard,
  },
  {
    action: 'confirm-transfer',
    by: ['seller', 'moderator'],
    from: ['awaiting_payment'],
    onlyIf: (order) => order.isTransferMissing,
  },
  { action: 'accept', by: ['seller'], from: ['paid'] },
  { action: 'reject', by: ['seller'], from: ['paid'] },
  { action: 'ship', by: ['seller'], from: ['accepted'] },
  { action: 'deliver', by: ['buyer'], from: ['shipped'] },

  {
    action: 'report-problem',
    by: ['buyer'],
    from: ['accepted', 'shipped'],
    onlyIf: (order) => !order.hasOpenProblem,
  },
  {
    action: 'report-problem',
    by: ['buyer'],
    from: ['awaiting_payment', 'cancelled'],
    onlyIf: (order) => order.isTransferMissing && !order.hasOpenProblem,
  },
  {
    action: 'close-problem',
    by: ['moderator'],
    from: orderStatuses,
    onlyIf: (order) => order.hasOpenProblem,
  },

  { action: 'cancel', by: ['buyer'], from: ['awaiting_payment'] },
  {
    action: 'cancel',
    by: ['buyer', 'moderator'],
    from: ['paid'],
    onlyIf: (order) => order.isAnswerOverdue,
  },
  { action: 'cancel', by: ['seller', 'moderator'], from: ['accepted'] },
  {
    action: 'cancel',
    by: ['moderator'],
    from: ['awaiting_payment', 'shipped'],
    onlyIf: (order) => order.hasOpenProblem,
  },
  {
    action: 'record-late-transfer',
    by: ['seller', 'moderator'],
    from: ['cancelled'],
    onlyIf: (order) => order.isTransferMissing,
  },
];

/** Whoever disappoints the other side, or acts in their place, says why. */
export function needsExplanation(action: OrderAction, party: Party): boolean {
  if (party === 'moderator') return true;
  if (action === 'cancel') return party === 'seller';
  return action === 'reject' || action === 'report-problem';
}
