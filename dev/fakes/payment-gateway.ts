import { once } from 'node:events';
import type { Dependencies } from '@yedina/backend/dependencies';
import type { PaymentGateway, RefundOutcome } from '@yedina/backend/gateways/payment.gateway';
import { minutesAfter } from '@yedina/backend/lib/time';
import type { Router } from 'express';
import type { Pool } from 'pg';
import { addPayment, createLedger, findPayment, movePayment } from './gateway-ledger';
import { paymentPageRoutes } from './payment-page';

/** The ways in which a real gateway lets us down. Tests set them. */
export interface GatewayFaults {
  outage?: 'down' | 'hanging';
  refund?: 'fails' | 'unsupported' | 'loses-its-answer';
}

export interface FakeGateway extends PaymentGateway {
  routes: Router;
  faults: GatewayFaults;
}

export async function createFakeGateway(dependencies: Dependencies): Promise<FakeGateway> {
  const { clock, settings } = dependencies;
  const pool = dependencies.database.$client;
  await createLedger(pool);

  const gateway: FakeGateway = {
    routes: paymentPageRoutes(dependencies),
    faults: {},
    async createPayment(request, signal) {
      await sufferOutage(gateway.faults, signal);
      const paymentRef = `test_${request.attemptReference}`;
      // Like some real gateways, it gives every page the same life, whatever it is asked.
      await addPayment(pool, paymentRef, { ...request, expiresAt: minutesAfter(clock.now(), 30) });
      return { paymentRef, paymentUrl: `${settings.publicUrl}/dev/payments/${paymentRef}` };
    },
    async readPayment(paymentRef, signal) {
      await sufferOutage(gateway.faults, signal);
      const payment = await findPayment(pool, paymentRef, clock.now());
      if (!payment) throw new Error('The test gateway knows no such payment');
      return payment;
    },
    paymentRefIn: ({ query }) => query.get('payment_ref'),
    async refundPayment(paymentRef, signal) {
      await sufferOutage(gateway.faults, signal);
      return refund(pool, paymentRef, gateway.faults);
    },
  };
  return gateway;
}

async function sufferOutage({ outage }: GatewayFaults, signal: AbortSignal): Promise<void> {
  if (outage === 'hanging') await once(signal, 'abort');
  if (outage) throw new Error(`The test gateway is ${outage}`);
}

async function refund(
  pool: Pool,
  paymentRef: string,
  faults: GatewayFaults,
): Promise<RefundOutcome> {
  if (faults.refund === 'fails') return 'failed';
  if (faults.refund === 'unsupported') return 'manual';
  const isRefunded = await movePayment(pool, paymentRef, { from: ['paid'], to: 'refunded' });
  if (faults.refund === 'loses-its-answer') throw new Error('The test gateway lost its answer');
  return isRefunded ? 'done' : 'failed';
}
