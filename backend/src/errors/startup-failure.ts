/** A fault in the set-up, whose message tells the operator what to change. */
export class StartupFailure extends Error {}

/** Runs an entry point, so that a fault in the set-up prints one line and no stack trace. */
export async function runEntry(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupFailure)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
