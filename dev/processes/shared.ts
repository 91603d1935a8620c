import { environmentSchema } from '@yedina/backend/config/environment';
import { openDependencies } from '@yedina/backend/config/production';
import type { Dependencies } from '@yedina/backend/dependencies';
import { readDevEnvironment } from '../environment';
import { createFakeGateway } from '../fakes/payment-gateway';

/** Production's dependencies, plus the fake gateway whose pages the parent process serves. */
export async function openSharedDependencies(): Promise<Dependencies> {
  process.on('disconnect', () => process.exit());
  const real = await openDependencies(environmentSchema.parse(readDevEnvironment()));
  return { ...real, settings: { ...real.settings }, paymentGateway: await createFakeGateway(real) };
}
