import { placedOrdersSchema, type Checkout, type CheckoutMethod } from '@yedina/contract/checkout';
import { orderSchema, paymentPageSchema, type Address, type Order } from '@yedina/contract/order';
import type { OrderAction } from '@yedina/contract/order-moves';
import type { Product } from '@yedina/contract/product';
import supertest from 'supertest';
import type { PaymentForm } from '../fakes/payment-page';
import { answerTo, type Person } from './people';

export const address: Address = {
  name: 'Amira Test',
  line: '12 rue des Jasmins',
  city: 'La Marsa',
  postal: '2070',
  phone: '+21620123456',
};

export interface Terms {
  qty?: number;
  method?: CheckoutMethod;
}

export function checkoutOf(product: Product, { qty = 1, method = 'online' }: Terms = {}): Checkout {
  const expectedTotalMillimes = product.priceMillimes * qty + product.shop.shippingMillimes;
  return { lines: [{ productId: product.id, qty }], method, address, expectedTotalMillimes };
}

export async function placeOrder(
  buyer: Person,
  product: Product,
  terms: Terms = {},
): Promise<Order> {
  const checkout = {
    ...checkoutOf(product, terms),
    address: { ...address, name: buyer.session.user.name },
  };
  const { orders } = await answerTo(buyer.api.post('/orders').send(checkout), placedOrdersSchema);
  return orderSchema.parse(orders[0]);
}

export function readOrder(person: Person, order: { id: string }): Promise<Order> {
  return answerTo(person.api.get(`/orders/${order.id}`), orderSchema);
}

export function act(
  person: Person,
  order: { id: string },
  action: OrderAction,
  body: object = {},
): Promise<Order> {
  return answerTo(person.api.post(`/orders/${order.id}/${action}`).send(body), orderSchema);
}

export async function openPaymentPage(buyer: Person, order: { id: string }): Promise<string> {
  const { paymentUrl } = await answerTo(
    buyer.api.post(`/orders/${order.id}/pay`),
    paymentPageSchema,
  );
  return paymentUrl;
}

/** Gives the address that the gateway sends the payer back to, without going there. */
export async function submitPaymentPage(
  paymentUrl: string,
  form: Partial<PaymentForm> = {},
): Promise<string> {
  const response = await supertest(paymentUrl)
    .post('')
    .type('form')
    .send({ outcome: 'confirm', ...form })
    .expect(303);
  return String(response.headers.location);
}

export async function payOnline(
  buyer: Person,
  order: { id: string },
  form: Partial<PaymentForm> = {},
): Promise<Order> {
  await submitPaymentPage(await openPaymentPage(buyer, order), form);
  return readOrder(buyer, order);
}
