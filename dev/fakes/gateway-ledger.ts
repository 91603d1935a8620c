import type { PaymentRequest, PaymentState } from '@yedina/backend/gateways/payment.gateway';
import type { Pool } from 'pg';

export interface FakePayment extends PaymentState {
  paymentRef: string;
  request: Pick<PaymentRequest, 'description' | 'returnUrl' | 'notificationUrl'> & {
    expiresAt: string;
  };
}

type Status = PaymentState['status'];

/** The fake gateway's own books. They are in PostgreSQL so that they outlive a restart. */
export async function createLedger(pool: Pool): Promise<void> {
  await pool.query(`
    create schema if not exists fake_gateway;
    create table if not exists fake_gateway.payments (
      "paymentRef" text primary key,
      status text not null default 'pending',
      "amountMillimes" integer not null,
      request jsonb not null
    )`);
}

export async function addPayment(
  pool: Pool,
  paymentRef: string,
  request: PaymentRequest,
): Promise<void> {
  const { amountMillimes, description, returnUrl, notificationUrl, expiresAt } = request;
  await pool.query(
    'insert into fake_gateway.payments ("paymentRef", "amountMillimes", request) values ($1, $2, $3)',
    [paymentRef, amountMillimes, { description, returnUrl, notificationUrl, expiresAt }],
  );
}

export async function findPayment(
  pool: Pool,
  paymentRef: string,
  now: Date,
): Promise<FakePayment | undefined> {
  const { rows } = await pool.query<FakePayment>(
    'select * from fake_gateway.payments where "paymentRef" = $1',
    [paymentRef],
  );
  const [payment] = rows;
  if (!payment || !isPayable(payment) || now < new Date(payment.request.expiresAt)) return payment;
  return { ...payment, status: 'expired' };
}

/** As with some real gateways, a page stays payable after a declined card. */
export const payableStatuses: Status[] = ['pending', 'failed'];

export function isPayable(payment: FakePayment): boolean {
  return payableStatuses.includes(payment.status);
}

/** False if the payment was in none of the `from` statuses. */
export async function movePayment(
  pool: Pool,
  paymentRef: string,
  move: { from: Status[]; to: Status; amountMillimes?: number },
): Promise<boolean> {
  const { rowCount } = await pool.query(
    `update fake_gateway.payments set status = $2, "amountMillimes" = coalesce($3, "amountMillimes")
     where "paymentRef" = $1 and status = any($4)`,
    [paymentRef, move.to, move.amountMillimes, move.from],
  );
  return rowCount === 1;
}
