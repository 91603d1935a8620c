import { limits } from '@yedina/contract/limits';
import { photoWidths } from '@yedina/contract/media';
import sharp from 'sharp';
import { Refusal } from '../errors/refusal';
import type { Rendition } from '../gateways/media-storage.gateway';

const acceptedFormats = ['jpeg', 'png', 'webp'];

export function photoTooLarge(): Refusal {
  return new Refusal('photo_too_large', {
    megabytes: limits.photoBytes / 1e6,
    megapixels: limits.photoPixels / 1e6,
  });
}

/** The photo upright, in each width that the app shows. sharp leaves all metadata behind. */
export async function makeRenditions(original: Buffer): Promise<Rendition[]> {
  try {
    // Reading the header decodes nothing, so a pixel bomb is refused before it costs memory.
    const { format, width, height } = await sharp(original, { limitInputPixels: false }).metadata();
    if (!acceptedFormats.includes(format)) throw new Refusal('photo_unreadable');
    if (width * height > limits.photoPixels) throw photoTooLarge();
    return await encodeEachWidth(original);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('photo_unreadable');
  }
}

async function encodeEachWidth(original: Buffer): Promise<Rendition[]> {
  // Decoded once: the smaller widths start from the largest one's pixels.
  const { data: pixels, info } = await sharp(original, { failOn: 'error' })
    .autoOrient()
    .resize({
      width: photoWidths.full,
      height: photoWidths.full * 2,
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });

  return Promise.all(
    Object.values(photoWidths).map(async (width) => ({
      width,
      bytes: await sharp(pixels, { raw: info })
        .resize({ width, withoutEnlargement: true })
        .webp({ quality: 70, effort: 3 })
        .toBuffer(),
    })),
  );
}
