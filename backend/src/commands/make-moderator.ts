import { databaseEnvironmentSchema, readEnvironment } from '../config/environment';
import { createLogger } from '../config/logger';
import { openDatabase } from '../db/database';
import { runEntry, StartupFailure } from '../errors/startup-failure';
import { makeModerator } from '../services/user.service';

await runEntry(async () => {
  const [emailOrId] = process.argv.slice(2);
  if (!emailOrId)
    throw new StartupFailure('Usage: npm run make-moderator -- <Google e-mail or user id>');

  const { DATABASE_URL, LOG_LEVEL } = readEnvironment(databaseEnvironmentSchema);
  const database = await openDatabase(DATABASE_URL, createLogger(LOG_LEVEL));
  const { name } = await makeModerator(database, emailOrId);
  await database.$client.end();
  console.log(`${name} is now a moderator.`);
});
