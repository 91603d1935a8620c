import type { Page } from '@yedina/contract/page';
import { favouriteSchema, type Favourite, type ProductSummary } from '@yedina/contract/product';
import type { Api } from './api';
import { summaryPageSchema } from './products';

export function fetchFavourites(api: Api, cursor?: string): Promise<Page<ProductSummary>> {
  return api.get(summaryPageSchema, '/me/favourites', { cursor });
}

export function fetchFavourite(api: Api, productId: string): Promise<Favourite> {
  return api.get(favouriteSchema, `/me/favourites/${productId}`);
}

export function setFavourite(
  api: Api,
  productId: string,
  isFavourite: boolean,
): Promise<Favourite> {
  return api.send(favouriteSchema, {
    method: isFavourite ? 'put' : 'delete',
    url: `/me/favourites/${productId}`,
  });
}
