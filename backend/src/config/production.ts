import { Registry } from 'prom-client';
import { openDatabase } from '../db/database';
import type { Dependencies } from '../dependencies';
import { createDiskStorage } from '../gateways/media-storage.gateway';
import type { Environment } from './environment';
import { createIdentityProviders } from './identity-providers';
import { createLogger } from './logger';

export async function openDependencies(environment: Environment): Promise<Dependencies> {
  const logger = createLogger(environment.LOG_LEVEL);
  return {
    logger,
    metrics: new Registry(),
    settings: {
      operator: { name: environment.OPERATOR_NAME, contact: environment.OPERATOR_CONTACT },
      metricsToken: environment.METRICS_TOKEN,
      publicUrl: environment.PUBLIC_URL,
      trustedProxies: environment.TRUSTED_PROXIES,
      requestsPerMinute: environment.REQUESTS_PER_MINUTE,
    },
    clock: { now: () => new Date() },
    identityProviders: createIdentityProviders(environment),
    mediaStorage: createDiskStorage(environment.MEDIA_DIRECTORY),
    // No card processor or push vendor ships. An operator hands theirs in here.
    paymentGateway: null,
    pushSender: null,
    database: await openDatabase(environment.DATABASE_URL, logger),
  };
}
