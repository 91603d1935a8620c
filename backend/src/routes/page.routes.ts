import { legalDocumentNames } from '@yedina/contract/legal';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { found } from '../errors/refusal';
import { asWebPage } from '../middlewares/error.middleware';
import { certificatePage } from '../pages/certificate.page';
import { legalPage } from '../pages/legal.page';
import { qrChargePage } from '../pages/qr-charge.page';
import { findCertificateByPublicId } from '../repositories/certificate.repository';
import { readQrCharge } from '../services/qr-charge.service';
import { toCertificate } from '../views/certificate.view';
import { toLegalDocument } from '../views/legal.view';
import { idOf, localeOf } from './request';

/** What anyone may open in a browser. */
export function addPageRoutes(router: Router, dependencies: Dependencies): void {
  const { database, settings } = dependencies;

  router.get('/qr/:id', asWebPage, async (request, response) => {
    response.send(
      qrChargePage(await readQrCharge(dependencies, null, idOf(request)), localeOf(request)),
    );
  });

  router.get('/verify/:id', asWebPage, async (request, response) => {
    const certificate = found(await findCertificateByPublicId(database, idOf(request)));
    response.send(
      certificatePage(toCertificate(certificate, settings.publicUrl), localeOf(request)),
    );
  });

  for (const name of legalDocumentNames) {
    router.get(`/${name}`, asWebPage, (request, response) => {
      const locale = localeOf(request);
      response.send(legalPage(toLegalDocument(name, locale, settings), locale));
    });
    router.get(`/legal/${name}`, (request, response) => {
      response.json(toLegalDocument(name, localeOf(request), settings));
    });
  }
}
