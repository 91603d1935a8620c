import type { Logger } from 'pino';

/** One row that fails is logged and left for the next sweep; it never holds up the others. */
export async function sweepEach<Row extends { id: string }>(
  logger: Logger,
  rows: Row[],
  handle: (row: Row) => Promise<void>,
): Promise<void> {
  for (const row of rows) {
    try {
      await handle(row);
    } catch (error) {
      logger.error({ err: error, id: row.id }, 'A sweep failed on one row');
    }
  }
}
