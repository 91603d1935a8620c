import { z } from 'zod';
import { privateShopSchema } from './shop';

const sellerTasksSchema = z.object({
  ordersToAnswer: z.int(),
  ordersToShip: z.int(),
  transfersToConfirm: z.int(),
  refundsToSend: z.int(),
  openProjects: z.int(),
});
export type SellerTasks = z.infer<typeof sellerTasksSchema>;

const earningsSchema = z.object({
  /** Paid online, and kept by the platform until delivery. */
  heldMillimes: z.int(),
  pendingMillimes: z.int(),
  sentMillimes: z.int(),
  /** Paid by transfer, straight to the shop, for orders that still stand. */
  directMillimes: z.int(),
});
export type Earnings = z.infer<typeof earningsSchema>;

/** The seller's first screen, in one answer. */
export const dashboardSchema = z.object({
  shop: privateShopSchema,
  productCount: z.int(),
  tasks: sellerTasksSchema,
  earnings: earningsSchema,
});
export type Dashboard = z.infer<typeof dashboardSchema>;
