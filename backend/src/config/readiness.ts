import { access, constants, mkdir } from 'node:fs/promises';
import { isMigrated } from '../db/migrations';
import type { Dependencies } from '../dependencies';
import { StartupFailure } from '../errors/startup-failure';
import type { Environment } from './environment';

/** Stops a process that would start and look healthy, and then fail its users. */
export async function requireReadiness(
  { database, identityProviders, logger }: Dependencies,
  { MEDIA_DIRECTORY }: Environment,
): Promise<void> {
  if (!(await isMigrated(database)))
    throw new StartupFailure('The database is not up to date. Run `npm run db:migrate`.');

  try {
    await mkdir(MEDIA_DIRECTORY, { recursive: true });
    await access(MEDIA_DIRECTORY, constants.W_OK);
  } catch {
    throw new StartupFailure(`Cannot write photos in ${MEDIA_DIRECTORY}. Set MEDIA_DIRECTORY.`);
  }

  if (!identityProviders.google && !identityProviders.facebook)
    logger.warn('Nobody can sign in until GOOGLE_CLIENT_ID or FACEBOOK_APP_ID is set');
}
