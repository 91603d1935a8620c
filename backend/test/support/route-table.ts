import { queues } from '@yedina/contract/moderation';
import { Registry } from 'prom-client';
import { createApp } from '../../src/app';

const strangers = ['shopper', 'business', 'artisan'];
const members = [...strangers, 'buyer', 'seller', 'moderator'];
export const anyone = ['guest', ...members];
const artisans = ['artisan', 'seller'];
const parties = ['buyer', 'seller', 'moderator'];
export const each = (routes, callers) =>
  Object.fromEntries(routes.map((route) => [route, callers]));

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
  // No session opens these: the first takes the operator's token, the others a browser's cookie.
  ...each(
    ['GET /metrics', 'GET /signed-in', 'GET /confirm-deletion', 'POST /confirm-deletion'],
    [],
  ),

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
