import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { TemporaryStack } from '../temporary-stack';

export interface Forked {
  child: ChildProcess;
  /** Its first message, which for a server is its address. */
  url: string;
}

/** Starts a script as one more process on a stack's database. It ends when this process does. */
export async function forkBeside(
  { environment, url }: TemporaryStack,
  script: 'api' | 'sweeper' | 'floor',
): Promise<Forked> {
  const { DATABASE_URL, MEDIA_DIRECTORY } = environment;
  const child = fork(new URL(`${script}.ts`, import.meta.url), {
    // As `npm start` has them.
    execArgv: ['--max-semi-space-size=16', '--max-old-space-size=1024', '--import', 'tsx'],
    env: {
      ...process.env,
      DATABASE_URL,
      MEDIA_DIRECTORY,
      PUBLIC_URL: url,
      LOG_LEVEL: 'info',
      REQUESTS_PER_MINUTE: '100000000',
    },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [message] = (await once(child, 'message')) as [string];
  return { child, url: message };
}
