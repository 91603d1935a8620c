import { z } from 'zod';
import { preferencesSchema, userSchema } from './user';

export const providers = ['google', 'facebook'] as const;
export const providerSchema = z.enum(providers);
export type Provider = z.infer<typeof providerSchema>;

export const signInStartSchema = z.object({
  provider: providerSchema,
  /** The SHA-256, in hexadecimal, of a secret verifier that stays on the phone. */
  challenge: z.hash('sha256').toLowerCase(),
});
export type SignInStart = z.infer<typeof signInStartSchema>;

export const signInAttemptSchema = z.object({ authorizationUrl: z.string() });
export type SignInAttempt = z.infer<typeof signInAttemptSchema>;

export const ticketExchangeSchema = z.object({
  ticket: z.string().min(1).max(200),
  verifier: z.string().min(32).max(200),
});
export type TicketExchange = z.infer<typeof ticketExchangeSchema>;

export const providerTokenSchema = z.object({
  provider: providerSchema,
  idToken: z.string().min(1).max(10_000),
});
export type ProviderToken = z.infer<typeof providerTokenSchema>;

export const socialSignInSchema = providerTokenSchema.extend({
  /** What the user set on this phone before signing in. */
  preferences: preferencesSchema.partial().default({}),
});
export type SocialSignIn = z.infer<typeof socialSignInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
