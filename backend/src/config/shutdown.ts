import { once } from 'node:events';

/** Resolves when the operator or the system asks the process to stop. */
export async function stopRequested(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
