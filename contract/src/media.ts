import { z } from 'zod';
import { idSchema } from './fields';

/** The widths, in pixels, in which the server keeps each photo. */
export const photoWidths = { thumbnail: 200, card: 360, page: 720, full: 1200 } as const;
export type PhotoSize = keyof typeof photoWidths;

export const uploadedPhotoSchema = z.object({ key: idSchema });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const photoQuerySchema = z.object({
  width: z.coerce.number().int().min(1).default(photoWidths.full),
});

export function photoKeysSchema(maximumCount: number): z.ZodType<string[], string[]> {
  return z
    .array(idSchema)
    .max(maximumCount)
    .transform((keys) => [...new Set(keys)]);
}
