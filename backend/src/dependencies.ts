import type { Provider } from '@yedina/contract/auth';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Database } from './db/database';
import type { IdentityProvider } from './gateways/identity.gateway';
import type { MediaStorage } from './gateways/media-storage.gateway';
import type { PaymentGateway } from './gateways/payment.gateway';
import type { PushSender } from './gateways/push.gateway';

export interface Clock {
  now(): Date;
}

/** Everything outside the code itself. An entry point builds it and hands it in. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  metrics: Registry;
  identityProviders: Record<Provider, IdentityProvider | null>;
  mediaStorage: MediaStorage;
  /** Without one, online payment is off and shops sell by transfer. */
  paymentGateway: PaymentGateway | null;
  /** Without one, users have their inbox alone. */
  pushSender: PushSender | null;
  settings: {
    /** Where phones, browsers and the gateway reach this server. */
    publicUrl: string;
    /** Who runs this service, as the privacy page and the terms name them. */
    operator: { name: string; contact: string };
    /** Without one, `/metrics` is closed. */
    metricsToken?: string;
    trustedProxies: number;
    requestsPerMinute: number;
  };
}
