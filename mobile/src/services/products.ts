import { pageSchema, type Page } from '@yedina/contract/page';
import {
  productSchema,
  productSummarySchema,
  type CatalogueQuery,
  type Product,
  type ProductChanges,
  type ProductDetails,
  type ProductSummary,
} from '@yedina/contract/product';
import type { Api } from './api';

export const summaryPageSchema = pageSchema(productSummarySchema);
export const productPageSchema = pageSchema(productSchema);

export type CatalogueFilter = Partial<Omit<CatalogueQuery, 'cursor'>>;

export function fetchCatalogue(
  api: Api,
  filter: CatalogueFilter,
  cursor?: string,
): Promise<Page<ProductSummary>> {
  return api.get(summaryPageSchema, '/products', { ...filter, cursor });
}

export function fetchOwnProducts(api: Api, cursor?: string): Promise<Page<Product>> {
  return api.get(productPageSchema, '/me/products', { cursor });
}

export function fetchProduct(api: Api, productId: string): Promise<Product> {
  return api.get(productSchema, `/products/${productId}`);
}

export function createProduct(
  api: Api,
  details: ProductDetails,
  idempotencyKey: string,
): Promise<Product> {
  return api.post(productSchema, '/products', details, idempotencyKey);
}

export function changeProduct(
  api: Api,
  productId: string,
  changes: ProductChanges,
  idempotencyKey?: string,
): Promise<Product> {
  return api.send(productSchema, {
    method: 'patch',
    url: `/products/${productId}`,
    data: changes,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}

export function moderateProduct(
  api: Api,
  productId: string,
  ruling: 'hide' | 'restore',
  reason?: string,
): Promise<Product> {
  return api.post(productSchema, `/products/${productId}/${ruling}`, { reason });
}
