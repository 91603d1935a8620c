import { orderSchema, type Order } from '@yedina/contract/order';
import { qrChargeSchema, type QrCharge } from '@yedina/contract/qr-charge';
import { answerTo, type Person } from './people';

export function openQrCharge(seller: Person, amountMillimes = 20_000): Promise<QrCharge> {
  return answerTo(seller.api.post('/qr-charges').send({ amountMillimes }), qrChargeSchema);
}

export function readQrCharge(person: Person, charge: { id: string }): Promise<QrCharge> {
  return answerTo(person.api.get(`/qr-charges/${charge.id}`), qrChargeSchema);
}

export function scanQrCharge(payer: Person, charge: { id: string }): Promise<Order> {
  return answerTo(payer.api.post(`/qr-charges/${charge.id}/orders`), orderSchema);
}
