import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const repository = path.resolve(__dirname, '../../..');

/** The real backend, on an empty database of its own, for the tests of one file. */
export function startServer(environment = {}) {
  const server = { url: '' };
  let child;

  beforeAll(async () => {
    child = fork('dev/temporary-server.ts', {
      cwd: repository,
      env: { ...process.env, ...environment },
      execArgv: ['--import', 'tsx'],
    });
    server.url = await new Promise((resolve, reject) => {
      child
        .once('message', resolve)
        .once('exit', () => reject(new Error('The server did not start')));
    });
  });

  afterAll(async () => {
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
