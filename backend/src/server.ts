import { collectDefaultMetrics } from 'prom-client';
import { createApp } from './app';
import { environmentSchema, readEnvironment } from './config/environment';
import { closeServer, listen } from './config/listen';
import { openDependencies } from './config/production';
import { requireReadiness } from './config/readiness';
import { stopRequested } from './config/shutdown';
import { runEntry } from './errors/startup-failure';

await runEntry(async () => {
  const environment = readEnvironment(environmentSchema);
  const dependencies = await openDependencies(environment);
  await requireReadiness(dependencies, environment);
  collectDefaultMetrics({ register: dependencies.metrics });
  const server = await listen(environment.PORT, createApp(dependencies));
  const stop = stopRequested();
  dependencies.logger.info({ address: server.address() }, 'The API is listening');

  await stop;
  await closeServer(server);
  await dependencies.database.$client.end();
});
