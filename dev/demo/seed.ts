import { users } from '@yedina/backend/db/user.schema';
import { upsertUser } from '@yedina/backend/repositories/user.repository';
import { openSession } from '@yedina/backend/services/session.service';
import { providers, type Provider } from '@yedina/contract/auth';
import type { Product } from '@yedina/contract/product';
import type { Role } from '@yedina/contract/user';
import { testLogins, testSubject } from '../fakes/test-logins';
import { personWith, signUp, type Person } from '../scenarios/people';
import {
  addProduct,
  openShop,
  ruleOnShop,
  submitShop,
  uploadPhoto,
  type Seller,
} from '../scenarios/shops';
import type { Stack } from '../stack';
import type { Stall } from './cast';
import type { DemoProduct } from './demo-shop';
import { drawPicture } from './draw-picture';
import { demoDays, playHistory } from './history';
import { demoShops } from './shops/all';

/** Fills an empty database through the API, so that the demo obeys every rule. */
export async function seedDemoOnce(stack: Stack): Promise<void> {
  if ((await stack.dependencies.database.$count(users)) > 0) return;
  console.log('Filling the new database with the demo…');
  stack.clock.advance({ days: -demoDays });

  const stalls = await openStalls(stack);
  await stockStalls(stalls);
  await playHistory(stack, {
    stalls,
    shopper: await signInTestUser(stack, 'google', 'shopper'),
    business: await signInTestUser(stack, 'google', 'business'),
    moderator: await signInTestUser(stack, 'google', 'moderator'),
  });
}

async function signInTestUser(stack: Stack, provider: Provider, role: Role): Promise<Person> {
  const identity = { provider, subject: testSubject(role), createdAt: stack.clock.now() };
  const user = await upsertUser(stack.dependencies.database, identity, {
    role,
    name: testLogins[provider][role],
  });
  return personWith(stack, await openSession(stack.dependencies, user.id));
}

/** The first two shops belong to the test artisans of Google and of Facebook. */
async function openStalls(stack: Stack): Promise<Stall[]> {
  const stalls: Stall[] = [];
  for (const [index, { products: _products, ...details }] of demoShops.entries()) {
    const provider = providers[index];
    const owner = provider
      ? await signInTestUser(stack, provider, 'artisan')
      : await signUp(stack, 'artisan');
    stalls.push({
      seller: await ruleOnShop(await submitShop(await openShop(owner, details)), 'verify'),
      products: [],
    });
  }
  return stalls;
}

/** In turns and from the last, so that Home opens on each shop's first product. */
async function stockStalls(stalls: Stall[]): Promise<void> {
  const turns = stalls
    .flatMap((stall, index) =>
      (demoShops[index]?.products ?? []).map((product, turn) => ({ stall, product, turn })),
    )
    .toSorted((first, second) => first.turn - second.turn)
    .toReversed();
  const photographed = await Promise.all(
    turns.map(async ({ stall, product }) => ({
      stall,
      details: await withPhotos(stall.seller, product),
    })),
  );
  for (const { stall, details } of photographed)
    stall.products.unshift(await addProduct(stall.seller, details));
}

async function withPhotos(
  seller: Seller,
  { pictures, ...details }: DemoProduct,
): Promise<Partial<Product>> {
  const uploads = pictures.map(async (name) => uploadPhoto(seller, await drawPicture(name)));
  return { ...details, photoKeys: await Promise.all(uploads) };
}
