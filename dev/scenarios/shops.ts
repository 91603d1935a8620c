import { uploadedPhotoSchema } from '@yedina/contract/media';
import { productSchema, type Product, type ProductDetails } from '@yedina/contract/product';
import { privateShopSchema, type PrivateShop, type ShopDetails } from '@yedina/contract/shop';
import { answerTo, signUp, type Person, type Server } from './people';

export type Seller = Person & { shop: PrivateShop };

export const shopDetails: ShopDetails = {
  name: 'Atelier Nour',
  associationName: 'Association El Amal',
  description: 'Tissage et poterie.',
  lat: 36.8,
  lng: 10.18,
  governorate: 'Tunis',
  iban: 'TN5908000000000000000161',
  shippingMillimes: 7000,
};

export const productDetails: ProductDetails = {
  title: 'Tapis margoum',
  category: 'textiles',
  priceMillimes: 45_000,
  stock: 5,
  description: 'Laine tissée à la main.',
  photoKeys: [],
  status: 'published',
};

export const onePixelPng = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

export async function openShop(owner: Person, details: Partial<ShopDetails> = {}): Promise<Seller> {
  const shop = await answerTo(
    owner.api.post('/shops').send({ ...shopDetails, ...details }),
    privateShopSchema,
  );
  return { ...owner, shop };
}

export async function submitShop(seller: Seller): Promise<Seller> {
  return {
    ...seller,
    shop: await answerTo(seller.api.post(`/shops/${seller.shop.id}/submit`), privateShopSchema),
  };
}

export async function ruleOnShop(
  seller: Seller,
  ruling: 'verify' | 'refuse' | 'suspend' | 'reinstate',
  reason = 'Papers missing',
): Promise<Seller> {
  const moderator = await signUp(seller.server, 'moderator');
  const call = moderator.api.post(`/shops/${seller.shop.id}/${ruling}`).send({ reason });
  return { ...seller, shop: await answerTo(call, privateShopSchema) };
}

export async function pendingSeller(
  server: Server,
  details: Partial<ShopDetails> = {},
): Promise<Seller> {
  return submitShop(await openShop(await signUp(server, 'artisan', 'Nour Test'), details));
}

export async function verifiedSeller(
  server: Server,
  details: Partial<ShopDetails> = {},
): Promise<Seller> {
  return ruleOnShop(await pendingSeller(server, details), 'verify');
}

export async function uploadPhoto(person: Person, bytes: Buffer = onePixelPng): Promise<string> {
  const { key } = await answerTo(
    person.api.post('/media').attach('photo', bytes, 'photo'),
    uploadedPhotoSchema,
  );
  return key;
}

export async function addProduct(
  seller: Person,
  details: Partial<ProductDetails> = {},
): Promise<Product> {
  const photoKeys = details.photoKeys ?? [await uploadPhoto(seller)];
  return answerTo(
    seller.api.post('/products').send({ ...productDetails, ...details, photoKeys }),
    productSchema,
  );
}

export function readProduct(person: Person, product: { id: string }): Promise<Product> {
  return answerTo(person.api.get(`/products/${product.id}`), productSchema);
}
