import { formatMoment } from '@yedina/contract/dates';
import { leftToRight } from '@yedina/contract/direction';
import { formatIban } from '@yedina/contract/iban';
import type { Locale } from '@yedina/contract/locale';
import { formatMoney } from '@yedina/contract/money';
import type { Order, OrderEvent, OrderItem } from '@yedina/contract/order';
import { formatPhone } from '@yedina/contract/phone';
import { knownCarrier } from '@yedina/contract/shipment';
import type { TFunction } from 'i18next';
import { describeLatestNote } from './note-words';
import { phrase, sentences } from './sentences';

/** What happens next and who must act, told to this party. */
export function describeNextStep(order: Order, t: TFunction, locale: Locale): string {
  const { party, status } = order;
  if (order.hasOpenProblem) return t(`nextSteps.${party}_problem`);
  if (status === 'cancelled' || status === 'rejected') return t(`nextSteps.${status}`);

  if (status === 'awaiting_payment' && order.method === 'qr') return t('nextSteps.awaiting_qr');

  const stage =
    status === 'awaiting_payment' && order.method === 'transfer' ? 'awaiting_transfer' : status;
  const deadline = order.deadline ? formatMoment(order.deadline, locale) : '';
  return t(`nextSteps.${party}_${stage}`, {
    deadline,
    amount: order.totalMillimes,
    reference: order.reference,
  });
}

export function describeEvent({ kind, actor }: OrderEvent, t: TFunction): string {
  return t(kind === 'cancelled' ? `orderEvents.cancelled_by_${actor}` : `orderEvents.${kind}`);
}

/** The one line of a sale in person is stored in its payer's language. */
export function titleOf(item: OrderItem, { method }: Order, t: TFunction): string {
  return method === 'qr' ? t('orders.inPerson') : item.title;
}

export function carrierName(carrier: string, t: TFunction): string {
  const known = knownCarrier(carrier);
  return known ? t(`orders.carrier_${known}`) : carrier;
}

/** The whole order, for read-aloud. */
export function describeOrder(order: Order, t: TFunction, locale: Locale): string {
  const { iban, address, carrier, trackingNo } = order;
  return sentences(
    t('orders.numbered', { reference: order.reference }),
    t(`orders.status_${order.status}`),
    describeNextStep(order, t, locale),
    order.events.at(-1)?.note,
    describeLatestNote(order.notes, t),
    ...order.refunds.map((refund) =>
      phrase(t(`refunds.status_${refund.status}`), formatMoney(refund.amountMillimes, locale)),
    ),
    order.party === 'buyer' && iban && phrase(t('money.iban'), leftToRight(formatIban(iban))),
    ...order.items.map((item) =>
      phrase(titleOf(item, order, t), t('cart.quantityIs', { quantity: item.qty })),
    ),
    phrase(t('money.total'), formatMoney(order.totalMillimes, locale)),
    carrier &&
      trackingNo &&
      phrase(carrierName(carrier, t), t('orders.trackingNo'), leftToRight(trackingNo)),
    address &&
      phrase(
        t('checkout.address'),
        address.name,
        address.line,
        leftToRight(address.postal),
        address.city,
        leftToRight(formatPhone(address.phone)),
      ),
  );
}
