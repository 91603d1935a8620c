import { photoWidths, uploadedPhotoSchema, type PhotoSize } from '@yedina/contract/media';
import type { Api } from './api';

/** On a weak network a photo needs far more than the usual 15 seconds. */
const uploadMilliseconds = 5 * 60_000;

export function photoUrl(api: Api, key: string, size: PhotoSize): string {
  return `${api.url}/media/${key}?width=${photoWidths[size]}`;
}

export async function uploadPhoto(
  api: Api,
  photo: Blob,
  idempotencyKey: string,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const form = new FormData();
  form.append('photo', photo);
  const { key } = await api.send(uploadedPhotoSchema, {
    method: 'post',
    url: '/media',
    data: form,
    // Left unsaid, axios would call it URL-encoded, and Android would refuse to send it.
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
    timeout: uploadMilliseconds,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return key;
}
