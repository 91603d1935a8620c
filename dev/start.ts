import { networkInterfaces } from 'node:os';
import { runEntry } from '@yedina/backend/errors/startup-failure';
import { concurrently } from 'concurrently';
import { createDatabaseIfMissing } from './databases';
import { readDevEnvironment } from './environment';

const metroPort = 8081;
const previewPort = 8082;

/** A phone cannot reach this computer as "localhost". */
function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

await runEntry(async () => {
  const {
    DATABASE_URL,
    PORT,
    PUBLIC_URL = `http://${localNetworkAddress()}:${PORT}`,
  } = readDevEnvironment();
  // Done first, so that an unreachable database is the only thing printed.
  await createDatabaseIfMissing(DATABASE_URL);

  console.log(`
  Browser preview   http://localhost:${previewPort}
  Metro, for phones http://${new URL(PUBLIC_URL).hostname}:${metroPort}
  API and fakes     ${PUBLIC_URL}
`);
  const expo = { EXPO_PUBLIC_API_URL: PUBLIC_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { result } = concurrently(
    [
      { name: 'api', command: 'tsx dev/server.ts', env: { PUBLIC_URL } },
      { name: 'phone', command: `expo start mobile --dev-client --port ${metroPort}`, env: expo },
      { name: 'preview', command: `expo start dev/preview --port ${previewPort}`, env: expo },
    ],
    { killOthersOn: ['failure'] },
  );
  // Whichever one failed has printed why.
  await result.catch(() => process.exit(1));
});
