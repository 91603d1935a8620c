import { randomUUID } from 'node:crypto';
import type { Locale } from '@yedina/contract/locale';
import type { Order, PaymentPage } from '@yedina/contract/order';
import { orderMoves } from '@yedina/contract/order-moves';
import type { PaymentAttemptRow } from '../db/payment.schema';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import {
  gatewayDeadline,
  type PaymentGateway,
  type PaymentState,
} from '../gateways/payment.gateway';
import { minutesAfter } from '../lib/time';
import { translate } from '../locales/translate';
import { findOrder, lockOrder, type OrderWithSeller } from '../repositories/order.repository';
import {
  closeAttempt,
  findOpenAttempt,
  findUndecidedAttempts,
  insertAttempt,
  markAttemptPaid,
} from '../repositories/payment.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf, requireMove } from '../rules/moves';
import { factsOf } from '../rules/orders';
import { systemStep } from './order-event.service';
import { readOrder } from './order.service';
import { requireOpenQrCharge } from './qr-charge.service';
import { settleOrder } from './settlement.service';

const linkMinutes = 30;
/** An older link is not offered again, since typing a card takes a while. */
const reuseMinutes = 20;
/** A payment begun just before its link expired can still be at the card's bank. */
const lateCaptureMinutes = 60;

/** Gives the page on which to pay an order, reusing one that is still open. */
export async function startPayment(
  dependencies: Dependencies,
  payer: Account,
  orderId: string,
  locale: Locale,
): Promise<PaymentPage> {
  const payable = await requirePayableOrder(dependencies, payer, orderId);
  const earlierAttempts = await findUndecidedAttempts(dependencies.database, orderId);
  if (earlierAttempts.length > 0) {
    // One of them may have been paid without our hearing of it.
    for (const attempt of earlierAttempts) await checkOrSetAside(dependencies, attempt);
    await requirePayableOrder(dependencies, payer, orderId);
    const open = await findOpenAttempt(dependencies.database, orderId);
    if (open) return { paymentUrl: open.paymentUrl };
  }
  const { paymentUrl } = await openAttempt(dependencies, payer, payable, locale);
  return { paymentUrl };
}

/** A long-dead page that the gateway cannot read must not block its order. The sweep goes on asking. */
async function checkOrSetAside(
  dependencies: Dependencies,
  attempt: PaymentAttemptRow,
): Promise<void> {
  try {
    await checkAttempt(dependencies, attempt);
  } catch (error) {
    if (!isPastCapture(attempt, dependencies.clock.now())) throw error;
    await closeAttempt(dependencies.database, attempt.id, 'abandoned');
  }
}

interface PayableOrder {
  order: OrderWithSeller;
  /** When a page opened now should stop taking money. */
  expiresAt: Date;
}

async function requirePayableOrder(
  dependencies: Dependencies,
  payer: Account,
  orderId: string,
): Promise<PayableOrder> {
  const order = found(await findOrder(dependencies.database, orderId));
  const party = partyOf(order, payer);
  const charge =
    order.qrChargeId && party === 'buyer'
      ? await requireOpenQrCharge(dependencies, order.qrChargeId)
      : null;
  const now = dependencies.clock.now();
  requireMove(orderMoves, factsOf(order, now), 'pay', party);
  return { order, expiresAt: charge?.expiresAt ?? minutesAfter(now, linkMinutes) };
}

async function openAttempt(
  dependencies: Dependencies,
  payer: Account,
  { order, expiresAt }: PayableOrder,
  locale: Locale,
): Promise<PaymentAttemptRow> {
  const { database, clock, settings } = dependencies;
  const attempt = {
    id: randomUUID(),
    orderId: order.id,
    createdAt: clock.now(),
    expiresAt,
  };
  const request = {
    attemptReference: attempt.id.replaceAll('-', ''),
    amountMillimes: order.totalMillimes,
    description: translate(locale, 'words.paymentDescription', {
      reference: order.reference,
      shop: order.shopName,
    }),
    locale,
    payer: { name: payer.name, email: payer.email, phone: order.address?.phone ?? null },
    returnUrl: `${settings.publicUrl}/payments/return/${attempt.id}`,
    notificationUrl: `${settings.publicUrl}/payments/notification`,
    expiresAt,
  };
  const page = await askGateway(dependencies, (gateway) =>
    gateway.createPayment(request, gatewayDeadline()),
  );

  // Of two calls at once, both hand out the winner's page. Nobody ever sees the other.
  const opened =
    (await insertAttempt(database, { ...attempt, ...page })) ??
    (await findOpenAttempt(database, order.id));
  if (!opened) throw new Refusal('wrong_status');
  return opened;
}

/** The order as it stands once the gateway has been asked about its payments. */
export async function checkOrderPayment(
  dependencies: Dependencies,
  user: Account,
  orderId: string,
): Promise<Order> {
  partyOf(found(await findOrder(dependencies.database, orderId)), user);
  for (const attempt of await findUndecidedAttempts(dependencies.database, orderId)) {
    await checkOrSetAside(dependencies, attempt);
  }
  return readOrder(dependencies, user, orderId);
}

/** Notifications and returning payers are only hints. The gateway's own answer decides. */
export async function checkAttempt(
  dependencies: Dependencies,
  attempt: PaymentAttemptRow,
): Promise<void> {
  if (attempt.status === 'paid') return;
  const { database, clock } = dependencies;
  const state = await askGateway(dependencies, (gateway) =>
    gateway.readPayment(attempt.paymentRef, gatewayDeadline()),
  );
  if (state.status === 'paid') return applyCapture(dependencies, attempt, state.amountMillimes);

  const status = statusOfUnpaid(attempt, state, clock.now());
  if (status !== 'open') await closeAttempt(database, attempt.id, status);
}

function isPastCapture({ expiresAt }: PaymentAttemptRow, now: Date): boolean {
  return now >= minutesAfter(expiresAt, lateCaptureMinutes);
}

function statusOfUnpaid(
  attempt: PaymentAttemptRow,
  { status }: PaymentState,
  now: Date,
): 'open' | 'abandoned' | 'expired' {
  if (status === 'expired' || status === 'refunded' || isPastCapture(attempt, now))
    return 'expired';
  if (status === 'failed' || now >= minutesAfter(attempt.createdAt, reuseMinutes))
    return 'abandoned';
  return 'open';
}

function applyCapture(
  { database, clock }: Dependencies,
  attempt: PaymentAttemptRow,
  amountMillimes: number,
): Promise<void> {
  return inTransaction(database, async (transaction) => {
    const order = found(await lockOrder(transaction, attempt.orderId));
    const isNews = await markAttemptPaid(transaction, attempt.id, amountMillimes);
    if (!isNews) return;
    await settleOrder(systemStep(transaction, order, clock.now()), {
      paymentRef: attempt.paymentRef,
      amountMillimes,
    });
  });
}

/** Never called inside a transaction, so a gateway that hangs holds no lock. */
async function askGateway<Answer>(
  { paymentGateway, logger }: Dependencies,
  ask: (gateway: PaymentGateway) => Promise<Answer>,
): Promise<Answer> {
  if (!paymentGateway) throw new Refusal('online_payment_off');
  try {
    return await ask(paymentGateway);
  } catch (error) {
    logger.error({ err: error }, 'The payment gateway failed');
    throw new Refusal('gateway_unreachable');
  }
}
