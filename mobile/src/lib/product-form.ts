import { typedAmountSchema, typedCountSchema } from '@yedina/contract/fields';
import type { Locale } from '@yedina/contract/locale';
import { formatAmount } from '@yedina/contract/money';
import { productDetailsSchema, type Product, type ProductDetails } from '@yedina/contract/product';
import { z } from 'zod';
import type { Draft, DraftPhoto, TypedProduct } from '../stores/drafts.store';
import { changedFields } from './changed-fields';

const { shape } = productDetailsSchema;

export const productFormSchema = z.object({
  photos: z.array(z.custom<DraftPhoto>()),
  title: shape.title,
  category: shape.category.nullable().pipe(shape.category),
  price: typedAmountSchema.pipe(shape.priceMillimes),
  stock: typedCountSchema.pipe(shape.stock),
  description: shape.description,
});

const untouched = { isQueued: false, tries: [], refusal: null };

export function blankDraft(id: string): Draft {
  const typed = { photos: [], title: '', category: null, price: '', stock: '1', description: '' };
  return { ...untouched, id, typed, original: null };
}

export function draftOf(product: Product, locale: Locale): Draft {
  const { id, title, category, priceMillimes, stock, description, photoKeys, status } = product;
  const original = { title, category, priceMillimes, stock, description, photoKeys, status };
  return { ...untouched, id, original, typed: asTyped(original, locale) };
}

export function editedFieldsOf({ original, typed }: Draft, locale: Locale): (keyof TypedProduct)[] {
  const edits = original ? changedFields(asTyped(original, locale), typed) : {};
  return Object.keys(edits) as (keyof TypedProduct)[];
}

function asTyped(product: ProductDetails, locale: Locale): TypedProduct {
  return {
    photos: product.photoKeys.map((key) => ({ id: key, key, fileName: null })),
    title: product.title,
    category: product.category,
    price: formatAmount(product.priceMillimes, locale),
    stock: String(product.stock),
    description: product.description,
  };
}
