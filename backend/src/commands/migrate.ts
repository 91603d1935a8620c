import { databaseEnvironmentSchema, readEnvironment } from '../config/environment';
import { createLogger } from '../config/logger';
import { openDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrations';
import { runEntry } from '../errors/startup-failure';

await runEntry(async () => {
  const { DATABASE_URL, LOG_LEVEL } = readEnvironment(databaseEnvironmentSchema);
  const database = await openDatabase(DATABASE_URL, createLogger(LOG_LEVEL));
  await migrateDatabase(database);
  await database.$client.end();
  console.log('The database is up to date.');
});
