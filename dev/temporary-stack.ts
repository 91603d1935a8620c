import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, temporaryDatabaseUrl } from './databases';
import { readDevEnvironment, type DevEnvironment } from './environment';
import { startStack, type Stack } from './stack';

export type TemporaryStack = Stack & { environment: DevEnvironment };

/** An empty server on a free port, whose database and photos go when it stops. */
export async function startTemporaryStack(
  overrides: Partial<DevEnvironment> = {},
): Promise<TemporaryStack> {
  const configured = readDevEnvironment();
  const environment: DevEnvironment = {
    ...configured,
    DATABASE_URL: temporaryDatabaseUrl(configured.DATABASE_URL),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'yedina-media-')),
    PORT: 0,
    PUBLIC_URL: undefined,
    LOG_LEVEL: 'silent',
    REQUESTS_PER_MINUTE: 100_000,
    ...overrides,
  };
  const stack = await startStack(environment);

  async function stop(): Promise<void> {
    await stack.stop();
    await dropDatabase(environment.DATABASE_URL);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  }
  return { ...stack, environment, stop };
}
