import Constants from 'expo-constants';
import { z } from 'zod';

/** What `app.config.ts` took from the environment when the app was built. */
export const buildSettings = z
  .object({
    apiUrl: z.string().transform((url) => url.replace(/\/+$/, '')),
    hasAndroidMapKey: z.boolean(),
  })
  .parse(Constants.expoConfig?.extra);
