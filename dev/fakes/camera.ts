import type { Dependencies } from '@yedina/backend/dependencies';
import { Router } from 'express';
import { drawPicture } from '../demo/draw-picture';

/** What the preview's camera is pointed at. */
export function cameraRoutes(_dependencies: Dependencies): Router {
  return Router().get('/camera', async (_request, response) => {
    response.type('jpeg').send(await drawPicture('nabeul-vase-setting'));
  });
}
