import { StartupFailure } from '@yedina/backend/errors/startup-failure';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';

export async function launchChromium(): Promise<Browser> {
  const executablePath = await which(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
  if (!executablePath)
    throw new StartupFailure('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
