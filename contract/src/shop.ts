import { z } from 'zod';
import {
  ibanSchema,
  idSchema,
  millimesSchema,
  optionalTextSchema,
  textSchema,
  timestampSchema,
} from './fields';
import { governorateSchema } from './governorates';
import { limits } from './limits';
import { problem } from './problems';

export const shopStatuses = ['draft', 'pending', 'verified', 'suspended'] as const;
export type ShopStatus = (typeof shopStatuses)[number];

/** A shop as anyone may see it. */
export const shopSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  associationName: z.string(),
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
  governorate: governorateSchema,
  contact: z.string().nullable(),
  shippingMillimes: z.int(),
  status: z.enum(shopStatuses),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type Shop = z.infer<typeof shopSchema>;

/** A shop as its owner and moderators see it. */
export const privateShopSchema = shopSchema.extend({
  iban: z.string(),
  registrationNumber: z.string().nullable(),
  /** Why a moderator refused or suspended it. */
  statusReason: z.string().nullable(),
  /** Changes to a verified shop that wait for a moderator. */
  requestedIban: z.string().nullable(),
  requestedAssociationName: z.string().nullable(),
  submittedAt: timestampSchema.nullable(),
});
export type PrivateShop = z.infer<typeof privateShopSchema>;

/** A pin may be someone's home, so it is rounded to about a kilometre before it is stored. */
function pinDegreesSchema(minimum: number, maximum: number): z.ZodType<number, number> {
  return z
    .number()
    .refine((degrees) => degrees >= minimum && degrees <= maximum, problem('outsideTunisia'))
    .transform((degrees) => Math.round(degrees * 100) / 100);
}

export const shopDetailsSchema = z.object({
  name: textSchema(2, limits.titleLength),
  associationName: textSchema(2, limits.nameLength),
  description: textSchema(0, limits.descriptionLength),
  lat: pinDegreesSchema(30, 38),
  lng: pinDegreesSchema(7, 12),
  governorate: governorateSchema,
  iban: ibanSchema,
  shippingMillimes: millimesSchema(0, limits.shippingMillimes),
  contact: optionalTextSchema(limits.nameLength).optional(),
  registrationNumber: optionalTextSchema(limits.nameLength).optional(),
});
export type ShopDetails = z.infer<typeof shopDetailsSchema>;

export const shopChangesSchema = shopDetailsSchema.partial();
export type ShopChanges = z.infer<typeof shopChangesSchema>;

/** Names the submission that the moderator read, so that a later edit is never verified unseen. */
export const shopApprovalSchema = z.object({ submittedAt: timestampSchema.nullish() });
