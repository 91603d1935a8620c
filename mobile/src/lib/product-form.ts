import { typedAmountSchema, typedCountSchema } from '@yedina/contract/fields';
import type { Locale } from '@yedina/contract/locale';
import { formatAmount } from '@yedina/contract/money';
import { productDetailsSchema, type Product } from '@yedina/contract/product';
import { z } from 'zod';
import type { Draft, DraftPhoto } from '../stores/drafts.store';

const { shape } = productDetailsSchema;

export const productFormSchema = z.object({
  photos: z.array(z.custom<DraftPhoto>()),
  title: shape.title,
  category: shape.category.nullable().pipe(shape.category),
  price: typedAmountSchema.pipe(shape.priceMillimes),
  stock: typedCountSchema.pipe(shape.stock),
  description: shape.description,
});

const untouched = { isQueued: false, sentStocks: [], refusal: null };

export function blankDraft(id: string): Draft {
  const typed = { photos: [], title: '', category: null, price: '', stock: '1', description: '' };
  return { ...untouched, id, typed, original: null };
}

export function draftOf(product: Product, locale: Locale): Draft {
  const { id, title, category, priceMillimes, stock, description, photoKeys, status } = product;
  return {
    ...untouched,
    id,
    original: { title, category, priceMillimes, stock, description, photoKeys, status },
    typed: {
      photos: photoKeys.map((key) => ({ id: key, key, fileName: null })),
      title,
      category,
      price: formatAmount(priceMillimes, locale),
      stock: String(stock),
      description,
    },
  };
}
