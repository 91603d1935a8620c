import type { Checkout, PlacedOrders } from '@yedina/contract/checkout';
import type { Dependencies } from '../dependencies';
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
  return {
    orders: await Promise.all(orderIds.map((orderId) => readOrder(dependencies, buyer, orderId))),
  };
}
