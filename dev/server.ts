import { stopRequested } from '@yedina/backend/config/shutdown';
import { runEntry } from '@yedina/backend/errors/startup-failure';
import { startScheduler } from '@yedina/backend/jobs/scheduler';
import { seedDemoOnce } from './demo/seed';
import { readDevEnvironment } from './environment';
import { startStack } from './stack';

await runEntry(async () => {
  const environment = readDevEnvironment();
  const stack = await startStack(environment, seedDemoOnce);
  const scheduler = await startScheduler(stack.dependencies, environment.DATABASE_URL);
  console.log(`The API, with its test logins and test payments, is at ${stack.url}`);

  await stopRequested();
  await scheduler.stop();
  await stack.stop();
});
