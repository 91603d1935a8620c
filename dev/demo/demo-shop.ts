import type { ProductDetails } from '@yedina/contract/product';
import type { ShopDetails } from '@yedina/contract/shop';

export interface DemoProduct extends Omit<ProductDetails, 'photoKeys' | 'status'> {
  /** Names of files in `pictures/`, without `.svg`. */
  pictures: string[];
}

/** An invented shop, of an invented association. */
export interface DemoShop extends ShopDetails {
  products: DemoProduct[];
}
