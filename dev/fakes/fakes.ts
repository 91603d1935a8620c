import type { Dependencies } from '@yedina/backend/dependencies';
import { createOpenIdProvider } from '@yedina/backend/gateways/open-id.gateway';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeIdentityProvider, type FakeIdentityProvider } from './identity-provider';
import { createFakeGateway, type FakeGateway } from './payment-gateway';
import { createFakePush, type FakePush } from './push';

export interface Fakes {
  clock: FakeClock;
  identity: FakeIdentityProvider;
  gateway: FakeGateway;
  push: FakePush;
}

/** Stand-ins for the outside world, and the real dependencies with those put in. */
export async function createFakes(
  real: Dependencies,
): Promise<{ fakes: Fakes; dependencies: Dependencies }> {
  const clock = createFakeClock();
  const identity = await createFakeIdentityProvider({ ...real, clock });
  const gateway = await createFakeGateway({ ...real, clock });
  const push = createFakePush();
  const identityProviders = {
    google: createOpenIdProvider(identity.settingsFor('google')),
    facebook: createOpenIdProvider(identity.settingsFor('facebook')),
  };
  return {
    fakes: { clock, identity, gateway, push },
    dependencies: { ...real, clock, identityProviders, paymentGateway: gateway, pushSender: push },
  };
}
