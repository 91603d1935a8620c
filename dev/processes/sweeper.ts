import { setTimeout as pause } from 'node:timers/promises';
import { jobs } from '@yedina/backend/jobs/jobs';
import { openSharedDependencies } from './shared';

// A worker whose jobs come round at once instead of by the minute, so that they collide with others.
const dependencies = await openSharedDependencies();
process.send?.('sweeping');

for (;;) {
  await Promise.allSettled(jobs.map((job) => job.run(dependencies)));
  await pause(50);
}
