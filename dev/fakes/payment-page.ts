import type { Dependencies } from '@yedina/backend/dependencies';
import { formatMoney } from '@yedina/contract/money';
import escapeHtml from 'escape-html';
import { Router, urlencoded } from 'express';
import { z } from 'zod';
import {
  findPayment,
  isPayable,
  movePayment,
  payableStatuses,
  type FakePayment,
} from './gateway-ledger';
import { fakePage } from './page';

const timings = ['at-once', 'late', 'twice', 'never'] as const;
const lateMilliseconds = 20_000;

const paymentFormSchema = z.object({
  outcome: z.enum(['confirm', 'decline']),
  notify: z.enum(timings).default('at-once'),
  /** Captures another amount than the one asked for. */
  amountMillimes: z.coerce.number<number>().int().optional(),
});
export type PaymentForm = z.input<typeof paymentFormSchema>;

export function paymentPageRoutes({ database, clock, settings }: Dependencies): Router {
  return Router()
    .get('/payments/:paymentRef', async (request, response, next) => {
      const payment = await findPayment(database.$client, request.params.paymentRef, clock.now());
      if (!payment) return next();
      response.send(paymentPage(payment, `${settings.publicUrl}${request.originalUrl}`));
    })
    .post('/payments/:paymentRef', urlencoded(), async (request, response, next) => {
      const payment = await findPayment(database.$client, request.params.paymentRef, clock.now());
      if (!payment) return next();
      const { outcome, notify, amountMillimes } = paymentFormSchema.parse(request.body);
      if (isPayable(payment)) {
        const to = outcome === 'confirm' ? 'paid' : 'failed';
        await movePayment(database.$client, payment.paymentRef, {
          from: payableStatuses,
          to,
          amountMillimes,
        });
      }
      await sendNotification(payment, notify);
      response.redirect(303, payment.request.returnUrl);
    });
}

async function sendNotification(
  payment: FakePayment,
  timing: (typeof timings)[number],
): Promise<void> {
  // A gateway does not care whether anyone heard it.
  const notify = (): Promise<unknown> =>
    fetch(`${payment.request.notificationUrl}?payment_ref=${payment.paymentRef}`).then(
      (response) => response.text(),
      String,
    );

  if (timing === 'at-once') await notify();
  if (timing === 'twice') await Promise.all([notify(), notify()]);
  if (timing === 'late') setTimeout(() => void notify(), lateMilliseconds).unref();
}

function paymentPage(payment: FakePayment, ownUrl: string): string {
  const summary = `<p><bdi>${escapeHtml(payment.request.description)}</bdi></p><h2>${formatMoney(payment.amountMillimes, 'en')}</h2>`;
  if (!isPayable(payment))
    return fakePage('Test payment', `${summary}<p>This payment is ${payment.status}.</p>`);
  return fakePage(
    'Test payment',
    `<p>This page stands in for a card processor. No money moves.</p>${summary}
<form method="post" action="${escapeHtml(ownUrl)}">
<button class="main" name="outcome" value="confirm">Confirm the payment</button>
<button name="outcome" value="decline">Decline the card</button>
<label>Notify the server<select name="notify">${timings.map((timing) => `<option>${timing}</option>`).join('')}</select></label>
</form>`,
  );
}
