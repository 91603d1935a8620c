import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './fields';
import { limits } from './limits';
import { localeSchema } from './locale';

/** Only a server command makes a moderator. */
export const choosableRoles = ['shopper', 'business', 'artisan'] as const;
export type ChoosableRole = (typeof choosableRoles)[number];

export const roles = [...choosableRoles, 'moderator'] as const;
export type Role = (typeof roles)[number];

/** Settings that work before sign-in and then follow the account. */
export const preferencesSchema = z.object({
  locale: localeSchema,
  largeButtons: z.boolean(),
  highContrast: z.boolean(),
  autoSpeak: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const userSchema = preferencesSchema.extend({
  id: idSchema,
  /** Null until a new user has chosen one. */
  role: z.enum(roles).nullable(),
  canChangeRole: z.boolean(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  email: z.string().nullable(),
  companyName: z.string().nullable(),
  shopId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const companyNameSchema = textSchema(2, limits.nameLength);

export const userChangesSchema = preferencesSchema
  .extend({
    role: z.enum(choosableRoles),
    companyName: companyNameSchema,
    pushToken: textSchema(16, 500).nullable(),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;
