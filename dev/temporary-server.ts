import { once } from 'node:events';
import { runEntry } from '@yedina/backend/errors/startup-failure';
import { startTemporaryStack } from './temporary-stack';

// Forked by tests that cannot load the backend themselves. It lives as long as its parent listens.
await runEntry(async () => {
  const parentLeft = once(process, 'disconnect');
  const stack = await startTemporaryStack({ LOG_LEVEL: 'error' });
  process.send?.(stack.url);
  await parentLeft;
  await stack.stop();
});
