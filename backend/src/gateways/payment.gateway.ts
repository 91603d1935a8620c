import type { IncomingHttpHeaders } from 'node:http';
import type { Locale } from '@yedina/contract/locale';

export interface PaymentRequest {
  /** New for each attempt, and at most 32 characters. */
  attemptReference: string;
  amountMillimes: number;
  description: string;
  locale: Locale;
  payer: { name: string; email: string | null; phone: string | null };
  /** Where the payer goes afterwards, whether or not the payment went through. */
  returnUrl: string;
  notificationUrl: string;
  expiresAt: Date;
}

export interface PaymentState {
  status: 'pending' | 'paid' | 'failed' | 'expired' | 'refunded';
  amountMillimes: number;
}

export interface PaymentNotification {
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

/** `manual` says that this gateway cannot refund this payment, so a moderator must. */
export type RefundOutcome = 'done' | 'failed' | 'manual';

/** A card processor. Every call must give up when its `signal` aborts. */
export interface PaymentGateway {
  createPayment(
    request: PaymentRequest,
    signal: AbortSignal,
  ): Promise<{ paymentRef: string; paymentUrl: string }>;
  readPayment(paymentRef: string, signal: AbortSignal): Promise<PaymentState>;
  /** Which payment a notification is about. Nothing else in it is trusted. */
  paymentRefIn(notification: PaymentNotification): string | null;
  /** Gives back the whole amount. */
  refundPayment(paymentRef: string, signal: AbortSignal): Promise<RefundOutcome>;
}

/** Two calls in a row still end before the phone stops waiting, at 15 seconds. */
export function gatewayDeadline(): AbortSignal {
  return AbortSignal.timeout(7000);
}
