import { z } from 'zod';

/** Each is also the last part of its route: `GET /moderation/shop-changes`. */
export const queues = [
  'shops',
  'shop-changes',
  'problems',
  'unanswered-orders',
  'transfers',
  'payouts',
  'refunds',
  'reviews',
  'suspended-shops',
  'hidden-products',
] as const;
export type Queue = (typeof queues)[number];

/** Each stops at 100. */
export const queueCountsSchema = z.record(z.enum(queues), z.int());
export type QueueCounts = z.infer<typeof queueCountsSchema>;
