import { fileURLToPath } from 'node:url';
import { environmentSchema, readEnvironment } from '@yedina/backend/config/environment';
import { StartupFailure } from '@yedina/backend/errors/startup-failure';
import { z } from 'zod';

const { shape } = environmentSchema;

const devEnvironmentSchema = environmentSchema.extend({
  NODE_ENV: z.string().optional(),
  DATABASE_URL: shape.DATABASE_URL.default('postgres://postgres@localhost:5432/yedina_dev'),
  /** `off` shows the app as it is on a server without a card processor. */
  FAKE_GATEWAY: z.enum(['on', 'off']).default('on'),
  OPERATOR_NAME: z.string().default('Yedina Demo'),
  OPERATOR_CONTACT: z.string().default('contact@example.com'),
  PUBLIC_URL: shape.PUBLIC_URL.optional(),
  MEDIA_DIRECTORY: z.string().default(fileURLToPath(new URL('media', import.meta.url))),
  LOG_LEVEL: shape.LOG_LEVEL.unwrap().default('warn'),
});
export type DevEnvironment = z.infer<typeof devEnvironmentSchema>;

export function readDevEnvironment(): DevEnvironment {
  const environment = readEnvironment(devEnvironmentSchema);
  if (environment.NODE_ENV === 'production') {
    throw new StartupFailure(
      'The dev server lets anyone sign in as anyone. In production, use `npm start`.',
    );
  }
  return environment;
}
