import { orderDelaysInDays } from '@yedina/contract/order-moves';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { sweepEach } from '../lib/sweep';
import { daysBefore } from '../lib/time';
import {
  findOverdueOrders,
  lockOrderIfOverdue,
  type TimeRule,
} from '../repositories/order.repository';
import { cancelOrder, deliverOrder } from '../services/fulfilment.service';
import { changeOrder, systemStep, type OrderStep } from '../services/order-event.service';

/** An order made by scanning a QR code ends when that code does. */
const delaysInDays: Record<TimeRule, number> = { ...orderDelaysInDays, qrCharge: 0 };

export async function applyOrderDeadlines(dependencies: Dependencies): Promise<void> {
  // Cancelling comes first, so that after downtime nobody is reminded of a lapsed order.
  await applyRule(dependencies, 'payment', (step) => cancelOrder(step, 'lapsed'));
  await applyRule(dependencies, 'transferReminder', (step) =>
    changeOrder(step, 'reminded', { remindedAt: step.now }),
  );
  await applyRule(dependencies, 'qrCharge', (step) => cancelOrder(step, 'code_spent'));
  await applyRule(dependencies, 'automaticDelivery', deliverOrder);
}

async function applyRule(
  { database, clock, logger }: Dependencies,
  rule: TimeRule,
  perform: (step: OrderStep) => Promise<void>,
): Promise<void> {
  const cutoff = daysBefore(clock.now(), delaysInDays[rule]);
  await sweepEach(logger, await findOverdueOrders(database, rule, cutoff), ({ id }) =>
    inTransaction(database, async (transaction) => {
      const order = await lockOrderIfOverdue(transaction, id, rule, cutoff);
      if (order) await perform(systemStep(transaction, order, clock.now()));
    }),
  );
}
