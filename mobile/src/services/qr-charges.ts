import { orderSchema, type Order } from '@yedina/contract/order';
import { pageSchema, type Page } from '@yedina/contract/page';
import {
  dayTakingsSchema,
  qrChargeSchema,
  type DayTakings,
  type QrCharge,
} from '@yedina/contract/qr-charge';
import type { Api } from './api';

const salePageSchema = pageSchema(qrChargeSchema);

export function createQrCharge(
  api: Api,
  amountMillimes: number,
  idempotencyKey: string,
): Promise<QrCharge> {
  return api.post(qrChargeSchema, '/qr-charges', { amountMillimes }, idempotencyKey);
}

export function fetchQrCharge(api: Api, chargeId: string): Promise<QrCharge> {
  return api.get(qrChargeSchema, `/qr-charges/${chargeId}`);
}

export function cancelQrCharge(api: Api, chargeId: string): Promise<QrCharge> {
  return api.post(qrChargeSchema, `/qr-charges/${chargeId}/cancel`);
}

/** Asked twice by one payer, the server gives the same order. */
export function orderFromQrCharge(api: Api, chargeId: string): Promise<Order> {
  return api.post(orderSchema, `/qr-charges/${chargeId}/orders`);
}

export function fetchQrSales(api: Api, cursor?: string): Promise<Page<QrCharge>> {
  return api.get(salePageSchema, '/me/qr-sales', { cursor });
}

export function fetchQrTakings(api: Api): Promise<DayTakings> {
  return api.get(dayTakingsSchema, '/me/qr-takings');
}
