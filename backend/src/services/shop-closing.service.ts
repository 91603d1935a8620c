import type { OrderStatus } from '@yedina/contract/order-moves';
import type { Transaction } from '../db/database';
import { lockOrdersOfShop } from '../repositories/order.repository';
import { expireQrChargesOfShop } from '../repositories/qr-charge.repository';
import { cancelOrder } from './fulfilment.service';
import { systemStep } from './order-event.service';

/** Cancels a shop's orders in these statuses, refunding any that were paid, and ends its QR codes. */
export async function stopSales(
  transaction: Transaction,
  shopId: string,
  statuses: OrderStatus[],
  now: Date,
): Promise<void> {
  for (const order of await lockOrdersOfShop(transaction, shopId, statuses)) {
    await cancelOrder(systemStep(transaction, order, now), 'shop_closed');
  }
  await expireQrChargesOfShop(transaction, shopId);
}
