import { qrCharges } from '@yedina/backend/db/qr-charge.schema';
import type { Dependencies } from '@yedina/backend/dependencies';
import { qrLink } from '@yedina/contract/links';
import { desc } from 'drizzle-orm';
import { Router } from 'express';
import { drawPicture } from '../demo/draw-picture';

/** What the preview's camera is pointed at: a vase, or the last code that a seller showed. */
export function cameraRoutes({ database, settings }: Dependencies): Router {
  return Router()
    .get('/camera', async (_request, response) => {
      response.type('jpeg').send(await drawPicture('nabeul-vase-setting'));
    })
    .get('/latest-qr', async (_request, response) => {
      const [charge] = await database
        .select()
        .from(qrCharges)
        .orderBy(desc(qrCharges.createdAt))
        .limit(1);
      response.type('text').send(charge ? qrLink(settings.publicUrl, charge.id) : '');
    });
}
