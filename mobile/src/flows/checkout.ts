import type { CheckoutMethod } from '@yedina/contract/checkout';
import type { Address, Order } from '@yedina/contract/order';
import type { Runtime } from '../providers/runtime';
import { failureKindOf, nullIfNotFound } from '../services/call-failure';
import { fetchCheckout, placeOrders } from '../services/orders';
import { fetchProduct } from '../services/products';
import { refreshLine, totalOf } from '../stores/cart.store';

export async function checkOut(
  runtime: Runtime,
  address: Address,
  method: CheckoutMethod,
): Promise<Order[]> {
  const { api, cart, device } = runtime;
  const { lines, unansweredKey } = cart.getState();
  // Until the server has said yes or no, every try carries one key, even across a restart.
  const key = unansweredKey ?? device.crypto.randomId();
  await cart.setState({ unansweredKey: key });

  try {
    const wanted = lines.map(({ productId, qty }) => ({ productId, qty }));
    const { orders } = await placeOrders(
      api,
      { lines: wanted, address, method, expectedTotalMillimes: totalOf(lines) },
      key,
    );
    await takeOutOfCart(runtime, orders);
    return orders;
  } catch (error) {
    if (failureKindOf(error) === 'refused' && !unansweredKey)
      await cart.setState({ unansweredKey: null });
    throw error;
  }
}

/** Finds out, without ordering anything, whether a checkout left unanswered went through. */
export async function recoverCheckout(runtime: Runtime): Promise<Order[] | null> {
  const { unansweredKey } = runtime.cart.getState();
  const placed = unansweredKey
    ? await fetchCheckout(runtime.api, unansweredKey).catch(nullIfNotFound)
    : null;
  if (!placed || runtime.cart.getState().unansweredKey !== unansweredKey) return null;
  await takeOutOfCart(runtime, placed.orders);
  return placed.orders;
}

async function takeOutOfCart({ cart, queryClient }: Runtime, orders: Order[]): Promise<void> {
  for (const order of orders) queryClient.setQueryData(['order', order.id], order);
  const ordered = new Map(
    orders.flatMap(({ items }) => items.map(({ productId, qty }) => [productId, qty] as const)),
  );
  await cart.setState(({ lines }) => ({
    lines: lines
      .map((line) => ({ ...line, qty: line.qty - (ordered.get(line.productId) ?? 0) }))
      .filter((line) => line.qty > 0),
    unansweredKey: null,
  }));
}

/** Brings each line's price, stock and shipping up to date. */
export async function refreshCart({ api, cart }: Runtime): Promise<void> {
  await Promise.all(
    cart.getState().lines.map(async ({ productId }) => {
      refreshLine(cart, productId, await fetchProduct(api, productId).catch(nullIfNotFound));
    }),
  );
}
