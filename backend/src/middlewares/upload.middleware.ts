import { promisify } from 'node:util';
import { limits } from '@yedina/contract/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Refusal } from '../errors/refusal';
import { photoTooLarge } from '../services/photo-processing.service';

const readForm = promisify(
  multer({ limits: { fileSize: limits.photoBytes, files: 1, fields: 5, fieldSize: 1000 } }).single(
    'photo',
  ),
);

/** Called by the route once it knows the sender, so that a guest's file is never read. */
export async function receivePhoto(request: Request, response: Response): Promise<Buffer> {
  try {
    await readForm(request, response);
  } catch (error) {
    if (!(error instanceof multer.MulterError)) throw new Refusal('unreadable_request');
    throw error.code === 'LIMIT_FILE_SIZE' ? photoTooLarge() : new Refusal('photo_missing');
  }
  if (!request.file) throw new Refusal('photo_missing');
  return request.file.buffer;
}
