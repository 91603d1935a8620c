import { queueCountsSchema, type Queue, type QueueCounts } from '@yedina/contract/moderation';
import type { Order } from '@yedina/contract/order';
import { pageSchema, type Page } from '@yedina/contract/page';
import type { Payout } from '@yedina/contract/payout';
import type { Product } from '@yedina/contract/product';
import type { Refund } from '@yedina/contract/refund';
import type { Review } from '@yedina/contract/review';
import { privateShopSchema, type PrivateShop } from '@yedina/contract/shop';
import type { z } from 'zod';
import type { Api } from './api';
import { orderPageSchema } from './orders';
import { payoutPageSchema } from './payouts';
import { productPageSchema } from './products';
import { refundPageSchema } from './refunds';
import { reviewPageSchema } from './reviews';

export interface QueueItems {
  shops: PrivateShop;
  'shop-changes': PrivateShop;
  'suspended-shops': PrivateShop;
  problems: Order;
  'unanswered-orders': Order;
  transfers: Order;
  payouts: Payout;
  refunds: Refund;
  reviews: Review;
  'hidden-products': Product;
}

const privateShopPageSchema = pageSchema(privateShopSchema);

const queueSchemas: { [Name in Queue]: z.ZodType<Page<QueueItems[Name]>> } = {
  shops: privateShopPageSchema,
  'shop-changes': privateShopPageSchema,
  'suspended-shops': privateShopPageSchema,
  problems: orderPageSchema,
  'unanswered-orders': orderPageSchema,
  transfers: orderPageSchema,
  payouts: payoutPageSchema,
  refunds: refundPageSchema,
  reviews: reviewPageSchema,
  'hidden-products': productPageSchema,
};

export function fetchQueue<Name extends Queue>(
  api: Api,
  queue: Name,
  cursor?: string,
): Promise<Page<QueueItems[Name]>> {
  return api.get(queueSchemas[queue], `/moderation/${queue}`, { cursor });
}

export function fetchQueueCounts(api: Api): Promise<QueueCounts> {
  return api.get(queueCountsSchema, '/moderation/counts');
}

export async function findOrderByReference(api: Api, reference: string): Promise<Order | null> {
  const { items } = await api.get(orderPageSchema, '/moderation/orders', { reference });
  return items[0] ?? null;
}
