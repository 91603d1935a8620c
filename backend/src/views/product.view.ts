import type { Product, ProductSummary } from '@yedina/contract/product';
import type { SummaryRow } from '../repositories/catalogue.repository';
import type { ProductWithShop } from '../repositories/product.repository';
import { averageRating } from './rating.view';

export function toProductSummary(product: SummaryRow): ProductSummary {
  return {
    id: product.id,
    shopId: product.shopId,
    shopName: product.shopName,
    title: product.title,
    category: product.category,
    priceMillimes: product.priceMillimes,
    stock: product.stock,
    photoKeys: product.photoKeys,
    ratingAvg: averageRating(product),
    ratingCount: product.ratingCount,
  };
}

export function toProduct(product: ProductWithShop): Product {
  return {
    ...toProductSummary({ ...product, shopName: product.shop.name }),
    description: product.description,
    status: product.status,
    hiddenReason: product.hiddenReason,
    createdAt: product.createdAt.toISOString(),
    shop: product.shop,
  };
}
