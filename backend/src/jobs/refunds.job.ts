import type { RefundRow } from '../db/refund.schema';
import type { Dependencies } from '../dependencies';
import { gatewayDeadline, type RefundOutcome } from '../gateways/payment.gateway';
import { sweepEach } from '../lib/sweep';
import { minutesAfter } from '../lib/time';
import {
  claimGatewayTry,
  findRefundsForGateway,
  updateRefund,
} from '../repositories/refund.repository';
import { recordGatewayRefund } from '../services/refund.service';

const minutesBetweenTries = 30;
const triesBeforeModerator = 6;

export async function sendRefunds(dependencies: Dependencies): Promise<void> {
  const refunds = await findRefundsForGateway(dependencies.database, dependencies.clock.now());
  await sweepEach(dependencies.logger, refunds, (refund) => sendRefund(dependencies, refund));
}

async function sendRefund(dependencies: Dependencies, refund: RefundRow): Promise<void> {
  const { database, clock, logger } = dependencies;
  const now = clock.now();
  const isOurTurn = await claimGatewayTry(
    database,
    refund.id,
    now,
    minutesAfter(now, minutesBetweenTries),
  );
  if (!isOurTurn) return;

  const outcome = await tryGateway(dependencies, refund).catch((error: unknown): RefundOutcome => {
    logger.error({ err: error, id: refund.id }, 'The gateway failed on a refund');
    const isSafeToHandOver =
      refund.gatewayTries >= triesBeforeModerator && !refund.wasAskedOfGateway;
    return isSafeToHandOver ? 'manual' : 'failed';
  });
  if (outcome === 'done') await recordGatewayRefund(dependencies, refund.id);
  if (outcome === 'manual') await updateRefund(database, refund.id, { isByHand: true });
}

async function tryGateway(
  { database, paymentGateway: gateway }: Dependencies,
  { id, paymentRef, gatewayTries }: RefundRow,
): Promise<RefundOutcome> {
  if (!gateway || !paymentRef) return 'manual';
  // An earlier try may have worked and lost its answer. Neither we nor a moderator may pay twice.
  const { status } = await gateway.readPayment(paymentRef, gatewayDeadline());
  if (status === 'refunded') return 'done';
  if (gatewayTries >= triesBeforeModerator) return 'manual';
  await updateRefund(database, id, { wasAskedOfGateway: true });
  return gateway.refundPayment(paymentRef, gatewayDeadline());
}
