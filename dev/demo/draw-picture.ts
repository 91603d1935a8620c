import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

export function drawPicture(name: string): Promise<Buffer> {
  return sharp(fileURLToPath(new URL(`pictures/${name}.svg`, import.meta.url)))
    .jpeg({ quality: 92 })
    .toBuffer();
}
