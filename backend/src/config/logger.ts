import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutPrivateData } }, destination);
}

/** Drizzle's message quotes a query's values, and PostgreSQL's `detail` quotes the row. */
function withoutPrivateData(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...withoutPrivateData(error.cause) };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}
