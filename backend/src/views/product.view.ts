import type { Product } from '@yedina/contract/product';
import type { ProductWithShop } from '../repositories/product.repository';
import { averageRating } from './rating.view';

export function toProduct(product: ProductWithShop): Product {
  return {
    id: product.id,
    shopId: product.shopId,
    title: product.title,
    category: product.category,
    priceMillimes: product.priceMillimes,
    stock: product.stock,
    description: product.description,
    photoKeys: product.photoKeys,
    status: product.status,
    hiddenReason: product.hiddenReason,
    ratingAvg: averageRating(product),
    ratingCount: product.ratingCount,
    createdAt: product.createdAt.toISOString(),
    shop: product.shop,
  };
}
