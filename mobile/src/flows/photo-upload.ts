import { translatorFor } from '../i18n/translator';
import type { Runtime } from '../providers/runtime';
import { CallFailure } from '../services/call-failure';
import { uploadPhoto } from '../services/media';
import type { DraftPhoto } from '../stores/drafts.store';

interface UploadListeners {
  /** From 0 to 1, over all the photos. */
  onProgress?: (fraction: number) => void;
  onUploaded?: (photo: DraftPhoto) => unknown;
}

/** One at a time, which is kindest to a weak network, skipping those that already have a key. */
export async function uploadPhotos(
  runtime: Runtime,
  photos: DraftPhoto[],
  { onProgress, onUploaded }: UploadListeners = {},
): Promise<string[]> {
  const keys: string[] = [];
  for (const [index, photo] of photos.entries()) {
    const key =
      photo.key ??
      (await uploadFile(runtime, photo, (fraction) =>
        onProgress?.((index + fraction) / photos.length),
      ));
    await onUploaded?.({ ...photo, key });
    keys.push(key);
  }
  return keys;
}

async function uploadFile(
  { api, device, settings }: Runtime,
  { id, fileName }: DraftPhoto,
  onProgress: (fraction: number) => void,
): Promise<string> {
  if (!fileName || !device.files.exists(fileName)) {
    const message = translatorFor(settings.getState().locale).t('photos.fileGone');
    throw new CallFailure('refused', { code: 'photo_file_gone', message });
  }
  return uploadPhoto(api, await device.files.asFormPart(fileName), id, onProgress);
}
