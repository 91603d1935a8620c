import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

/** Runs an entry point with these variables alone, away from the developer's `.env`. */
export function startEntry(path, variables) {
  const file = fileURLToPath(new URL(`../../../${path}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), file], {
    cwd: tmpdir(),
    env: variables,
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  const ending = Promise.all([once(child, 'exit'), text(child.stderr)]);
  return {
    child,
    firstLog: once(createInterface(child.stdout), 'line').then(([line]) => JSON.parse(line)),
    ended: ending.then(([[exitCode], complaint]) => ({ exitCode, complaint })),
  };
}
