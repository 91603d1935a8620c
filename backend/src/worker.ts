import { environmentSchema, readEnvironment } from './config/environment';
import { openDependencies } from './config/production';
import { requireReadiness } from './config/readiness';
import { stopRequested } from './config/shutdown';
import { runEntry } from './errors/startup-failure';
import { startScheduler } from './jobs/scheduler';

await runEntry(async () => {
  const environment = readEnvironment(environmentSchema);
  const dependencies = await openDependencies(environment);
  await requireReadiness(dependencies, environment);
  const scheduler = await startScheduler(dependencies, environment.DATABASE_URL);
  const stop = stopRequested();
  dependencies.logger.info('The worker is running');

  await stop;
  await scheduler.stop();
  await dependencies.database.$client.end();
});
