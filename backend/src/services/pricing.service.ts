import type { Checkout, CheckoutLine } from '@yedina/contract/checkout';
import { limits } from '@yedina/contract/limits';
import { subtotalOf, type OrderItem } from '@yedina/contract/order';
import { isListed } from '@yedina/contract/product';
import type { Transaction } from '../db/database';
import type { ProductRow } from '../db/product.schema';
import type { ShopRow } from '../db/shop.schema';
import { fieldMessage, Refusal, type FieldMessages } from '../errors/refusal';
import { findProducts } from '../repositories/product.repository';
import { holdShops } from '../repositories/shop.repository';

/** What one shop's order will hold. */
export interface Basket {
  shop: ShopRow;
  items: OrderItem[];
}

type Offer = ProductRow & { shop: ShopRow };

/** Prices a cart from the database alone, and refuses it unless it is what the buyer saw. */
export async function priceCart(
  transaction: Transaction,
  { lines, expectedTotalMillimes }: Checkout,
): Promise<Basket[]> {
  const quantities = sumByProduct(lines);
  const offers = await findOffers(transaction, [...quantities.keys()]);
  const shortages = describeLines(lines, (productId) =>
    describeShortage(offers.get(productId), quantities.get(productId)),
  );
  if (Object.keys(shortages).length > 0) throw new Refusal('cart_changed', {}, shortages);

  const baskets = splitByShop(quantities, offers);
  const total = baskets.reduce(
    (sum, { shop, items }) => sum + subtotalOf(items) + shop.shippingMillimes,
    0,
  );
  if (total > limits.amountMillimes)
    throw new Refusal('total_too_large', { limit: limits.amountMillimes });
  if (total !== expectedTotalMillimes) {
    // Only the total was sent, so any line may be the one that changed.
    throw new Refusal(
      'total_changed',
      { total },
      describeLines(lines, (productId) => describePrice(offers.get(productId))),
    );
  }
  return baskets;
}

function sumByProduct(lines: CheckoutLine[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines)
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}

/** The products that are on sale, by id. Their shops cannot be suspended until checkout ends. */
async function findOffers(
  transaction: Transaction,
  productIds: string[],
): Promise<Map<string, Offer>> {
  const products = await findProducts(transaction, productIds);
  const shops = await holdShops(
    transaction,
    products.map((product) => product.shopId),
  );
  const offers = shops.flatMap((shop) =>
    products
      .filter((product) => product.shopId === shop.id)
      .map((product) => ({ ...product, shop })),
  );
  return new Map(offers.filter(isListed).map((offer) => [offer.id, offer]));
}

function splitByShop(quantities: Map<string, number>, offers: Map<string, Offer>): Basket[] {
  const baskets = new Map<string, Basket>();
  for (const [productId, qty] of quantities) {
    const offer = offers.get(productId);
    if (!offer) continue;
    const basket = baskets.get(offer.shopId) ?? { shop: offer.shop, items: [] };
    basket.items.push({
      productId,
      qty,
      title: offer.title,
      photoKey: offer.photoKeys[0] ?? null,
      unitMillimes: offer.priceMillimes,
    });
    baskets.set(offer.shopId, basket);
  }
  return [...baskets.values()];
}

type LineMessage = FieldMessages[string] | undefined;

function describeLines(
  lines: CheckoutLine[],
  describe: (productId: string) => LineMessage,
): FieldMessages {
  const messages: FieldMessages = {};
  for (const [index, { productId }] of lines.entries()) {
    const message = describe(productId);
    if (message) messages[`lines.${index}`] = message;
  }
  return messages;
}

function describeShortage(offer: Offer | undefined, wanted = 0): LineMessage {
  if (!offer) return fieldMessage('line_unavailable');
  const { title, stock } = offer;
  if (stock === 0) return fieldMessage('line_sold_out', { title });
  return stock < wanted ? fieldMessage('line_short', { title, stock }) : undefined;
}

function describePrice(offer: Offer | undefined): LineMessage {
  return (
    offer &&
    fieldMessage('line_price', {
      title: offer.title,
      price: offer.priceMillimes,
      shipping: offer.shop.shippingMillimes,
    })
  );
}
