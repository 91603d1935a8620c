import { screenshotFolder, type Visit } from '../visit';
import { fillAddress, readQrCodeOn } from './steps';
import { visitWebPage } from './web-pages';

export async function walkAsBusiness(visit: Visit): Promise<void> {
  const { tap, shoot } = visit;
  await visit.signInAs('business');
  await tap('tabs.Projects');
  await shoot('projects');
  await tap(/^Vases pour/);
  await shoot('project-in-progress');
  await tap('notes.write_buyer', 'notes.when');
  await shoot('note');
  await tap('notes.send', 'common.back', /^Couffins du/);
  await shoot('project-quoted');
  await tap('projects.do_accept');
  await fillAddress(visit);
  await shoot('accept-quote');
  await tap('common.back', 'common.back');
  await startProject(visit);
  await printCertificate(visit);
}

async function startProject({ page, tap, shoot, field }: Visit): Promise<void> {
  await tap('projects.new');
  await shoot('workshops');
  await tap(/^Atelier Nour/, 'common.choose');
  await page.locator('input[type=date]').fill('2099-12-15');
  await field('cart.quantity').fill('300');
  await field('projects.budget').fill('9 500');
  await shoot('project-form');
  await tap('common.back');
  await shoot('leave-unsaved');
  await tap('common.leave', 'common.back');
}

/** Prints the very HTML that a phone would, checks that it is one page, and follows its QR. */
async function printCertificate(visit: Visit): Promise<void> {
  const { page, look, tap, shoot, faults } = visit;
  await tap('tabs.Certificates');
  await shoot('certificates');
  const [certificate] = await Promise.all([page.waitForEvent('popup'), tap('certificates.share')]);
  await certificate.setViewportSize({ width: 1240, height: 1754 });
  await certificate.locator('footer').waitFor();

  const pdf = await certificate.pdf({
    path: `${screenshotFolder}/${look.name}/certificate.pdf`,
    preferCSSPageSize: true,
  });
  if (pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length !== 1)
    faults.push('the certificate is not one page');
  await visitWebPage(visit, await readQrCodeOn(certificate), 'certificate-page');
}
