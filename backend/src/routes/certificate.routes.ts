import type { Impact } from '@yedina/contract/certificate';
import { startOfDayInTunis, yearInTunis } from '@yedina/contract/tunis-time';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { signedInUser } from '../middlewares/session.middleware';
import { listOwnCertificates, sumValidCertificates } from '../repositories/certificate.repository';
import { toCertificate } from '../views/certificate.view';
import { mapPage } from '../views/page.view';
import { pageQueryOf } from './request';

export function addCertificateRoutes(
  router: Router,
  { database, clock, settings }: Dependencies,
): void {
  router.get('/certificates', async (request, response) => {
    const page = await listOwnCertificates(
      database,
      signedInUser(request).id,
      pageQueryOf(request),
    );
    response.json(mapPage(page, (certificate) => toCertificate(certificate, settings.publicUrl)));
  });

  router.get('/me/impact', async (request, response) => {
    const year = yearInTunis(clock.now());
    const totals = await sumValidCertificates(
      database,
      signedInUser(request).id,
      startOfDayInTunis(`${year}-01-01`),
    );
    response.json({ ...totals, year } satisfies Impact);
  });
}
