/** Stored on the phone first. */
export const ownSubjects = [
  'orders',
  'order',
  'dashboard',
  'own-products',
  'payouts',
  'refunds',
  'projects',
  'project',
  'certificates',
  'impact',
  'inbox',
  'health',
] as const;

/** Stored as far as there is room. */
export const browsingSubjects = [
  'catalogue',
  'product',
  'shop',
  'reviews',
  'favourites',
  'favourite',
  'legal',
] as const;

type UnstoredSubject =
  | 'cart'
  | 'me'
  | 'open-matters'
  | 'position'
  | 'probe'
  | 'qr-charge'
  | 'qr-sales'
  | 'qr-takings'
  | 'queue'
  | 'queue-counts'
  | 'scanned'
  | 'shops'
  | 'unread';

/** The first part of a query's key. */
export type QuerySubject =
  (typeof ownSubjects)[number] | (typeof browsingSubjects)[number] | UnstoredSubject;
