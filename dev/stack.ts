import type { AddressInfo } from 'node:net';
import { createApp } from '@yedina/backend/app';
import { closeServer, listen } from '@yedina/backend/config/listen';
import { openDependencies } from '@yedina/backend/config/production';
import { migrateDatabase } from '@yedina/backend/db/migrations';
import type { Dependencies } from '@yedina/backend/dependencies';
import cors from 'cors';
import express from 'express';
import { createDatabaseIfMissing } from './databases';
import type { DevEnvironment } from './environment';
import { cameraRoutes } from './fakes/camera';
import { createFakes, type Fakes } from './fakes/fakes';
import { scriptRoutes } from './script-routes';

/** The real backend, listening, with the fakes handed in and their pages beside it. */
export interface Stack extends Fakes {
  url: string;
  dependencies: Dependencies;
  stop(): Promise<void>;
}

/** `prepare` runs once the API answers, and `/health` waits for it. */
export async function startStack(
  environment: DevEnvironment,
  prepare?: (stack: Stack) => Promise<void>,
): Promise<Stack> {
  await createDatabaseIfMissing(environment.DATABASE_URL);
  let isReady = false;
  // The browser preview is served from another port; a phone needs no CORS.
  const app = express()
    .disable('x-powered-by')
    .use(cors({ maxAge: 3600 }));
  app.get('/health', (_request, response, next) => (isReady ? next() : response.sendStatus(503)));
  const server = await listen(environment.PORT, app);
  const url =
    environment.PUBLIC_URL ?? `http://localhost:${(server.address() as AddressInfo).port}`;

  const real = await openDependencies({ ...environment, PUBLIC_URL: url });
  await migrateDatabase(real.database);
  const { fakes, dependencies } = await createFakes(real);
  if (environment.FAKE_GATEWAY === 'off') dependencies.paymentGateway = null;
  app.use(
    '/dev',
    fakes.identity.routes,
    fakes.gateway.routes,
    fakes.push.routes,
    scriptRoutes(dependencies, fakes.clock),
    cameraRoutes(dependencies),
  );
  app.use(createApp(dependencies));

  async function stop(): Promise<void> {
    await closeServer(server);
    await real.database.$client.end();
  }
  const stack = { ...fakes, url, dependencies, stop };
  await prepare?.(stack);
  isReady = true;
  return stack;
}
