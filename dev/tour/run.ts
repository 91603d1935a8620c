import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { listen } from '@yedina/backend/config/listen';
import { runEntry } from '@yedina/backend/errors/startup-failure';
import express from 'express';
import type { Browser } from 'playwright-core';
import { seedDemoOnce } from '../demo/seed';
import { startTemporaryStack } from '../temporary-stack';
import { launchChromium } from './chromium';
import { looks, type Look } from './looks';
import { screenshotFolder, startVisit } from './visit';
import { walks } from './walks';

const previewFolder = fileURLToPath(new URL('../preview', import.meta.url));

// `npm run tour -- guest shopper` takes those walks alone.
const namesAskedFor = process.argv.slice(2);
const chosenWalks = Object.entries(walks).filter(
  ([name]) => namesAskedFor.length === 0 || namesAskedFor.includes(name),
);

/** Gives one line for each walk that failed. */
async function tourIn(look: Look, browser: Browser, previewUrl: string): Promise<string[]> {
  const stack = await startTemporaryStack({ LOG_LEVEL: 'error' });
  const failures: string[] = [];
  try {
    await seedDemoOnce(stack);
    for (const [name, walk] of chosenWalks) {
      const visit = await startVisit({ browser, previewUrl, stack, look, name });
      await walk(visit).catch(async (error: unknown) => {
        visit.faults.push(String(error).split('\n').slice(0, 3).join(' '));
        await visit.shoot('failed');
      });
      await visit.page.context().close();
      if (visit.faults.length > 0)
        failures.push(`${look.name}, ${name}: ${visit.faults.join('\n  ')}`);
    }
  } finally {
    await stack.stop();
  }
  return failures;
}

await runEntry(async () => {
  const browser = await launchChromium();
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: previewFolder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await rm(screenshotFolder, { recursive: true, force: true });
  const preview = await listen(0, express().use(express.static(`${previewFolder}/dist`)));
  const previewUrl = `http://localhost:${(preview.address() as AddressInfo).port}`;

  const failures = (
    await Promise.all(looks.map((look) => tourIn(look, browser, previewUrl)))
  ).flat();
  await browser.close();
  preview.close();

  for (const failure of failures) console.error(failure);
  console.log(`Screenshots are in ${screenshotFolder}`);
  console.log(
    `${looks.length * chosenWalks.length - failures.length} passed, ${failures.length} failed`,
  );
  process.exitCode = failures.length > 0 ? 1 : 0;
});
