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

export const paymentMethods = ['online', 'transfer', 'qr'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** How a user stands to one order. */
export const parties = ['buyer', 'seller', 'moderator'] as const;
export type Party = (typeof parties)[number];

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
  isPaidOnline: boolean;
  /** The buyer chose a transfer and nobody has recorded its arrival. */
  isTransferMissing: boolean;
  /** The seller has let the delay for answering go by. */
  isAnswerOverdue: boolean;
  hasOpenProblem: boolean;
}

interface OrderMove {
  action: OrderAction;
  by: readonly Party[];
  from: readonly OrderStatus[];
  onlyIf?: (order: OrderFacts) => boolean;
}

/** Who may do what to an order, and from which status. Whatever is not here is refused. */
const orderMoves: OrderMove[] = [
  {
    action: 'pay',
    by: ['buyer'],
    from: ['awaiting_payment'],
    onlyIf: (order) => order.isPaidOnline,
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

  { action: 'cancel', by: ['buyer'], from: ['awaiting_payment'] },
  { action: 'cancel', by: ['buyer'], from: ['paid'], onlyIf: (order) => order.isAnswerOverdue },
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
];

export function allowedActions(order: OrderFacts, party: Party): OrderAction[] {
  const moves = orderMoves.filter(
    ({ by, from, onlyIf }) =>
      by.includes(party) && from.includes(order.status) && (onlyIf?.(order) ?? true),
  );
  return orderActions.filter((action) => moves.some((move) => move.action === action));
}

/** Tells "not yours to do" from "not now". */
export function isEverAllowed(action: OrderAction, party: Party): boolean {
  return orderMoves.some((move) => move.action === action && move.by.includes(party));
}

/** Whoever disappoints the other side, or acts in their place, says why. */
export function needsExplanation(action: OrderAction, party: Party): boolean {
  if (party === 'moderator') return true;
  if (action === 'cancel') return party === 'seller';
  return action === 'reject' || action === 'report-problem';
}
