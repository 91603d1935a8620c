import { AxeBuilder } from '@axe-core/playwright';
import type { Visit } from '../visit';

export async function visitWebPage(
  { page, shoot, faults }: Visit,
  url: string,
  name: string,
): Promise<void> {
  await page.goto(url);
  await shoot(name);
  const { violations } = await new AxeBuilder({ page }).analyze();
  faults.push(...violations.map(({ help }) => `${name}: ${help}`));
}

const paths = {
  privacy: '/privacy',
  terms: '/terms',
  'delete-account': '/delete-account',
  'unknown-code': '/qr/unknown',
};

export async function walkWebPages(visit: Visit): Promise<void> {
  for (const [name, path] of Object.entries(paths))
    await visitWebPage(visit, `${visit.stack.url}${path}`, name);

  await visit.page.goto(`${visit.stack.url}/delete-account/google`);
  await visit.page.locator('button[value=shopper]').click();
  await visit.page.waitForURL(/confirm-deletion/);
  await visitWebPage(visit, visit.page.url(), 'confirm-deletion');
}
