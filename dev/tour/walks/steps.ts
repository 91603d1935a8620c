import type { OrderStatus } from '@yedina/contract/order-moves';
import { areas } from '@yedina/mobile/src/i18n/areas';
import readQr from 'jsqr';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { Visit } from '../visit';

export async function fillAddress({ field }: Visit): Promise<void> {
  await field('checkout.street').fill('12 rue des Jasmins');
  await field('checkout.city').fill('La Marsa');
  await field('checkout.postal').fill('2070');
  await field('checkout.phone').fill('20 123 456');
}

export function answerGateway({ page }: Visit, outcome: 'confirm' | 'decline'): Promise<void> {
  return page.frameLocator('iframe').locator(`button[value=${outcome}]`).click();
}

/** Scrolls the list of orders, which draws only what is near, down to one in this status. */
export async function openOrder({ page, look, tap }: Visit, status: OrderStatus): Promise<void> {
  const card = new RegExp(`, ${areas.orders[`status_${status}`][look.preferences.locale]},`);
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, -10_000);
  for (let turn = 0; turn < 40; turn += 1) {
    await page.waitForTimeout(150);
    if ((await page.getByLabel(card).count()) > 0) break;
    await page.mouse.wheel(0, 400);
  }
  await tap(card);
}

/** From the pixels, with a reader that shares no code with what drew them. */
export async function readQrCodeOn(page: Page): Promise<string> {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = readQr(new Uint8ClampedArray(data), info.width, info.height);
  if (!code) throw new Error('No QR code can be read on the screen');
  return code.data;
}
