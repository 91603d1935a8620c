import type { Order } from '@yedina/contract/order';
import type { OrderStatus } from '@yedina/contract/order-moves';
import type { Product } from '@yedina/contract/product';
import { act, payOnline, placeOrder, readOrder, type Terms } from './orders';
import { signUp, type Person, type Server } from './people';
import { addProduct, verifiedSeller, type Seller } from './shops';

interface Deal {
  buyer: Person;
  seller: Seller;
  order: Order;
}

export type Sale = Deal & { product: Product };

/** For each status, the one before it and the step between the two. */
const ways: Record<
  Exclude<OrderStatus, 'awaiting_payment'>,
  [OrderStatus, (deal: Deal) => Promise<Order>]
> = {
  paid: [
    'awaiting_payment',
    ({ buyer, seller, order }) =>
      order.method === 'transfer'
        ? act(seller, order, 'confirm-transfer')
        : payOnline(buyer, order),
  ],
  accepted: ['paid', ({ seller, order }) => act(seller, order, 'accept')],
  shipped: [
    'accepted',
    ({ seller, order }) =>
      act(seller, order, 'ship', { carrier: 'poste', trackingNo: 'EE123456785TN' }),
  ],
  delivered: ['shipped', ({ buyer, order }) => act(buyer, order, 'deliver')],
  rejected: [
    'paid',
    ({ seller, order }) =>
      act(seller, order, 'reject', { reason: 'La dernière pièce est abîmée.' }),
  ],
  cancelled: ['awaiting_payment', ({ buyer, order }) => act(buyer, order, 'cancel')],
};

/** Takes an order from where it stands to a status, and gives it as its buyer sees it. */
export async function bringTo(status: OrderStatus, deal: Deal): Promise<Order> {
  if (status === deal.order.status || status === 'awaiting_payment') return deal.order;
  const [previous, step] = ways[status];
  await bringTo(previous, deal);
  await step(deal);
  return readOrder(deal.buyer, deal.order);
}

/** A new buyer's order from a new shop: 45 TND plus 7 of shipping, out of a stock of 5. */
export async function saleAt(
  server: Server,
  status: OrderStatus,
  terms: Terms = {},
): Promise<Sale> {
  const [buyer, seller] = await Promise.all([signUp(server, 'shopper'), verifiedSeller(server)]);
  const product = await addProduct(seller);
  const order = await placeOrder(buyer, product, terms);
  return { buyer, seller, product, order: await bringTo(status, { buyer, seller, order }) };
}
