import type { CheckoutMethod } from '@yedina/contract/checkout';
import { subtotalOf, type Address } from '@yedina/contract/order';
import { isListed, type Product } from '@yedina/contract/product';
import type { Stored } from '../storage/stored';

/** A product as last seen, so that the cart reads the same offline. */
export interface CartLine {
  productId: string;
  qty: number;
  title: string;
  photoKey: string | null;
  unitMillimes: number;
  /** The price at which it was put in the cart. */
  firstUnitMillimes: number;
  /** 0 as well for a product that is no longer on sale. */
  stock: number;
  shopId: string;
  shopName: string;
  shippingMillimes: number;
}

export interface Cart {
  lines: CartLine[];
  /** As typed, and kept for the next order. */
  address: Address | null;
  method: CheckoutMethod;
  /** The idempotency key of a checkout that was sent and never answered. */
  unansweredKey: string | null;
}

export const emptyCart: Cart = { lines: [], address: null, method: 'online', unansweredKey: null };

function lineOf(product: Product, qty: number): CartLine {
  return {
    productId: product.id,
    qty,
    title: product.title,
    photoKey: product.photoKeys[0] ?? null,
    unitMillimes: product.priceMillimes,
    firstUnitMillimes: product.priceMillimes,
    stock: isListed(product) ? product.stock : 0,
    shopId: product.shopId,
    shopName: product.shop.name,
    shippingMillimes: product.shop.shippingMillimes,
  };
}

export function addToCart(cart: Stored<Cart>, product: Product): void {
  const { lines } = cart.getState();
  if (lines.some((line) => line.productId === product.id)) return;
  cart.setState({ lines: [...lines, lineOf(product, 1)] });
}

function changeLine(
  cart: Stored<Cart>,
  productId: string,
  change: (line: CartLine) => CartLine,
): void {
  cart.setState(({ lines }) => ({
    lines: lines
      .map((line) => (line.productId === productId ? change(line) : line))
      .filter((line) => line.qty > 0),
  }));
}

/** A quantity of 0 removes the line. */
export function setQuantity(cart: Stored<Cart>, productId: string, qty: number): void {
  changeLine(cart, productId, (line) => ({ ...line, qty }));
}

/** `product` is null when the server no longer shows it. */
export function refreshLine(cart: Stored<Cart>, productId: string, product: Product | null): void {
  changeLine(cart, productId, (line) =>
    product
      ? { ...lineOf(product, line.qty), firstUnitMillimes: line.firstUnitMillimes }
      : { ...line, stock: 0 },
  );
}

/** The lines that will make one order. */
export interface Parcel extends Pick<CartLine, 'shopId' | 'shopName' | 'shippingMillimes'> {
  lines: CartLine[];
}

export function parcelsOf(lines: CartLine[]): Parcel[] {
  const parcels = new Map<string, Parcel>();
  for (const line of lines) {
    const { shopId, shopName, shippingMillimes } = line;
    parcels.set(shopId, {
      shopId,
      shopName,
      shippingMillimes,
      lines: [...(parcels.get(shopId)?.lines ?? []), line],
    });
  }
  return [...parcels.values()];
}

export function totalOf(lines: CartLine[]): number {
  return parcelsOf(lines).reduce(
    (total, parcel) => total + subtotalOf(parcel.lines) + parcel.shippingMillimes,
    0,
  );
}
