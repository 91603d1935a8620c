import { fileURLToPath } from 'node:url';
import type { Texts } from '@yedina/contract/texts';
import type { Role } from '@yedina/contract/user';
import { areas } from '@yedina/mobile/src/i18n/areas';
import type { Browser, Locator, Page } from 'playwright-core';
import type { Stack } from '../stack';
import type { Look } from './looks';
import { findFlaws, photographWhole } from './screenshot';

export const screenshotFolder = fileURLToPath(new URL('screenshots', import.meta.url));

type Areas = typeof areas;
/** A key of the app's texts, or a pattern for words that come from the demo. */
type Words =
  { [Area in keyof Areas]: `${Area}.${keyof Areas[Area] & string}` }[keyof Areas] | RegExp;

/** One person using the preview, in one look. */
export interface Visit {
  page: Page;
  stack: Stack;
  look: Look;
  faults: string[];
  open(query?: string): Promise<void>;
  onAnotherPhone(name: string): Promise<Visit>;
  signInAs(login: Role | 'new'): Promise<void>;
  tap(...controls: Words[]): Promise<void>;
  field(label: Words): Locator;
  see(text: Words): Promise<void>;
  shoot(name: string): Promise<void>;
}

interface VisitPlan {
  browser: Browser;
  previewUrl: string;
  stack: Stack;
  look: Look;
  name: string;
}

export async function startVisit(plan: VisitPlan, faults: string[] = []): Promise<Visit> {
  const { browser, previewUrl, stack, look, name } = plan;
  const page = await openPage(browser, previewUrl, look);
  const labelled = (words: Words, selector: string): Locator =>
    page
      .getByLabel(patternOf(words, look))
      .and(page.locator(`:is(${selector}):not([aria-hidden=true] *)`))
      .filter({ visible: true });
  let shots = 0;

  const visit: Visit = {
    page,
    stack,
    look,
    faults,
    async onAnotherPhone(otherName) {
      const other = await startVisit({ ...plan, name: otherName }, faults);
      page.on('close', () => void other.page.context().close());
      return other;
    },
    open: async (query = '') => void (await page.goto(`${previewUrl}/?api=${stack.url}&${query}`)),
    async signInAs(login) {
      await visit.tap('account.continueWith_google');
      await page.frameLocator('iframe').locator(`button[value=${login}]`).click();
    },
    async tap(...controls) {
      for (const words of controls) await labelled(words, 'button, [tabindex]').first().click();
    },
    field: (label) => labelled(label, 'input, textarea, select').last(),
    see: (text) =>
      page.getByText(patternOf(text, look)).filter({ visible: true }).first().waitFor(),
    async shoot(screen) {
      shots += 1;
      await photographWhole(
        page,
        `${screenshotFolder}/${look.name}/${name}-${String(shots).padStart(2, '0')}-${screen}.png`,
      );
      visit.faults.push(...(await findFlaws(page)).map((flaw) => `${screen}: ${flaw}`));
    },
  };
  page.on('pageerror', (error) => visit.faults.push(error.message));
  // What React catches, it only logs.
  page.on(
    'console',
    (message) => /^\w*(Error|Invariant)/.test(message.text()) && visit.faults.push(message.text()),
  );
  await visit.open();
  return visit;
}

async function openPage(
  browser: Browser,
  origin: string,
  { viewport, preferences }: Look,
): Promise<Page> {
  const settings = { version: 1, state: { ...preferences, unsavedPreferences: preferences } };
  const localStorage = [
    { name: 'settings', value: JSON.stringify(settings) },
    { name: 'right-to-left', value: String(preferences.locale === 'ar') },
  ];
  const context = await browser.newContext({
    viewport,
    locale: preferences.locale,
    timezoneId: 'Africa/Tunis',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.setDefaultTimeout(Number(process.env.TOUR_PATIENCE_SECONDS ?? 60) * 1000);
  return context.newPage();
}

/** Matches a label that is this text, perhaps followed by a comma and more. */
function patternOf(words: Words, { preferences: { locale } }: Look): RegExp {
  if (words instanceof RegExp) return words;
  const [area = '', key = ''] = words.split('.');
  const text = (areas as Record<string, Texts>)[area]?.[key]?.[locale];
  if (typeof text !== 'string') throw new Error(`The tour cannot look for ${words}`);
  const pattern = text
    .replace(/[.*+?()]/g, '\\$&')
    .replace(/\{\{\w+, money\}\}/g, '\\d.*')
    .replace(/\{\{.*?\}\}/g, '.*')
    .replace(/\s/g, '\\s');
  return new RegExp(`^${pattern}(,|$)`);
}
