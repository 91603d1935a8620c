import { PgBoss } from 'pg-boss';
import type { Dependencies } from '../dependencies';
import { jobs } from './jobs';

export async function startScheduler(
  dependencies: Dependencies,
  databaseUrl: string,
): Promise<PgBoss> {
  const { logger } = dependencies;
  const scheduler = new PgBoss({ connectionString: databaseUrl, max: 2 });
  scheduler.on('error', (error) => logger.error({ err: error }, 'The scheduler failed'));
  await scheduler.start();

  for (const { name, cron, run } of jobs) {
    // One run at a time and no retry: the next sweep takes up whatever this one left.
    await scheduler.createQueue(name, { policy: 'stately', retryLimit: 0 });
    await scheduler.schedule(name, cron);
    await scheduler.work(name, () =>
      // Caught here, since pg-boss would store the error whole, query values included.
      run(dependencies).catch((error: unknown) =>
        logger.error({ err: error, job: name }, 'A job failed'),
      ),
    );
  }
  return scheduler;
}
