import { z } from 'zod';
import { searchTextSchema } from './fields';
import { governorateSchema } from './governorates';
import { pageQuerySchema } from './page';
import { problem } from './problems';
import { shopSchema } from './shop';

export const radiiKm = [5, 10, 25, 50] as const;
export type RadiusKm = (typeof radiiKm)[number];
export const defaultRadiusKm: RadiusKm = 25;

// Not `z.coerce`, which would read a blank as 0.
const figureSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

export const shopQuerySchema = pageQuerySchema
  .extend({
    lat: figureSchema.pipe(z.number().min(-90).max(90)).optional(),
    lng: figureSchema.pipe(z.number().min(-180).max(180)).optional(),
    radius: figureSchema.pipe(z.literal(radiiKm)).optional(),
    governorate: governorateSchema.optional(),
    q: searchTextSchema.optional(),
  })
  .transform(({ lat, lng, radius, ...query }, context) => {
    if (lat !== undefined && lng !== undefined) {
      return { ...query, around: { lat, lng, radiusKm: radius ?? defaultRadiusKm } };
    }
    if ((lat ?? lng ?? radius) !== undefined)
      context.addIssue({ ...problem('required'), path: [lat === undefined ? 'lat' : 'lng'] });
    return { ...query, around: undefined };
  });
export type ShopQuery = z.infer<typeof shopQuerySchema>;

/** `distanceKm` is null unless the list was asked for around a point. */
export const listedShopSchema = shopSchema.extend({ distanceKm: z.number().nullable() });
export type ListedShop = z.infer<typeof listedShopSchema>;
