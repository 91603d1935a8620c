import { config as loadEnvFile } from 'dotenv';
import { z } from 'zod';
import { StartupFailure } from '../errors/startup-failure';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const environmentSchema = databaseEnvironmentSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  OPERATOR_NAME: z.string(),
  OPERATOR_CONTACT: z.string(),
  METRICS_TOKEN: z.string().min(16).optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  MEDIA_DIRECTORY: z.string().default('media'),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  FACEBOOK_APP_ID: z.string().optional(),
  FACEBOOK_APP_SECRET: z.string().optional(),
  FACEBOOK_GRAPH_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/)
    .default('v24.0'),
});
export type Environment = z.infer<typeof environmentSchema>;

/** Reads the process's variables, and `.env` for those it lacks. A blank one counts as unset. */
export function readEnvironment<Output>(schema: z.ZodType<Output>): Output {
  loadEnvFile({ quiet: true });
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;

  const faults = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new StartupFailure(
    `Check these settings in the environment or .env: ${faults.join(', ')}.`,
  );
}
