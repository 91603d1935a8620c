import { placedOrdersSchema, type Checkout, type PlacedOrders } from '@yedina/contract/checkout';
import type { NewNote } from '@yedina/contract/note';
import {
  orderSchema,
  paymentPageSchema,
  type Order,
  type OrderQuery,
  type PaymentPage,
} from '@yedina/contract/order';
import type { OrderAction } from '@yedina/contract/order-moves';
import { pageSchema, type Page } from '@yedina/contract/page';
import type { Shipment } from '@yedina/contract/shipment';
import type { Api } from './api';

export const orderPageSchema = pageSchema(orderSchema);

export type OrderFilter = Pick<OrderQuery, 'side' | 'status' | 'method'>;

export function fetchOrders(api: Api, filter: OrderFilter, cursor?: string): Promise<Page<Order>> {
  return api.get(orderPageSchema, '/orders', { ...filter, cursor });
}

export function fetchOrder(api: Api, orderId: string): Promise<Order> {
  return api.get(orderSchema, `/orders/${orderId}`);
}

export function placeOrders(
  api: Api,
  checkout: Checkout,
  idempotencyKey: string,
): Promise<PlacedOrders> {
  return api.post(placedOrdersSchema, '/orders', checkout, idempotencyKey);
}

export function fetchCheckout(api: Api, idempotencyKey: string): Promise<PlacedOrders> {
  return api.get(placedOrdersSchema, `/checkouts/${idempotencyKey}`);
}

export function fetchPaymentPage(api: Api, orderId: string): Promise<PaymentPage> {
  return api.post(paymentPageSchema, `/orders/${orderId}/pay`);
}

/** Has the server ask the gateway, in case no notification reached it. */
export function checkPayment(api: Api, orderId: string): Promise<Order> {
  return api.post(orderSchema, `/orders/${orderId}/check-payment`);
}

export interface OrderMove extends Partial<Shipment> {
  action: Exclude<OrderAction, 'pay'>;
  note?: string;
}

export function moveOrder(
  api: Api,
  orderId: string,
  { action, ...body }: OrderMove,
): Promise<Order> {
  return api.post(orderSchema, `/orders/${orderId}/${action}`, body);
}

export function writeOrderNote(
  api: Api,
  orderId: string,
  note: NewNote,
  idempotencyKey: string,
): Promise<Order> {
  return api.post(orderSchema, `/orders/${orderId}/notes`, note, idempotencyKey);
}
