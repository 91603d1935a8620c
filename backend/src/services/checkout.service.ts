import type { Checkout, PlacedOrders } from '@yedina/contract/checkout';
import type { Dependencies } from '../dependencies';
import { found } from '../errors/refusal';
import { findCreatedIds } from '../repositories/idempotency.repository';
import type { Account } from '../repositories/user.repository';
import { createAllOnce, type Creator } from './idempotency.service';
import { placeOrder } from './order-placing.service';
import { readOrder } from './order.service';
import { priceCart } from './pricing.service';

/** Makes one order for each shop in the cart: all of them, or none. */
export async function checkOut(
  dependencies: Dependencies,
  creator: Creator,
  checkout: Checkout,
): Promise<PlacedOrders> {
  const buyer = creator.user;
  const { method, address } = checkout;

  const orderIds = await createAllOnce(dependencies, creator, 'check-out', async (transaction) => {
    const placedIds: string[] = [];
    for (const { shop, items } of await priceCart(transaction, checkout)) {
      const purchase = {
        buyer,
        shop,
        items,
        method,
        address,
        shippingMillimes: shop.shippingMillimes,
      };
      placedIds.push(await placeOrder(dependencies, transaction, purchase));
    }
    return placedIds;
  });
  return readOrders(dependencies, buyer, orderIds);
}

/** For a phone that lost the answer: the orders made under a key, without making any. */
export async function readCheckout(
  dependencies: Dependencies,
  buyer: Account,
  key: string,
): Promise<PlacedOrders> {
  const orderIds = await findCreatedIds(dependencies.database, {
    userId: buyer.id,
    operation: 'check-out',
    key,
  });
  return readOrders(dependencies, buyer, found(orderIds));
}

async function readOrders(
  dependencies: Dependencies,
  buyer: Account,
  orderIds: string[],
): Promise<PlacedOrders> {
  return {
    orders: await Promise.all(orderIds.map((orderId) => readOrder(dependencies, buyer, orderId))),
  };
}
