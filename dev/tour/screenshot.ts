import { areas } from '@yedina/mobile/src/i18n/areas';
import type { Page } from 'playwright-core';

const tallestPixels = 1900;

/** Stretches the window to the length of what scrolls in it, so that one picture shows it all. */
export async function photographWhole(page: Page, path: string): Promise<void> {
  const viewport = page.viewportSize() ?? { width: 0, height: 0 };
  await settle(page);
  const hidden = await page.evaluate(() => {
    const front = document.querySelector('[aria-modal]') ?? document;
    const scrollers = [...front.querySelectorAll('div:not([aria-hidden=true] *)')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
  if (hidden > 0) {
    await page.setViewportSize({
      ...viewport,
      height: Math.min(tallestPixels, viewport.height + hidden),
    });
    await settle(page);
  }
  await page.screenshot({ path, fullPage: true });
  await page.setViewportSize(viewport);
}

async function settle(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      [...document.querySelectorAll('[aria-busy=true]')].every(
        (element) => !element.checkVisibility(),
      ) &&
      [...document.images].every(
        (image) =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight,
      ),
  );
  await page.waitForTimeout(150);
}

/** Text that runs off the screen or out of its box, and keys or ids shown in place of words. */
export async function findFlaws(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not(input, textarea, [aria-hidden])')]
      .filter((element) => element.checkVisibility())
      .map((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isOffScreen =
          (left < -1 || right > innerWidth + 1) && !element.closest('[role=radiogroup]');
        const isSpilling =
          element.scrollWidth > element.clientWidth + 1 &&
          getComputedStyle(element).textOverflow !== 'ellipsis';
        return { words: element.textContent, isClipped: isOffScreen || isSpilling };
      }),
  );
  const raw = new RegExp(
    `\\b(${Object.keys(areas).join('|')})\\.\\w|\\{\\{|undefined|NaN|[0-9a-f]{8}-[0-9a-f]{4}-`,
  );
  return texts.flatMap(({ words, isClipped }) => [
    ...(isClipped ? [`clipped text "${words}"`] : []),
    ...(raw.test(words) ? [`raw text "${words}"`] : []),
  ]);
}
