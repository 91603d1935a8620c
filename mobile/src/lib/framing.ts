import { photoWidths } from '@yedina/contract/media';
import type { CropArea, Photos, Picture } from '../device/photos';
import { photoShape } from '../theme/theme';

/** Which part of a picture is kept. `across` and `down` run from 0 to 1 over the room to move. */
export interface Framing {
  zoom: number;
  across: number;
  down: number;
}

export const centred: Framing = { zoom: 1, across: 0.5, down: 0.5 };

export function nudged(
  framing: Framing,
  { zoom = 0, across = 0, down = 0 }: Partial<Framing>,
): Framing {
  const within = (least: number, value: number, most: number): number =>
    Math.min(most, Math.max(least, value));
  return {
    zoom: within(1, framing.zoom + zoom, 3),
    across: within(0, framing.across + across, 1),
    down: within(0, framing.down + down, 1),
  };
}

/** In whole pixels and never past an edge, either of which the phone would refuse. */
export function cropAreaOf(
  picture: Pick<Picture, 'width' | 'height'>,
  { zoom, across, down }: Framing,
): CropArea {
  const widest = Math.min(picture.width, picture.height * photoShape);
  const width = Math.max(1, Math.floor(widest / zoom));
  const height = Math.min(picture.height, Math.floor(width / photoShape));
  return {
    width,
    height,
    originX: Math.floor((picture.width - width) * across),
    originY: Math.floor((picture.height - height) * down),
  };
}

const mostBytes = 400_000;

/** A busy weave compresses badly, so it is made smaller until it is light enough for 3G. */
export async function cropForUpload(
  photos: Photos,
  picture: Picture,
  framing: Framing,
): Promise<Picture> {
  const area = cropAreaOf(picture, framing);
  let cropped = await photos.crop(picture.uri, area, {
    width: Math.min(area.width, photoWidths.full),
    quality: 0.75,
  });
  while (cropped.bytes > mostBytes) {
    cropped = await photos.crop(picture.uri, area, {
      width: Math.round(cropped.width * 0.85),
      quality: 0.65,
    });
  }
  return cropped;
}
