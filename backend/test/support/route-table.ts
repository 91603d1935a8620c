import { queues } from '@yedina/contract/moderation';
import { checkoutOf, placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import {
  actOnProject,
  bringProjectTo,
  namedBusiness,
  projectDetails,
  sendProject,
} from '@yedina/dev/scenarios/projects';
import { openQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { bringTo } from '@yedina/dev/scenarios/sales';
import {
  addProduct,
  productDetails,
  shopDetails,
  uploadPhoto,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import { Registry } from 'prom-client';
import { createApp } from '../../src/app';
import { itemsOf, queryRows } from './server';

const strangers = ['shopper', 'business', 'artisan'];
const members = [...strangers, 'buyer', 'seller', 'moderator'];
export const anyone = ['guest', ...members];
const artisans = ['artisan', 'seller'];
const parties = ['buyer', 'seller', 'moderator'];
const each = (routes, callers) => Object.fromEntries(routes.map((route) => [route, callers]));

/** Who gets past the door of each route. The buyer is a business. Sign-out and deletion come last. */
export const admitted = {
  ...each(
    [
      'GET /health',
      'GET /products',
      'GET /products/:id',
      'GET /products/:id/reviews',
      'GET /shops',
      'GET /shops/:id',
    ],
    anyone,
  ),
  ...each(
    [
      'POST /auth/attempts',
      'GET /auth/callback/:provider',
      'POST /auth/tickets',
      'POST /auth/social',
    ],
    anyone,
  ),
  ...each(
    ['GET /payments/notification', 'POST /payments/notification', 'GET /payments/return/:id'],
    anyone,
  ),
  ...each(
    [
      'GET /qr/:id',
      'GET /qr-charges/:id',
      'GET /verify/:id',
      'GET /privacy',
      'GET /terms',
      'GET /legal/privacy',
      'GET /legal/terms',
    ],
    anyone,
  ),
  ...each(['GET /delete-account', 'GET /delete-account/:provider'], anyone),
  // No session opens these two: one takes the operator's token, the other a fresh sign-in.
  ...each(['GET /metrics', 'POST /delete-account'], []),

  ...each(
    [
      'GET /me',
      'PATCH /me',
      'GET /me/open-matters',
      'GET /me/impact',
      'POST /media',
      'POST /reviews/:id/report',
    ],
    members,
  ),
  ...each(
    [
      'GET /me/favourites',
      'GET /me/favourites/:id',
      'PUT /me/favourites/:id',
      'DELETE /me/favourites/:id',
    ],
    members,
  ),
  ...each(['GET /inbox', 'GET /inbox/unread', 'POST /inbox/read', 'POST /inbox/:id/read'], members),
  ...each(
    ['GET /orders', 'GET /projects', 'GET /certificates', 'GET /refunds', 'GET /payouts'],
    members,
  ),
  ...each(['POST /orders', 'POST /qr-charges/:id/orders'], members),
  ...each(
    [
      'POST /shops',
      'POST /products',
      'POST /qr-charges',
      'GET /me/dashboard',
      'GET /me/products',
      'GET /me/qr-sales',
      'GET /me/qr-takings',
    ],
    artisans,
  ),
  'POST /projects': ['business', 'buyer'],

  ...each(
    [
      'GET /orders/:id',
      'POST /orders/:id/check-payment',
      'POST /orders/:id/cancel',
      'GET /projects/:id',
      'GET /media/:id',
    ],
    parties,
  ),
  ...each(['POST /orders/:id/notes', 'POST /projects/:id/notes'], ['buyer', 'seller']),
  ...each(
    [
      'GET /checkouts/:id',
      'POST /orders/:id/pay',
      'POST /orders/:id/deliver',
      'POST /orders/:id/report-problem',
    ],
    ['buyer'],
  ),
  ...each(
    [
      'POST /orders/:id/reviews',
      'PATCH /reviews/:id',
      'POST /projects/:id/accept',
      'POST /projects/:id/cancel',
      'POST /refunds/:id/give-iban',
    ],
    ['buyer'],
  ),
  ...each(
    [
      'POST /orders/:id/accept',
      'POST /orders/:id/reject',
      'POST /orders/:id/ship',
      'POST /qr-charges/:id/cancel',
    ],
    ['seller'],
  ),
  ...each(
    ['POST /projects/:id/quote', 'POST /projects/:id/decline', 'POST /projects/:id/milestones'],
    ['seller'],
  ),
  ...each(['PATCH /shops/:id', 'POST /shops/:id/submit', 'PATCH /products/:id'], ['seller']),
  ...each(
    [
      'POST /orders/:id/confirm-transfer',
      'POST /orders/:id/record-late-transfer',
      'POST /refunds/:id/mark-sent',
    ],
    ['seller', 'moderator'],
  ),

  ...each(
    [...queues, 'counts', 'orders'].map((name) => `GET /moderation/${name}`),
    ['moderator'],
  ),
  ...each(
    [
      'POST /orders/:id/close-problem',
      'POST /payouts/:id/mark-sent',
      'POST /reviews/:id/keep',
      'POST /reviews/:id/hide',
    ],
    ['moderator'],
  ),
  ...each(
    ['hide', 'restore'].map((ruling) => `POST /products/:id/${ruling}`),
    ['moderator'],
  ),
  ...each(
    ['verify', 'refuse', 'suspend', 'reinstate'].map((ruling) => `POST /shops/:id/${ruling}`),
    ['moderator'],
  ),

  ...each(['DELETE /auth/session', 'DELETE /me'], members),
};

export function registeredRoutes(server) {
  const { router } = createApp({ ...server.dependencies, metrics: new Registry() });
  return router.stack
    .filter(({ route }) => route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
}

/** One of everything between one buyer and one seller, and each kind of caller. */
export async function buildWorld(server) {
  const [buyer, seller] = [await namedBusiness(server), await verifiedSeller(server)];
  const product = await addProduct(seller, { stock: 1000 });
  const callers = {
    guest: { api: guest(server) },
    shopper: await signUp(server, 'shopper'),
    business: await namedBusiness(server),
    artisan: await verifiedSeller(server),
    buyer,
    seller,
    moderator: await signUp(server, 'moderator'),
  };
  const { ids, paymentRef } = await trade(buyer, seller, product);
  const body = {
    ...{
      ...shopDetails,
      ...productDetails,
      ...projectDetails,
      ...checkoutOf(product),
      shopId: seller.shop.id,
      productId: product.id,
    },
    ...{
      reason: 'Because',
      note: 'A note',
      text: 'Some words',
      stars: 4,
      carrier: 'aramex',
      trackingNo: '123',
      bankReference: 'VIR-1',
    },
    ...{
      status: 'draft',
      amountMillimes: 5000,
      quoteMillimes: 5000,
      percent: 50,
      companyName: 'Fils & Cie',
      contact: 'a@example.com',
    },
  };
  return { callers, ids, body, query: { payment_ref: paymentRef, reference: 'ABCDEF' } };
}

async function trade(buyer, seller, product) {
  const delivered = await bringTo('delivered', {
    buyer,
    seller,
    order: await placeOrder(buyer, product),
  });
  const rejected = await bringTo('rejected', {
    buyer,
    seller,
    order: await placeOrder(buyer, product, { method: 'transfer' }),
  });
  const { body: review } = await buyer.api
    .post(`/orders/${delivered.id}/reviews`)
    .send({ productId: product.id, stars: 5 });
  const project = await bringProjectTo('paid', {
    business: buyer,
    seller,
    project: await sendProject(buyer, seller),
  });
  const privatePhoto = await uploadPhoto(seller);
  await actOnProject(seller, project, 'milestones', {
    note: '',
    percent: 5,
    photoKeys: [privatePhoto],
  });
  await buyer.api.post('/orders').set('Idempotency-Key', product.id).send(checkoutOf(product));
  const [attempt] = await queryRows(
    buyer.server,
    'select id from payment_attempts where order_id = $1',
    [delivered.id],
  );
  const firstOf = async (person, path) => (await itemsOf(person.api.get(path)))[0];
  const charge = await openQrCharge(seller);

  /** By the part of the path that comes before `:id`. */
  const ids = {
    ...each(['products', 'favourites', 'checkouts'], product.id),
    ...each(['qr', 'qr-charges'], charge.id),
    shops: seller.shop.id,
    orders: project.orderId,
    projects: project.id,
    media: privatePhoto,
    reviews: review.id,
    refunds: rejected.refunds[0].id,
    payouts: (await firstOf(seller, '/payouts')).id,
    inbox: (await firstOf(buyer, '/inbox')).id,
    verify: (await firstOf(buyer, '/certificates')).verificationUrl.split('/').at(-1),
    return: attempt.id,
  };
  return { ids, paymentRef: delivered.paymentRef };
}

export function call(world, route, callerName, { id, query, body } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace(':provider', id ?? 'google')
    .replace(/([\w-]+)\/:id/, (_, subject) => `${subject}/${id ?? world.ids[subject]}`);
  const request = world.callers[callerName].api[method.toLowerCase()](path).query({
    ...world.query,
    ...query,
  });
  return method === 'GET' ? request : request.type('json').send(body ?? world.body);
}
