import { z } from 'zod';
import { idSchema, millimesSchema, searchTextSchema, textSchema, timestampSchema } from './fields';
import { limits } from './limits';
import { photoKeysSchema } from './media';
import { pageQuerySchema } from './page';
import { problem } from './problems';
import { shopSchema } from './shop';
import type { Text } from './texts';

export const categories = [
  'jewelry',
  'bags',
  'home_decor',
  'textiles',
  'pottery',
  'gifts',
] as const;
export type Category = (typeof categories)[number];

export const categoryNames = {
  jewelry: { fr: 'Bijoux', ar: 'حُليّ', en: 'Jewellery' },
  bags: { fr: 'Sacs', ar: 'حقائب', en: 'Bags' },
  home_decor: { fr: 'Décoration', ar: 'ديكور', en: 'Home decor' },
  textiles: { fr: 'Textiles', ar: 'منسوجات', en: 'Textiles' },
  pottery: { fr: 'Poterie', ar: 'فخار', en: 'Pottery' },
  gifts: { fr: 'Cadeaux', ar: 'هدايا', en: 'Gifts' },
} as const satisfies Record<Category, Text>;

export const productStatuses = ['draft', 'published', 'hidden'] as const;
export type ProductStatus = (typeof productStatuses)[number];

/** What a card in the catalogue shows, and no more: a page of these is light on 3G. */
export const productSummarySchema = z.object({
  id: idSchema,
  shopId: idSchema,
  shopName: z.string(),
  title: z.string(),
  category: z.enum(categories),
  priceMillimes: z.int(),
  stock: z.int(),
  /** In the catalogue, the first alone. */
  photoKeys: z.array(idSchema),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productSchema = productSummarySchema.extend({
  description: z.string(),
  status: z.enum(productStatuses),
  /** Set while a moderator keeps it hidden. */
  hiddenReason: z.string().nullable(),
  createdAt: timestampSchema,
  shop: shopSchema.pick({
    ownerId: true,
    name: true,
    associationName: true,
    governorate: true,
    shippingMillimes: true,
    status: true,
  }),
});
export type Product = z.infer<typeof productSchema>;

export const productDetailsSchema = z.object({
  title: textSchema(3, limits.titleLength),
  category: z.enum(categories),
  priceMillimes: millimesSchema(),
  stock: z.int().min(0).max(limits.quantity),
  description: textSchema(0, limits.descriptionLength),
  photoKeys: photoKeysSchema(limits.photosPerProduct),
  status: z.enum(productStatuses),
});
export type ProductDetails = z.infer<typeof productDetailsSchema>;

/** Only what changed is sent, so that saving a description does not undo a sale made meanwhile. */
export const productChangesSchema = productDetailsSchema.partial();
export type ProductChanges = z.infer<typeof productChangesSchema>;

/** What a product needs, beyond a draft's rules, to be published. */
export const publishableSchema = z.object({
  priceMillimes: millimesSchema(limits.minimumSaleMillimes),
  photoKeys: z.array(z.string()).refine((keys) => keys.length > 0, problem('photoNeeded')),
});

export const sorts = ['newest', 'price', 'price_desc', 'rating'] as const;
export type Sort = (typeof sorts)[number];

export const catalogueQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  /** Without it the newest come first, and in a search the title matches before those. */
  sort: z.enum(sorts).optional(),
  category: z.enum(categories).optional(),
  shopId: idSchema.optional(),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

export const favouriteSchema = z.object({ isFavourite: z.boolean() });
export type Favourite = z.infer<typeof favouriteSchema>;

export function isListed(product: { status: ProductStatus; shop: { status: string } }): boolean {
  return product.status === 'published' && product.shop.status === 'verified';
}
