import { photoQuerySchema } from '@yedina/contract/media';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { signedInUser } from '../middlewares/session.middleware';
import { receivePhoto } from '../middlewares/upload.middleware';
import { readPhoto, uploadPhoto } from '../services/media.service';
import { asCreator, filledQueryOf, idOf } from './request';

export function addMediaRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/media', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    response
      .status(201)
      .json(await uploadPhoto(dependencies, creator, await receivePhoto(request, response)));
  });

  router.get('/media/:id', async (request, response) => {
    const { width } = parseInput(photoQuerySchema, filledQueryOf(request));
    const { bytes, isPublic } = await readPhoto(dependencies, request.user, idOf(request), width);
    // A key always names the same picture, but a proxy has to let go of one that is taken down.
    response.set(
      'Cache-Control',
      isPublic
        ? 'public, max-age=31536000, immutable, s-maxage=3600'
        : 'private, max-age=31536000, immutable',
    );
    response.type('webp').send(bytes);
  });
}
