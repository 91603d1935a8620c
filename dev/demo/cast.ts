import type { Product } from '@yedina/contract/product';
import type { Person } from '../scenarios/people';
import type { Seller } from '../scenarios/shops';

export interface Stall {
  seller: Seller;
  products: Product[];
}

export interface Cast {
  stalls: Stall[];
  shopper: Person;
  business: Person;
  moderator: Person;
}

/** A shop's place in the demo, then a product's place in that shop. */
export type Shelf = [shop: number, product: number];

export function offerAt(
  { stalls }: Cast,
  [shopIndex, productIndex]: Shelf,
): { seller: Seller; product: Product } {
  const stall = stalls[shopIndex];
  const product = stall?.products[productIndex];
  if (!stall || !product)
    throw new Error(`The demo has no product ${productIndex} in shop ${shopIndex}`);
  return { seller: stall.seller, product };
}
